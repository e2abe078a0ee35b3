export const assist = {} as const;

export const assistReasons = {} as const;
