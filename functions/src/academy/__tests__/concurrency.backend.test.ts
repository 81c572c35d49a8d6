import {
  createLargeTestAcademy,
  createTestAcademy,
  createTestMember,
} from '../../../../dev/testing/academy';
import { createTestAccount } from '../../../../dev/testing/accounts';
import { callAs, selectProjectWithoutTriggers } from '../../../../dev/testing/calls';
import { groupsCollection } from '../../../../src/domain/academy/groups';
import {
  academiesCollection,
  leaveAcademyCallable,
  removeMemberCallable,
  transferAcademyCallable,
} from '../../../../src/domain/academy/membership';
import {
  acceptParentLinkCallable,
  createLinkCodeCallable,
  endParentLinkCallable,
  requestParentLinkCallable,
} from '../../../../src/domain/academy/parentLinks';
import { getDocumentRef, readRecord } from '../../core/firebase';
import {
  expectConsistentAccess,
  expectRefusal,
  expectViewers,
  listIds,
  readClaims,
  requestLink,
  saveGroup,
} from './support';

jest.mock('../transactionSize', () => ({ PLAYERS_PER_TRANSACTION: 20 }));
selectProjectWithoutTriggers();

async function listOutcomes(calls) {
  const results = await Promise.allSettled(calls);
  return results.map(({ reason: error }) => error?.details.reason ?? 'applied').sort();
}

// The emulator resolves each lock conflict with a timeout of seconds, so these tests overlap.

test.concurrent('two people editing one group keep both edits', async () => {
  const { academyId, groupId, director, coach, players } = await createTestAcademy({
    playerCount: 2,
  });
  const [newCoach, newPlayer] = await Promise.all([
    createTestMember(academyId, 'coach'),
    createTestMember(academyId, 'player'),
  ]);
  await Promise.all([
    saveGroup(coach, { groupId, addedPlayerIds: [newPlayer.id] }),
    saveGroup(director, {
      groupId,
      addedCoachIds: [newCoach.id],
      removedPlayerIds: [players[0].id],
    }),
  ]);
  expect((await readRecord(groupsCollection, groupId)).playerIds).toEqual([
    players[1].id,
    newPlayer.id,
  ]);
  await expectViewers(newPlayer, [coach, newCoach, director]);
  await expectConsistentAccess(academyId, [...players, newPlayer]);
});

test.concurrent('only one of two coaches gets an ungrouped player', async () => {
  const { academyId, groupId, coach } = await createTestAcademy({ playerCount: 0 });
  const [otherCoach, player] = await Promise.all([
    createTestMember(academyId, 'coach'),
    createTestMember(academyId, 'player'),
  ]);
  const otherGroupId = await saveGroup(otherCoach, { name: 'U12' });
  expect(
    await listOutcomes([
      saveGroup(coach, { groupId, addedPlayerIds: [player.id] }),
      saveGroup(otherCoach, { groupId: otherGroupId, addedPlayerIds: [player.id] }),
    ]),
  ).toEqual(['applied', 'playerInOtherGroup']);
  await expectConsistentAccess(academyId, [player]);
});

test.concurrent('members who leave while they are added to a group keep no access', async () => {
  const { academyId, groupId, director, coach, players } = await createTestAcademy({
    playerCount: 1,
  });
  const [newCoach, newPlayer] = await Promise.all([
    createTestMember(academyId, 'coach'),
    createTestMember(academyId, 'player'),
  ]);
  expect(
    await listOutcomes([
      saveGroup(director, {
        groupId,
        addedCoachIds: [newCoach.id],
        addedPlayerIds: [newPlayer.id],
      }),
      callAs(newCoach, leaveAcademyCallable, {}),
      callAs(newPlayer, leaveAcademyCallable, {}),
    ]),
  ).not.toContain('unhandledError');
  await expectViewers(players[0], [coach, director]);
  await expectViewers(newPlayer, []);
  await expectConsistentAccess(academyId, [...players, newPlayer]);
});

test.concurrent('a link accepted twice during a group change adds the parent once', async () => {
  const { academyId, groupId, director, coach, players } = await createTestAcademy({
    playerCount: 1,
  });
  const parent = await createTestAccount('parent');
  await requestLink(players[0], parent);
  const acceptLink = () => callAs(players[0], acceptParentLinkCallable, { parentId: parent.id });
  await Promise.all([
    acceptLink(),
    acceptLink(),
    saveGroup(director, { groupId, removedCoachIds: [coach.id] }),
  ]);
  await expectViewers(players[0], [parent, director]);
  expect((await readClaims(parent)).childIds).toEqual(listIds(players));
  await expectConsistentAccess(academyId, players);
});

test.concurrent('a link withdrawn while it is accepted gives no access', async () => {
  const [player, parent] = await Promise.all([
    createTestAccount('player'),
    createTestAccount('parent'),
  ]);
  await requestLink(player, parent);
  expect(
    await listOutcomes([
      callAs(player, acceptParentLinkCallable, { parentId: parent.id }),
      callAs(parent, endParentLinkCallable, { playerId: player.id, parentId: parent.id }),
    ]),
  ).not.toContain('unhandledError');
  await expectViewers(player, []);
  expect((await readClaims(parent)).childIds).toEqual([]);
});

test.concurrent('only one of two parents redeems a code', async () => {
  const [player, ...parents] = await Promise.all(
    ['player', 'parent', 'parent'].map(role => createTestAccount(role)),
  );
  const { code } = await callAs(player, createLinkCodeCallable, {});
  expect(
    await listOutcomes(parents.map(parent => callAs(parent, requestParentLinkCallable, { code }))),
  ).toEqual(['applied', 'usedCode']);
});

test.concurrent('a handover and a removal in several transactions reach every player', async () => {
  const { academyId, groupId, director, coach, players } = await createLargeTestAcademy(32);
  const successor = await createTestMember(academyId, 'coach');
  await Promise.all([
    callAs(director, transferAcademyCallable, { coachId: successor.id }),
    saveGroup(coach, { groupId, removedPlayerIds: [players[0].id] }),
  ]);
  await expectViewers(players.at(-1), [coach, successor]);
  await expectConsistentAccess(academyId, players);

  await callAs(successor, removeMemberCallable, { memberId: coach.id });
  await expectViewers(players.at(-1), [successor]);
  await expectConsistentAccess(academyId, players);
});

test.concurrent('an interrupted handover blocks both departures until it is repeated', async () => {
  const { academyId, director, coach, players } = await createTestAcademy({ playerCount: 1 });
  const successor = await createTestMember(academyId, 'coach');
  await getDocumentRef(academiesCollection, academyId).update({ successorId: successor.id });
  await expectRefusal(callAs(successor, leaveAcademyCallable, {}), 'handoverInProgress');
  await expectRefusal(callAs(director, leaveAcademyCallable, {}), 'handoverRequired');
  await expectRefusal(
    callAs(director, transferAcademyCallable, { coachId: coach.id }),
    'handoverInProgress',
  );
  await callAs(director, transferAcademyCallable, { coachId: successor.id });
  await expectViewers(players[0], [coach, successor]);
  await expectConsistentAccess(academyId, players);
});
