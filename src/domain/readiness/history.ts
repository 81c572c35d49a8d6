import { type DateKey, toEpochDay } from '../common/dates';
import type { BiometricDay } from '../health/schemas';
import type { InjuryAlert } from '../injuries/schemas';
import { buildDailyLoads, type DailyLoads } from '../training/load';
import type { Session } from '../training/schemas';
import type { WellnessLog } from './schemas';

type StorageField = 'id' | 'playerId' | 'updatedAt' | 'syncedAt';
export type WellnessEntry = Omit<WellnessLog, StorageField>;
export type BiometricEntry = Omit<BiometricDay, StorageField>;
export type SessionEntry = Pick<Session, 'date' | 'type' | 'durationMin' | 'rpe' | 'planned'>;
type InjuryEntry = Pick<InjuryAlert, 'date' | 'severity'> & { note?: string };

export interface PlayerRecords {
  wellnessLogs?: readonly WellnessEntry[];
  biometricDays?: readonly BiometricEntry[];
  sessions?: readonly SessionEntry[];
  /** The date of the first logged session ever, which can be older than `sessions`. */
  firstSessionDate?: DateKey | null;
  unresolvedInjuries?: readonly InjuryEntry[];
  /** Dates of notes that the player kept private. They exist only on the player's phone. */
  withheldNoteDates?: readonly DateKey[];
}

/** Entries by epoch day. */
export type DayIndex<Entry> = ReadonlyMap<number, Entry>;

/** Indexed records, so that the cost of one day does not depend on the length of the history. */
export interface History {
  wellnessLogs: DayIndex<WellnessEntry>;
  biometricDays: DayIndex<BiometricEntry>;
  dailyLoads: DailyLoads;
  firstSessionDate: DateKey | null;
  unresolvedInjuries: readonly InjuryEntry[];
  withheldNoteDates: readonly DateKey[];
}

export function indexByDay<Entry extends { date: DateKey }>(
  entries: readonly Entry[],
): DayIndex<Entry> {
  return new Map(entries.map(entry => [toEpochDay(entry.date), entry]));
}

export function buildHistory({
  wellnessLogs = [],
  biometricDays = [],
  sessions = [],
  firstSessionDate = null,
  unresolvedInjuries = [],
  withheldNoteDates = [],
}: PlayerRecords): History {
  return {
    wellnessLogs: indexByDay(wellnessLogs),
    biometricDays: indexByDay(biometricDays),
    dailyLoads: buildDailyLoads(sessions),
    firstSessionDate,
    unresolvedInjuries,
    withheldNoteDates,
  };
}

/** `dayCount` calendar days that end `offsetDays` before a given date. */
export interface DayWindow {
  dayCount: number;
  offsetDays?: number;
}

/** Lists the entries in `window`, oldest first. */
export function listEntries<Entry>(
  index: DayIndex<Entry>,
  date: DateKey,
  { dayCount, offsetDays = 0 }: DayWindow,
): Entry[] {
  const lastEpochDay = toEpochDay(date) - offsetDays;
  const entries: Entry[] = [];
  for (let epochDay = lastEpochDay - dayCount + 1; epochDay <= lastEpochDay; epochDay += 1) {
    const entry = index.get(epochDay);
    if (entry) {
      entries.push(entry);
    }
  }
  return entries;
}

export function findEntry<Entry>(index: DayIndex<Entry>, date: DateKey): Entry | null {
  return index.get(toEpochDay(date)) ?? null;
}
