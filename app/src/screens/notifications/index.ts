import type { Feature } from '../../navigation/feature';

export const notificationsFeature: Feature = {};
