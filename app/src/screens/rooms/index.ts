import type { Feature } from '../../navigation/feature';

export const roomsFeature: Feature = {};
