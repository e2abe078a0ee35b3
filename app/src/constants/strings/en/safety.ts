export const safety = {} as const;

export const safetyReasons = {} as const;
