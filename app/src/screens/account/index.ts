import type { Feature } from '../../navigation/feature';

export const accountFeature: Feature = {};
