import { shiftDate } from '../../common/dates';
import { computeDayReadiness } from '../dayReadiness';
import { buildHistory } from '../history';

export const TODAY = '2026-05-20';

/** Builds one entry for each age in days from `maxAge` down to `minAge`. */
export function buildEntries(maxAge, minAge, buildEntry) {
  return Array.from({ length: maxAge - minAge + 1 }, (_, index) => buildEntry(maxAge - index));
}

export function buildLog(ageInDays, changes = {}) {
  return {
    date: shiftDate(TODAY, -ageInDays),
    fatigue: 2,
    soreness: 2,
    stress: 2,
    hydration: 4,
    sleepQuality: 4,
    isIll: false,
    note: null,
    ...changes,
  };
}

export const BEST_SLIDERS = { fatigue: 1, soreness: 1, stress: 1, hydration: 5, sleepQuality: 5 };
export const WORST_SLIDERS = { fatigue: 5, soreness: 5, stress: 5, hydration: 1, sleepQuality: 1 };

export function buildDay(ageInDays, metrics = {}) {
  return {
    date: shiftDate(TODAY, -ageInDays),
    hrvMs: null,
    hrvMethod: 'hrvMs' in metrics ? 'rmssd' : null,
    hrvPeriod: 'hrvMs' in metrics ? 'overnight' : null,
    restingHr: null,
    vo2Max: null,
    activeKcal: null,
    sleepMin: null,
    steps: null,
    ...metrics,
  };
}

export function buildSession(ageInDays, changes = {}) {
  return {
    date: shiftDate(TODAY, -ageInDays),
    type: 'court',
    startTime: null,
    durationMin: 60,
    rpe: 5,
    planned: false,
    ...changes,
  };
}

/** 21 days at load 300 and 7 at 600: a ratio of 1.6. */
export const LOAD_SPIKE = {
  sessions: buildEntries(27, 0, age => buildSession(age, { durationMin: age < 7 ? 120 : 60 })),
  firstSessionDate: shiftDate(TODAY, -27),
};

export function computeToday(records) {
  return computeDayReadiness(buildHistory(records), TODAY);
}
