import type { Feature } from '../../navigation/feature';

export const writingFeature: Feature = {};
