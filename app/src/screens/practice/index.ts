import type { Feature } from '../../navigation/feature';

export const practiceFeature: Feature = {};
