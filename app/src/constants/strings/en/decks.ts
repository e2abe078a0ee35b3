export const decks = {} as const;

export const decksReasons = {} as const;
