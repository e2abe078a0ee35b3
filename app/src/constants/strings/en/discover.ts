export const discover = {} as const;

export const discoverReasons = {} as const;
