import type { Feature } from '../feature';

export const academyFeature: Feature = {};
