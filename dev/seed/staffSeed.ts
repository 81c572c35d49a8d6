import { getDocumentRef } from '../../functions/src/core/firebase';
import { ASSESSMENT_TEMPLATES } from '../../src/data/assessmentTemplates';
import { groupsCollection } from '../../src/domain/academy/groups';
import { getAttendanceId, listChangedAttendance } from '../../src/domain/attendance/marks';
import { countAttendance } from '../../src/domain/attendance/rates';
import { type Attendance, attendanceCollection } from '../../src/domain/attendance/schemas';
import { MS_PER_DAY, shiftDate } from '../../src/domain/common/dates';
import { buildScopedId, groupByKey } from '../../src/domain/common/records';
import { clampValue } from '../../src/domain/common/statistics';
import {
  groupAssessmentsCollection,
  MAX_ITEM_SCORE,
  playerAssessmentsCollection,
  type TemplateId,
} from '../../src/domain/groupAssessments/schemas';
import { type InjuryAlert, injuryAlertsCollection } from '../../src/domain/injuries/schemas';
import { createSeededRandom } from '../random';
import { buildDocument, type SeedDocument } from './documents';
import { DEMO_GROUPS, DEMO_PLAYERS, type DemoPlayer } from './people';
import type { SeedContext } from './seedModule';

/** The past court and gym days of the demo's weekly cycle. Today is left for the visitor to mark. */
const ATTENDANCE_AGES_IN_DAYS = [1, 3, 7, 8, 10, 14, 15, 17, 21, 22, 24, 28, 29];
const ABSENCE_PROBABILITY = 0.14;

const ASSESSMENTS: [template: TemplateId, ageInDays: number][] = [
  ['technique', 7],
  ['physical', 22],
  ['matchPlay', 34],
  ['technique', 43],
];

const INJURIES: (Omit<InjuryAlert, 'id' | 'date' | 'createdAt' | 'updatedAt'> & {
  ageInDays: number;
})[] = [
  {
    playerId: 'leo',
    raisedBy: 'leo',
    ageInDays: 1,
    bodyArea: 'Left shoulder',
    severity: 'medium',
    status: 'open',
    note: 'Aches when I serve, worst on the kick serve.',
  },
  {
    playerId: 'arjun',
    raisedBy: 'priya',
    ageInDays: 3,
    bodyArea: 'Right ankle',
    severity: 'medium',
    status: 'monitoring',
    note: 'Rolled it on a wide forehand. No side-to-side drills this week.',
  },
  {
    playerId: 'theo',
    raisedBy: 'priya',
    ageInDays: 8,
    bodyArea: 'Right foot',
    severity: 'low',
    status: 'monitoring',
    note: 'Sore heel after hard-court sessions. Worth checking his shoe size.',
  },
  {
    playerId: 'maya',
    raisedBy: 'maya',
    ageInDays: 52,
    bodyArea: 'Right wrist',
    severity: 'low',
    status: 'resolved',
    note: 'Stiff after trying a new grip.',
  },
  {
    playerId: 'leo',
    raisedBy: 'marcus',
    ageInDays: 80,
    bodyArea: 'Back',
    severity: 'medium',
    status: 'resolved',
    note: 'Tight lower back after three matches in two days.',
  },
];

function listGroupPlayers(groupIndex: number, ageInDays: number): DemoPlayer[] {
  return DEMO_PLAYERS.filter(
    player => player.groupId === DEMO_GROUPS[groupIndex].id && player.historyDayCount >= ageInDays,
  );
}

function listGroupAttendance(groupIndex: number, { today, nowMs }: SeedContext): Attendance[] {
  const random = createSeededRandom(groupIndex);
  return ATTENDANCE_AGES_IN_DAYS.flatMap(ageInDays =>
    listChangedAttendance({
      groupId: DEMO_GROUPS[groupIndex].id,
      date: shiftDate(today, -ageInDays),
      marks: listGroupPlayers(groupIndex, ageInDays).map(({ id }) => ({
        playerId: id,
        explicitStatus:
          random.nextFloat() < ABSENCE_PROBABILITY
            ? random.pickItem(['absent', 'absent', 'excused'] as const)
            : 'present',
        markedAt: nowMs - ageInDays * MS_PER_DAY,
        allPresentAt: 0,
      })),
    }),
  );
}

function buildGroupDocuments(groupIndex: number, context: SeedContext): SeedDocument[] {
  const { id: groupId, coachIds } = DEMO_GROUPS[groupIndex];
  const random = createSeededRandom(groupIndex);
  const attendance = listGroupAttendance(groupIndex, context);
  const documents = attendance.map(record =>
    buildDocument(attendanceCollection, getAttendanceId(record), record),
  );
  for (const [template, ageInDays] of ASSESSMENTS) {
    const date = shiftDate(context.today, -ageInDays);
    const id = buildScopedId(groupId, `${template}${ageInDays}`);
    const absentIds = attendance
      .filter(record => record.date === date && record.status !== 'present')
      .map(({ playerId }) => playerId);
    const playerCopies = listGroupPlayers(groupIndex, ageInDays)
      .filter(player => !absentIds.includes(player.id))
      .map(({ id: playerId, rating }) => {
        const meanScore = 4.2 + 0.38 * (rating ?? 2) - ageInDays / 100;
        const scores = ASSESSMENT_TEMPLATES[template].items.map(item => [
          item.id,
          clampValue(Math.round(random.nextNormal(meanScore, 1)), 1, MAX_ITEM_SCORE),
        ]);
        return { playerId, template, date, scores: Object.fromEntries(scores) };
      });
    documents.push(
      buildDocument(groupAssessmentsCollection, id, {
        groupId,
        coachId: coachIds[0],
        template,
        date,
        scores: Object.fromEntries(playerCopies.map(copy => [copy.playerId, copy.scores])),
        updatedAt: context.nowMs,
      }),
      ...playerCopies.map(copy =>
        buildDocument(playerAssessmentsCollection, buildScopedId(copy.playerId, id), copy),
      ),
    );
  }
  return documents;
}

export function buildDocuments(context: SeedContext): SeedDocument[] {
  return [
    ...DEMO_GROUPS.flatMap((_, groupIndex) => buildGroupDocuments(groupIndex, context)),
    ...INJURIES.map(({ ageInDays, ...fields }) =>
      buildDocument(injuryAlertsCollection, buildScopedId(fields.playerId, `injury${ageInDays}`), {
        ...fields,
        date: shiftDate(context.today, -ageInDays),
        createdAt: context.nowMs - ageInDays * MS_PER_DAY,
        updatedAt: context.nowMs,
      }),
    ),
  ];
}

export function deriveDocuments(context: SeedContext): Promise<unknown> {
  return Promise.all(
    DEMO_GROUPS.map(({ id }, groupIndex) => {
      const recordsByDate = groupByKey(
        listGroupAttendance(groupIndex, context),
        ({ date }) => date,
      );
      return getDocumentRef(groupsCollection, id).update({
        attendanceCounts: Object.fromEntries(
          [...recordsByDate].map(([date, records]) => [date, countAttendance(records)]),
        ),
      });
    }),
  );
}
