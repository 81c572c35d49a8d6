import type { Feature } from '../feature';

export const trainingFeature: Feature = {};
