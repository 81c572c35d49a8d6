import { buildDocument, writeDocuments } from '../../../../dev/seed/documents';
import {
  createTestAccount,
  generateTestId,
  grantPlayerAccess,
} from '../../../../dev/testing/accounts';
import { closeTestClients, createTestClient } from '../../../../dev/testing/clients';
import { invokeCallable } from '../../../../src/db/callables';
import { groupsCollection } from '../../../../src/domain/academy/groups';
import { sessionsCollection } from '../../../../src/domain/training/schemas';
import { buildSessionFields } from '../../../../src/domain/training/sessions';
import {
  deletePlanCallable,
  repeatPlans,
  savePlansCallable,
} from '../../../../src/domain/training/staffPlans';
import { readRecords } from '../../core/firebase';

const plan = {
  planId: 'plan1',
  date: '2027-03-01',
  type: 'court',
  startTime: null,
  durationMin: 60,
  rpe: 5,
};
const listSessions = player =>
  readRecords(sessionsCollection, sessions => sessions.where('playerId', '==', player.id));

afterAll(closeTestClients);

test('a group plan reaches each player, repeats once per week and is deleted for all', async () => {
  const [coach, ...players] = await Promise.all(
    ['coach', 'player', 'player'].map(role => createTestAccount(role)),
  );
  const target = { groupId: generateTestId('group') };
  await writeDocuments([
    buildDocument(groupsCollection, target.groupId, {
      academyId: 'a',
      name: 'U14',
      coachIds: [coach.id],
      staffIds: [coach.id],
      playerIds: players.map(({ id }) => id),
    }),
  ]);
  const client = await createTestClient(coach);
  const savePlans = plans => invokeCallable(client, savePlansCallable, { target, plans });
  await Promise.all([
    savePlans([plan]),
    savePlans(repeatPlans([plan], 2)),
    savePlans(repeatPlans([plan], 2)),
  ]);
  await invokeCallable(client, deletePlanCallable, { target, planId: plan.planId });

  for (const player of players) {
    expect(await listSessions(player)).toMatchObject([
      { date: '2027-03-08', planned: true, load: 300, plannedBy: coach.id },
      { date: '2027-03-15', isStaffPlanned: true },
    ]);
  }
});

test('a coach cannot replace or delete a session that the player owns', async () => {
  const [coach, player] = await Promise.all([
    createTestAccount('coach'),
    createTestAccount('player'),
  ]);
  const client = await createTestClient(coach);
  const target = { playerId: player.id };
  await expect(
    invokeCallable(client, savePlansCallable, { target, plans: [plan] }),
  ).rejects.toMatchObject({ kind: 'refused' });

  await grantPlayerAccess(player, coach);
  const ownSession = { ...buildSessionFields(player.id, plan, { planned: false }), updatedAt: 1 };
  await writeDocuments([
    buildDocument(sessionsCollection, `${player.id}_${plan.planId}`, ownSession),
  ]);
  await invokeCallable(client, savePlansCallable, { target, plans: [plan] });
  await invokeCallable(client, deletePlanCallable, { target, planId: plan.planId });
  expect(await listSessions(player)).toMatchObject([ownSession]);
});
