export const account = {} as const;

export const accountReasons = {} as const;
