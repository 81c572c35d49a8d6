import type { Feature } from '../feature';

export const nutritionFeature: Feature = {};
