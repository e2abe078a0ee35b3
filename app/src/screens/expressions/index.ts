import type { Feature } from '../../navigation/feature';

export const expressionsFeature: Feature = {};
