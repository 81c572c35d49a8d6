import { type DateKey, shiftDate } from '../../src/domain/common/dates';
import { clampValue, roundToDigits } from '../../src/domain/common/statistics';
import { createSeededRandom } from '../random';
import type { HistoryFile } from './historyFile';

interface SimulationOptions {
  seed: number;
  endDate: DateKey;
  dayCount: number;
  /** The length of the overreaching spell that ends on `endDate`. */
  spellDayCount?: number;
  /** Scales every daily standard deviation. */
  noiseFactor?: number;
  /** The probability that a day has no log and no watch data. */
  missingRate?: number;
  meanSleepMin?: number;
}

const WEEKLY_DURATIONS_MIN = [90, 60, 90, 0, 90, 120, 0];

/**
 * Daily standard deviations: ln HRV 0.15, resting heart rate 2.2, each slider 0.55, sleep 40 min.
 * In a spell: load +60 %, HRV −20 %, resting heart rate +6, fatigue and soreness +1.
 */
export function simulateJunior({
  seed,
  endDate,
  dayCount,
  spellDayCount = 0,
  noiseFactor = 1,
  missingRate = 0.1,
  meanSleepMin = 520,
}: SimulationOptions): HistoryFile {
  const random = createSeededRandom(seed);
  const sampleValue = (mean: number, deviation: number): number =>
    random.nextNormal(mean, deviation * noiseFactor);
  const sampleSlider = (mean: number): number =>
    clampValue(Math.round(sampleValue(mean, 0.55)), 1, 5);
  const usualHrvMs = random.nextInteger(55, 95);
  const usualRestingHr = random.nextInteger(54, 68);
  const usualVo2Max = random.nextInteger(44, 54);
  const weekOffset = random.nextInteger(0, 6);
  const file: HistoryFile = { player: {}, wellnessLogs: [], biometricDays: [], sessions: [] };

  for (let ageInDays = dayCount - 1; ageInDays >= 0; ageInDays -= 1) {
    const date = shiftDate(endDate, -ageInDays);
    const spell = Number(ageInDays < spellDayCount);
    const durationMin = Math.round(
      WEEKLY_DURATIONS_MIN[(ageInDays + weekOffset) % 7] * (1 + 0.6 * spell) * sampleValue(1, 0.15),
    );
    if (durationMin > 0) {
      const rpe = random.nextInteger(5, 7);
      file.sessions.push({
        date,
        type: 'court',
        startTime: null,
        durationMin,
        rpe,
        planned: false,
      });
    }
    if (random.nextFloat() < missingRate) {
      continue;
    }
    file.wellnessLogs.push({
      date,
      fatigue: sampleSlider(2 + spell),
      soreness: sampleSlider(2 + spell),
      stress: sampleSlider(2),
      hydration: sampleSlider(4),
      sleepQuality: sampleSlider(4),
      isIll: false,
      note: null,
    });
    file.biometricDays.push({
      date,
      hrvMs: roundToDigits(usualHrvMs * (1 - 0.2 * spell) * Math.exp(sampleValue(0, 0.15)), 1),
      hrvMethod: 'sdnn',
      hrvPeriod: 'overnight',
      restingHr: Math.round(sampleValue(usualRestingHr + 6 * spell, 2.2)),
      sleepMin: Math.round(sampleValue(meanSleepMin, 40)),
      vo2Max: ageInDays % 5 === 2 ? roundToDigits(sampleValue(usualVo2Max, 0.4), 1) : null,
      activeKcal: Math.round(sampleValue(320 + 5 * durationMin, 40)),
      steps: Math.round(sampleValue(7000 + 65 * durationMin, 900)),
    });
  }
  return file;
}
