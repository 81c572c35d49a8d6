import type { Feature } from '../feature';

export const videoFeature: Feature = {};
