import type { Feature } from '../../navigation/feature';

export const chatFeature: Feature = {};
