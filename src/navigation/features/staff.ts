import type { Feature } from '../feature';

export const staffFeature: Feature = {};
