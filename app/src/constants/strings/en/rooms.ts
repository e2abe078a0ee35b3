export const rooms = {} as const;

export const roomsReasons = {} as const;
