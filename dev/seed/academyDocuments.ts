import { getDatabase, getDocumentRef } from '../../functions/src/core/firebase';
import { type Group, groupsCollection, mergeIds } from '../../src/domain/academy/groups';
import {
  academiesCollection,
  INITIAL_MEMBER_CATEGORIES,
  inviteCodesCollection,
  type MemberCategory,
  membersCollection,
} from '../../src/domain/academy/membership';
import { parentLinksCollection } from '../../src/domain/academy/parentLinks';
import { buildScopedId } from '../../src/domain/common/records';
import { buildAccessLists, listStaffViewers, type Viewer } from '../../src/domain/players/access';
import { playerSummariesCollection } from '../../src/domain/players/summary';
import { buildDocument, type SeedDocument } from './documents';

export interface AcademyFixture {
  id: string;
  name: string;
  directorId: string;
  inviteCode: string;
  members: Viewer[];
  groups: Pick<Group, 'id' | 'name' | 'coachIds' | 'playerIds'>[];
}

function getMemberCategory({ id, role }: Viewer, { groups }: AcademyFixture): MemberCategory {
  return groups.some(({ playerIds }) => playerIds.includes(id))
    ? 'groupedPlayer'
    : INITIAL_MEMBER_CATEGORIES[role];
}

export function buildAcademyDocuments(academy: AcademyFixture): SeedDocument[] {
  const { id: academyId, name, directorId } = academy;
  return [
    buildDocument(academiesCollection, academyId, { name, directorId, successorId: null }),
    buildDocument(inviteCodesCollection, academy.inviteCode, { academyId }),
    ...academy.members.map(member =>
      buildDocument(membersCollection, member.id, {
        academyId,
        displayName: member.displayName,
        category: getMemberCategory(member, academy),
      }),
    ),
    ...academy.groups.map(group =>
      buildDocument(groupsCollection, group.id, {
        ...group,
        academyId,
        staffIds: mergeIds(group.coachIds, [directorId]),
      }),
    ),
  ];
}

export function buildActiveLinkDocument(player: Viewer, parent: Viewer): SeedDocument {
  return buildDocument(parentLinksCollection, buildScopedId(player.id, parent.id), {
    playerId: player.id,
    parentId: parent.id,
    playerName: player.displayName,
    parentName: parent.displayName,
    status: 'active',
  });
}

/** Writes the access fields of the academy's players, whose summaries must exist. */
export async function writeAccessLists(
  { id: academyId, directorId, members, groups }: AcademyFixture,
  listParents: (playerId: string) => Viewer[] = () => [],
): Promise<void> {
  const names = new Map(members.map(({ id, displayName }) => [id, displayName]));
  const batch = getDatabase().batch();
  for (const { id: playerId } of members.filter(({ role }) => role === 'player')) {
    const playerGroups = groups.filter(({ playerIds }) => playerIds.includes(playerId));
    batch.update(getDocumentRef(playerSummariesCollection, playerId), {
      academyId,
      groupIds: playerGroups.map(({ id }) => id),
      ...buildAccessLists(playerId, [
        ...listParents(playerId),
        ...listStaffViewers(playerGroups, directorId, names),
      ]),
    });
  }
  await batch.commit();
}
