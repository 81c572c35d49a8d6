import { buildHistoryDocuments } from '../../../../dev/history/historyDocuments';
import { writeDocuments } from '../../../../dev/seed/documents';
import { createTestAccount } from '../../../../dev/testing/accounts';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { countDaysBetween, shiftDate, toDateKey } from '../../../../src/domain/common/dates';
import {
  buildDay,
  buildLog,
  buildSession,
  TODAY,
} from '../../../../src/domain/readiness/__tests__/fixtures';
import { getDatabase } from '../../core/firebase';

test('each kind of record triggers a recompute', async () => {
  const { id: playerId } = await createTestAccount('player');
  const today = toDateKey(Date.now());
  const database = getDatabase();
  const buildDocuments = history =>
    buildHistoryDocuments(playerId, history, countDaysBetween(TODAY, today));
  const waitForFields = (path, expectedFields) =>
    waitUntil(async () =>
      expect((await database.doc(path).get()).data()).toMatchObject(expectedFields),
    );
  const summaryPath = `playerSummaries/${playerId}`;
  const logDate = shiftDate(today, -7);

  await writeDocuments(buildDocuments({ wellnessLogs: [buildLog(7)] }));
  await waitForFields(`readiness/${playerId}_${logDate}`, { score: 75 });

  await writeDocuments([
    ...buildDocuments({ biometricDays: [buildDay(7, { sleepMin: 480 })] }),
    {
      path: `healthSyncs/${playerId}`,
      fields: { playerId, earliestChangedDate: logDate, updatedAt: 1 },
    },
  ]);
  await waitForFields(`readiness/${playerId}_${logDate}`, { score: 85 });

  const [session] = buildDocuments({ sessions: [buildSession(0)] });
  await writeDocuments([session]);
  await waitForFields(summaryPath, {
    days: expect.arrayContaining([
      expect.objectContaining({ date: today, isRiskProvisional: true }),
    ]),
  });
  await database.doc(session.path).delete();
  await waitForFields(summaryPath, { days: [] });

  const competition = {
    playerId,
    name: 'Cup',
    startDate: today,
    endDate: null,
    key: true,
    peakPlan: null,
    updatedAt: 1,
  };
  await writeDocuments(
    [{}, { key: false }, { startDate: logDate }].map((changes, index) => ({
      path: `competitions/${playerId}_${index}`,
      fields: { ...competition, ...changes },
    })),
  );
  await waitForFields(summaryPath, { keyCompetitions: [{ id: `${playerId}_0` }] });

  const injuryRef = database.doc(`injuryAlerts/${playerId}_a`);
  await injuryRef.set({
    playerId,
    raisedBy: playerId,
    date: today,
    bodyArea: 'Knee',
    severity: 'medium',
    note: '',
    status: 'monitoring',
    createdAt: 1,
    updatedAt: 1,
  });
  await waitForFields(summaryPath, {
    unresolvedInjuries: [{ bodyArea: 'Knee' }],
    days: expect.arrayContaining([
      expect.objectContaining({ date: today, recommendation: 'reduce' }),
    ]),
  });
  await injuryRef.update({ status: 'resolved' });
  await waitForFields(summaryPath, { unresolvedInjuries: [], days: [] });
}, 180_000);
