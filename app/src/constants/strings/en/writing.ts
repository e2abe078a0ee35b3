export const writing = {} as const;

export const writingReasons = {} as const;
