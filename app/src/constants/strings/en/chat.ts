export const chat = {} as const;

export const chatReasons = {} as const;
