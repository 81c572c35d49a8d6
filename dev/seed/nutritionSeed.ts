import { buildAdjustmentUpdate, buildSettingUpdate } from '../../src/db/nutrition';
import { listDates, shiftDate, toLocalDate } from '../../src/domain/common/dates';
import { buildScopedId } from '../../src/domain/common/records';
import { getDrinkWeekStart } from '../../src/domain/nutrition/hydration';
import { toMinute } from '../../src/domain/nutrition/minutes';
import {
  type DayAdjustment,
  drinkLogsCollection,
  type NutritionSetting,
} from '../../src/domain/nutrition/schemas';
import { getWritePath, type WriteRequest } from '../../src/domain/offline/writes';
import { competitionsCollection } from '../../src/domain/training/schemas';
import { createSeededRandom } from '../random';
import { buildDocument, type SeedDocument } from './documents';
import type { SeedContext } from './seedModule';

/** Leo has not answered the allergy question. */
const SETTINGS_BY_PLAYER_ID: Record<string, NutritionSetting[]> = {
  maya: [
    { kind: 'exclusions', diet: 'any', allergens: ['peanut'] },
    { kind: 'bottle', volumeMl: 750 },
  ],
  theo: [{ kind: 'exclusions', diet: 'vegetarian', allergens: [] }],
  leo: [],
};

const DRINK_TIMES = ['07:35', '10:20', '12:40', '15:30', '16:50', '18:05', '19:30'];

/** Adds two matches to the one that the training seed plans for tomorrow. */
const TOURNAMENT_ADJUSTMENTS: DayAdjustment[] = [
  { kind: 'heat', isHotDay: true },
  { kind: 'matches', matchCount: 3, durationMin: 90 },
  ...['13:30', '16:30'].map((time, index) => ({
    kind: 'start' as const,
    sessionId: `match${index + 1}`,
    scheduledTime: null,
    minute: toMinute(time),
    shiftMin: 0,
  })),
];

export function toSeedDocuments(requests: WriteRequest[], updatedAt: number): SeedDocument[] {
  return requests
    .flatMap(({ writes }) => writes)
    .map((write, index) => ({
      path: getWritePath(write),
      fields: { ...write.fields, updatedAt: updatedAt - requests.length + index },
    }));
}

function buildDrinks(
  playerId: string,
  seed: number,
  { today, nowMs }: SeedContext,
): SeedDocument[] {
  const random = createSeededRandom(seed);
  return listDates(getDrinkWeekStart(today), today)
    .filter((_, index) => index !== seed + 1)
    .flatMap(date =>
      DRINK_TIMES.flatMap((time, index) => {
        const updatedAt = toLocalDate(date, time).getTime();
        const volumeMl = random.pickItem([100, 250, 250, 500]);
        const id = buildScopedId(playerId, `${date}-${index}`);
        return updatedAt > nowMs
          ? []
          : buildDocument(drinkLogsCollection, id, { playerId, date, volumeMl, updatedAt });
      }),
    );
}

export function buildDocuments(context: SeedContext): SeedDocument[] {
  const { today, nowMs } = context;
  const tomorrow = shiftDate(today, 1);
  const requests = [
    ...Object.entries(SETTINGS_BY_PLAYER_ID).flatMap(([playerId, settings]) =>
      settings.map(setting => buildSettingUpdate(playerId, setting)),
    ),
    buildSettingUpdate('leo', {
      kind: 'sweatTest',
      date: shiftDate(today, -20),
      isHotDay: false,
      rateMlPerHour: 850,
    }),
    ...TOURNAMENT_ADJUSTMENTS.map(adjustment =>
      buildAdjustmentUpdate('maya', tomorrow, adjustment),
    ),
  ];
  return [
    buildDocument(competitionsCollection, buildScopedId('maya', 'roundRobin'), {
      playerId: 'maya',
      name: 'Harbour Round Robin',
      startDate: tomorrow,
      endDate: null,
      key: false,
      peakPlan: null,
      updatedAt: nowMs,
    }),
    ...toSeedDocuments(requests, nowMs),
    ...Object.keys(SETTINGS_BY_PLAYER_ID).flatMap((playerId, seed) =>
      buildDrinks(playerId, seed, context),
    ),
  ];
}
