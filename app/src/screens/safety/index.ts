import type { Feature } from '../../navigation/feature';

export const safetyFeature: Feature = {};
