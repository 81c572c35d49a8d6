import type { Feature } from '../feature';
import { accountFeature } from './account';
import { readinessFeature } from './readiness';
import { healthFeature } from './health';
import { trainingFeature } from './training';
import { academyFeature } from './academy';
import { staffFeature } from './staff';
import { videoFeature } from './video';
import { analysisFeature } from './analysis';
import { nutritionFeature } from './nutrition';
import { assistantFeature } from './assistant';

export const FEATURES: Feature[] = [
  accountFeature,
  readinessFeature,
  healthFeature,
  trainingFeature,
  academyFeature,
  staffFeature,
  videoFeature,
  analysisFeature,
  nutritionFeature,
  assistantFeature,
];
