import type { Feature } from '../feature';

export const analysisFeature: Feature = {};
