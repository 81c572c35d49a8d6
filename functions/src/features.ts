import type { ServerFeature } from './core/handlers';
import { accountFeature } from './account';
import { readinessFeature } from './readiness';
import { trainingFeature } from './training';
import { academyFeature } from './academy';
import { staffFeature } from './staff';
import { videoFeature } from './video';
import { assistantFeature } from './assistant';

export const SERVER_FEATURES: ServerFeature[] = [
  accountFeature,
  readinessFeature,
  trainingFeature,
  academyFeature,
  staffFeature,
  videoFeature,
  assistantFeature,
];
