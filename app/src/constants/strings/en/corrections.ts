export const corrections = {} as const;

export const correctionsReasons = {} as const;
