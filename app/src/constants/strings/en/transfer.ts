export const transfer = {} as const;

export const transferReasons = {} as const;
