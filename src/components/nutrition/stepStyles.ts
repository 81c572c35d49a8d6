import type { PlanStep } from '../../domain/nutrition/planTypes';
import type { Tone } from '../../theme';
import type { IconSource } from '../ui';

const APPLE_PATH =
  'M12 8c-3-2-7.5-.5-7.5 4.5 0 4 3 8.5 5.5 8 1.3-.4 2.7-.4 4 0 2.5.5 5.5-4 5.5-8C19.5 7.5 15 6 12 8zM12 8c0-2 .8-3.5 2.5-4.5';
const SHAKER_PATH = 'M8.5 9h7l1.5 11H7zM8.5 9V7.5a3.5 3.5 0 0 1 7 0V9M11 13.5v.1M13.2 16.5v.1';
const SNOWFLAKE_PATH =
  'M12 3v18M4.2 7.5l15.6 9M19.8 7.5l-15.6 9M9.5 4.5L12 7l2.5-2.5M9.5 19.5L12 17l2.5 2.5';

export const STEP_STYLES: Record<PlanStep['kind'], { icon: IconSource; tone: Tone }> = {
  meal: { icon: 'food', tone: 'green' },
  snack: { icon: { path: APPLE_PATH }, tone: 'green' },
  recovery: { icon: 'heart', tone: 'green' },
  play: { icon: 'ball', tone: 'water' },
  drink: { icon: 'drop', tone: 'water' },
  cooling: { icon: { path: SNOWFLAKE_PATH }, tone: 'amber' },
  salt: { icon: { path: SHAKER_PATH }, tone: 'amber' },
};
