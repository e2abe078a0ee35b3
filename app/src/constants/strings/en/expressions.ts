export const expressions = {} as const;

export const expressionsReasons = {} as const;
