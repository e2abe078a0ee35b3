export const notifications = {} as const;

export const notificationsReasons = {} as const;
