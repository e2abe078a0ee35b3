export const practice = {} as const;

export const practiceReasons = {} as const;
