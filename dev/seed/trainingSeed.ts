import {
  type DateKey,
  listDates,
  shiftDate,
  countDaysBetween,
} from '../../src/domain/common/dates';
import { buildScopedId } from '../../src/domain/common/records';
import { computeSum, roundToMultiple } from '../../src/domain/common/statistics';
import { computeSessionLoad } from '../../src/domain/training/load';
import {
  competitionsCollection,
  groupPlansCollection,
  type SessionDetails,
  sessionsCollection,
} from '../../src/domain/training/schemas';
import { buildSessionFields, getCompletionId } from '../../src/domain/training/sessions';
import type { StaffPlan } from '../../src/domain/training/staffPlans';
import { createSeededRandom } from '../random';
import { buildDocument, type SeedDocument } from './documents';
import { DEMO_GROUPS, DEMO_PLAYERS, type DemoGroupId, type DemoPlayer } from './people';
import type { SeedContext } from './seedModule';

/** Indexed by days from today modulo 7, so that today always has a court session. */
const WEEKLY_CYCLE: (Omit<SessionDetails, 'date'> | null)[] = [
  { type: 'court', startTime: '16:30', durationMin: 90, rpe: 6 },
  { type: 'match', startTime: '10:00', durationMin: 90, rpe: 7 },
  null,
  { type: 'recovery', startTime: null, durationMin: 30, rpe: 2 },
  { type: 'court', startTime: '16:30', durationMin: 120, rpe: 6 },
  null,
  { type: 'gym', startTime: '17:00', durationMin: 60, rpe: 5 },
];
const DURATION_FACTORS: Record<DemoGroupId, number> = {
  performance: 1,
  development: 0.85,
  futures: 0.65,
};
const PLAN_RADIUS_DAYS = 10;

function listGroupPlans(groupId: DemoGroupId, today: DateKey, pastDayCount: number): StaffPlan[] {
  return listDates(shiftDate(today, -pastDayCount), shiftDate(today, PLAN_RADIUS_DAYS)).flatMap(
    date => {
      const cycleIndex = ((countDaysBetween(today, date) % 7) + 7) % 7;
      const details = WEEKLY_CYCLE[cycleIndex];
      return details
        ? {
            ...details,
            date,
            durationMin: roundToMultiple(details.durationMin * DURATION_FACTORS[groupId], 15),
            planId: `cycle${cycleIndex}-${date}`,
          }
        : [];
    },
  );
}

function buildPlayerSessions(
  player: DemoPlayer,
  seed: number,
  { today, nowMs }: SeedContext,
): SeedDocument[] {
  const random = createSeededRandom(seed);
  const plannedBy = DEMO_GROUPS.find(({ id }) => id === player.groupId)?.coachIds[0];
  const hasSpike = player.scenario === 'loadSpike' || player.scenario === 'overreaching';
  const documents: SeedDocument[] = [];
  const addSession = (
    id: string,
    details: SessionDetails,
    origin: Parameters<typeof buildSessionFields>[2],
  ): void => {
    documents.push(
      buildDocument(sessionsCollection, id, {
        ...buildSessionFields(player.id, details, origin),
        updatedAt: nowMs,
      }),
    );
  };

  for (const plan of listGroupPlans(player.groupId ?? 'futures', today, player.historyDayCount)) {
    const id = buildScopedId(player.id, plan.planId);
    const ageInDays = countDaysBetween(plan.date, today);
    const isPlanned = ageInDays <= PLAN_RADIUS_DAYS;
    if (isPlanned) {
      addSession(id, plan, { planned: true, plannedBy });
    }
    if (ageInDays > (player.scenario === 'notLogged' ? 1 : 0)) {
      const details = {
        ...plan,
        durationMin: plan.durationMin + 5 * random.nextInteger(-1, 2),
        rpe: plan.rpe + random.nextInteger(-1, 1),
      };
      addSession(isPlanned ? getCompletionId(id) : id, details, {
        planned: false,
        sourceId: isPlanned ? id : null,
      });
    }
  }
  for (const ageInDays of hasSpike ? [1, 2, 4, 5] : []) {
    const date = shiftDate(today, -ageInDays);
    addSession(
      buildScopedId(player.id, `extra-${date}`),
      { date, type: 'court', startTime: '07:30', durationMin: 120, rpe: 8 },
      { planned: false },
    );
  }
  return documents;
}

function buildPlayerCompetitions(
  { id: playerId, groupId }: DemoPlayer,
  { today, nowMs }: SeedContext,
): SeedDocument[] {
  const buildCompetition = (
    suffix: string,
    name: string,
    leadDayCount: number,
    key: boolean,
    baseLoad?: number,
  ): SeedDocument =>
    buildDocument(competitionsCollection, buildScopedId(playerId, suffix), {
      playerId,
      name,
      key,
      startDate: shiftDate(today, leadDayCount),
      endDate: key ? shiftDate(today, leadDayCount + 2) : null,
      peakPlan: baseLoad ? { startDate: shiftDate(today, -7), baseLoad } : null,
      updatedAt: nowMs,
    });
  const cycleLoad = computeSum(
    WEEKLY_CYCLE.map(details => (details ? computeSessionLoad(details) : 0)),
  );
  return [
    buildCompetition('ladder', 'Club ladder day', 8, false),
    groupId === 'performance'
      ? buildCompetition('regional', 'Regional Championships', 29, true, cycleLoad)
      : buildCompetition('cup', 'Harbour Junior Cup', 15, true),
  ];
}

export function buildDocuments(context: SeedContext): SeedDocument[] {
  return [
    ...DEMO_GROUPS.flatMap(({ id: groupId }) =>
      listGroupPlans(groupId, context.today, PLAN_RADIUS_DAYS).map(plan =>
        buildDocument(groupPlansCollection, buildScopedId(groupId, plan.planId), {
          ...plan,
          groupId,
        }),
      ),
    ),
    ...DEMO_PLAYERS.flatMap((player, index) => [
      ...buildPlayerSessions(player, index, context),
      ...buildPlayerCompetitions(player, context),
    ]),
  ];
}
