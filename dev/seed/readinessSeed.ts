import { recomputePlayer } from '../../functions/src/readiness/recomputePlayer';
import { countDaysBetween, type DateKey, shiftDate } from '../../src/domain/common/dates';
import type { WellnessEntry } from '../../src/domain/readiness/history';
import { buildHistoryDocuments } from '../history/historyDocuments';
import { type HistoryFile, listRecordDates, readHistoryFile } from '../history/historyFile';
import { HISTORY_PLAYER } from '../history/historyPlayer';
import { simulateJunior } from '../history/simulateJunior';
import { createOnboardedAccount, type SeedDocument, writeDocuments } from './documents';
import { DEMO_PLAYERS, type DemoPlayer, type DemoScenario } from './people';
import type { SeedContext } from './seedModule';

const RESTED_LOG = {
  fatigue: 1,
  soreness: 2,
  stress: 1,
  hydration: 4,
  sleepQuality: 5,
  isIll: false,
  note: null,
};

/** Changes to `RESTED_LOG`; null where today has no log. */
const TODAY_LOGS: Record<DemoScenario, Partial<WellnessEntry> | null> = {
  steady: {},
  newcomer: { fatigue: 2 },
  loadSpike: { fatigue: 2 },
  tired: { fatigue: 4, soreness: 3, stress: 2, hydration: 2, sleepQuality: 3 },
  overreaching: {
    fatigue: 4,
    soreness: 3,
    stress: 2,
    sleepQuality: 3,
    note: 'Legs heavy all week.',
  },
  exhausted: {
    fatigue: 5,
    soreness: 4,
    stress: 5,
    hydration: 2,
    sleepQuality: 1,
    note: 'Exams this week. I was up late revising.',
  },
  notLogged: null,
};

function buildPlayerHistory(
  player: DemoPlayer,
  seed: number,
  today: DateKey,
): Partial<HistoryFile> {
  const { scenario, age } = player;
  const { wellnessLogs, biometricDays } = simulateJunior({
    seed,
    endDate: today,
    dayCount: player.historyDayCount,
    spellDayCount: scenario === 'overreaching' ? 6 : 0,
    noiseFactor: 0.6,
    missingRate: 0,
    meanSleepMin: scenario === 'tired' ? 450 : age <= 12 ? 580 : 520,
  });
  const todayLog = TODAY_LOGS[scenario];
  const hasWatch = age > 10;
  return {
    wellnessLogs: [
      // Every player forgets a day now and then, which the charts show as a gap.
      ...wellnessLogs.filter(({ date }, index) => date < today && (index + seed) % 17 !== 0),
      ...(todayLog ? [{ ...RESTED_LOG, ...todayLog, date: today }] : []),
    ],
    biometricDays: (hasWatch ? biometricDays : []).map(day =>
      scenario === 'exhausted' && day.date === today ? { ...day, sleepMin: 280 } : day,
    ),
  };
}

export function buildDocuments({ today }: SeedContext): SeedDocument[] {
  return DEMO_PLAYERS.flatMap((player, index) =>
    buildHistoryDocuments(player.id, buildPlayerHistory(player, index, today)),
  );
}

/** Moves the history so that its last record falls on `today`. Later plans stay in the future. */
async function seedHistoryPlayer(filePath: string, today: DateKey): Promise<void> {
  const file = await readHistoryFile(filePath);
  const { id, displayName } = HISTORY_PLAYER;
  const dates = listRecordDates({
    ...file,
    sessions: file.sessions.filter(({ planned }) => !planned),
  });
  const offsetDays = countDaysBetween(dates.at(-1) ?? today, today);
  await createOnboardedAccount(id, {
    role: 'player',
    displayName,
    handedness: 'right',
    birthYear: file.player.birthYear ?? null,
  });
  await writeDocuments(buildHistoryDocuments(id, file, offsetDays));
  await recomputePlayer(id, shiftDate(dates[0] ?? today, offsetDays), { toDate: today });
}

export function deriveDocuments({ today, historyFilePath }: SeedContext): Promise<unknown> {
  return Promise.all([
    ...DEMO_PLAYERS.map(({ id, historyDayCount }) =>
      recomputePlayer(id, shiftDate(today, -historyDayCount), { toDate: today }),
    ),
    historyFilePath && seedHistoryPlayer(historyFilePath, today),
  ]);
}
