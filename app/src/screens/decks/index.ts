import type { Feature } from '../../navigation/feature';

export const decksFeature: Feature = {};
