import type { Feature } from '../../navigation/feature';

export const transferFeature: Feature = {};
