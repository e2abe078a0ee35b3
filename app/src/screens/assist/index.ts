import type { Feature } from '../../navigation/feature';

export const assistFeature: Feature = {};
