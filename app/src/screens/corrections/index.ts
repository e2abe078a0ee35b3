import type { Feature } from '../../navigation/feature';

export const correctionsFeature: Feature = {};
