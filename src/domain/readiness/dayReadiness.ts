import { countDaysBetween, type DateKey } from '../common/dates';
import { roundToDigits } from '../common/statistics';
import { classifyMessage } from '../safety/classifyMessage';
import { computeLoadStatus, type LoadStatus } from '../training/load';
import { type Advice, selectAdvice } from './advice';
import type { DayFacts } from './adviceRules';
import { findEntry, type History, listEntries } from './history';
import type { Band, OvertrainingStatus } from './schemas';
import { computeReadinessScore, getMetricReadings } from './score';
import { detectSignals, getOvertrainingStatus, type Signal } from './signals';
import { MAX_LOG_AGE_DAYS } from './wellness';

export interface DayReadiness extends LoadStatus, Advice {
  date: DateKey;
  score: number | null;
  band: Band | null;
  usedBiometrics: boolean;
  signals: Signal[];
  overtrainingStatus: OvertrainingStatus;
}

/** A wellness note counts while its log is editable, so one entered for an earlier day counts today. */
function getSafetyFacts(
  history: History,
  date: DateKey,
): Pick<DayFacts, 'injurySeverities' | 'flaggedNoteAgeDays' | 'hasWithheldNote'> {
  const injuries = history.unresolvedInjuries.filter(injury => injury.date <= date);
  const logs = listEntries(history.wellnessLogs, date, { dayCount: MAX_LOG_AGE_DAYS + 1 });
  const flaggedNoteAges = [...injuries, ...logs]
    .filter(({ note }) => note && classifyMessage(note))
    .map(entry => countDaysBetween(entry.date, date));
  return {
    injurySeverities: injuries.map(({ severity }) => severity),
    flaggedNoteAgeDays: flaggedNoteAges.length > 0 ? Math.min(...flaggedNoteAges) : null,
    hasWithheldNote: history.withheldNoteDates.some(
      noteDate => noteDate <= date && countDaysBetween(noteDate, date) <= MAX_LOG_AGE_DAYS,
    ),
  };
}

/** The one calculation behind Today, the stored documents and `inspect`. It reads nothing after `date`. */
export function computeDayReadiness(history: History, date: DateKey): DayReadiness {
  const log = findEntry(history.wellnessLogs, date);
  const readings = getMetricReadings(history, date);
  const { restingHr, sleepMin } = readings;
  const result = log && computeReadinessScore(log, readings);
  const band = result?.band ?? null;
  const load = computeLoadStatus(history.dailyLoads, date, history.firstSessionDate);
  const signals = detectSignals(history, date, load);
  const overtrainingStatus = getOvertrainingStatus(signals);
  return {
    date,
    score: result?.score ?? null,
    band,
    usedBiometrics: result?.usedBiometrics ?? false,
    ...load,
    signals,
    overtrainingStatus,
    ...selectAdvice({
      ...load,
      ...getSafetyFacts(history, date),
      log,
      band,
      sliderBand: log && computeReadinessScore(log).band,
      sleepMin: sleepMin?.value ?? null,
      restingHrExcess: restingHr?.baseline
        ? roundToDigits(restingHr.value - restingHr.baseline, 8)
        : null,
      overtrainingStatus,
    }),
  };
}
