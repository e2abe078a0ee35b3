import type { Feature } from '../../navigation/feature';

export const discoverFeature: Feature = {};
