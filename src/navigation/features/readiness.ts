import type { Feature } from '../feature';

export const readinessFeature: Feature = {};
