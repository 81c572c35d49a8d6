import { callAs } from '../../../../dev/testing/calls';
import { groupsCollection, saveGroupCallable } from '../../../../src/domain/academy/groups';
import { academiesCollection, membersCollection } from '../../../../src/domain/academy/membership';
import {
  createLinkCodeCallable,
  parentLinksCollection,
  requestParentLinkCallable,
} from '../../../../src/domain/academy/parentLinks';
import { usersCollection } from '../../../../src/domain/account/user';
import { playerSummariesCollection } from '../../../../src/domain/players/summary';
import { getAdminAuth, readRecord, readRecords } from '../../core/firebase';

export const listIds = records => records.map(({ id }) => id).sort();
export const readSummary = player => readRecord(playerSummariesCollection, player.id);
export const readUser = account => readRecord(usersCollection, account.id);
export const readClaims = async account => (await getAdminAuth().getUser(account.id)).customClaims;
export const readWhere = (collection, field, value) =>
  readRecords(collection, records => records.where(field, '==', value));

export const expectRefusal = (call, reason) =>
  expect(call).rejects.toMatchObject({ details: { reason } });

export async function expectViewers(player, expectedViewers) {
  expect((await readSummary(player)).viewerIds.toSorted()).toEqual(
    listIds([player, ...expectedViewers]),
  );
}

export const EMPTY_GROUP_EDIT = {
  groupId: null,
  name: null,
  addedCoachIds: [],
  removedCoachIds: [],
  addedPlayerIds: [],
  removedPlayerIds: [],
  isMove: false,
};

export async function saveGroup(account, edit) {
  return (await callAs(account, saveGroupCallable, { ...EMPTY_GROUP_EDIT, ...edit })).groupId;
}

export async function requestLink(player, parent) {
  const { code } = await callAs(player, createLinkCodeCallable, {});
  await callAs(parent, requestParentLinkCallable, { code });
  return code;
}

/** Derives every access list of the academy from its sources, independently of the server's code. */
export async function expectConsistentAccess(academyId, players) {
  const [{ directorId }, groups, members, users, links] = await Promise.all([
    readRecord(academiesCollection, academyId),
    readWhere(groupsCollection, 'academyId', academyId),
    readWhere(membersCollection, 'academyId', academyId),
    readWhere(usersCollection, 'academyId', academyId),
    readWhere(parentLinksCollection, 'status', 'active'),
  ]);
  const toSortedSet = ids => [...new Set(ids)].sort();
  expect(listIds(members)).toEqual(listIds(users));
  expect(listIds(users.filter(({ role }) => role === 'director'))).toEqual([directorId]);
  for (const { coachIds, playerIds, staffIds } of groups) {
    expect(staffIds.toSorted()).toEqual(toSortedSet([...coachIds, directorId]));
    expect(listIds(members)).toEqual(expect.arrayContaining([...coachIds, ...playerIds]));
  }
  for (const summary of await Promise.all(players.map(readSummary))) {
    const playerGroups = groups.filter(({ playerIds }) => playerIds.includes(summary.id));
    const staffIds = toSortedSet(playerGroups.flatMap(group => group.staffIds));
    const parentIds = links.filter(link => link.playerId === summary.id).map(link => link.parentId);
    const member = members.find(({ id }) => id === summary.id);
    expect({
      academyId: summary.academyId,
      groupIds: summary.groupIds.toSorted(),
      staffIds: summary.staffIds.toSorted(),
      viewerIds: summary.viewerIds.toSorted(),
      namedIds: listIds(summary.viewers),
      directorIds: listIds(summary.viewers.filter(({ role }) => role === 'director')),
      isGrouped: member?.category === 'groupedPlayer',
    }).toEqual({
      academyId: member ? academyId : null,
      groupIds: listIds(playerGroups),
      staffIds,
      viewerIds: [summary.id, ...staffIds, ...parentIds].sort(),
      namedIds: [...staffIds, ...parentIds].sort(),
      directorIds: playerGroups.length > 0 ? [directorId] : [],
      isGrouped: playerGroups.length > 0,
    });
  }
}
