import type { Transaction } from 'firebase-admin/firestore';
import {
  type Group,
  type GroupChange,
  groupsCollection,
  listAffectedPlayerIds,
  MAX_PLAYER_GROUP_COUNT,
  mergeIds,
  subtractIds,
} from '../../../src/domain/academy/groups';
import {
  academiesCollection,
  type Academy,
  getEffectiveDirectorId,
  membersCollection,
} from '../../../src/domain/academy/membership';
import type { ParentLink } from '../../../src/domain/academy/parentLinks';
import { defineCollection, type WithId } from '../../../src/domain/common/records';
import {
  buildAccessLists,
  listStaffViewers,
  type PlayerAccess,
  playerAccessSchema,
  replaceStaff,
} from '../../../src/domain/players/access';
import { playerSummariesCollection } from '../../../src/domain/players/summary';
import { createRefusal } from '../core/errors';
import { getDatabase, getDocumentRef, readRecord } from '../core/firebase';
import { readRecordsById } from './records';
import { PLAYERS_PER_TRANSACTION } from './transactionSize';

const CONCURRENT_TRANSACTION_COUNT = 16;

const accessCollection = defineCollection(playerSummariesCollection.name, playerAccessSchema);

export function readPlayerAccess(
  playerIds: readonly string[],
  transaction: Transaction,
): Promise<WithId<PlayerAccess>[]> {
  return readRecordsById(
    accessCollection,
    playerIds,
    transaction,
    Object.keys(playerAccessSchema.shape),
  );
}

/** Recomputes the staff of `playerIds` from their groups as they stand after `changes`. */
async function writeStaffAccess(
  academy: Academy,
  playerIds: readonly string[],
  changes: readonly GroupChange[],
  transaction: Transaction,
): Promise<void> {
  // A stale id can belong to a player who has since joined another academy.
  const players = (await readPlayerAccess(playerIds, transaction)).filter(
    ({ academyId }) => academyId === academy.id,
  );
  const unchangedGroupIds = subtractIds(
    mergeIds(...players.map(({ groupIds }) => groupIds)),
    changes.map(({ before }) => before.id),
  );
  const groups: Group[] = [
    ...(await readRecordsById(groupsCollection, unchangedGroupIds, transaction)),
    ...changes.map(({ after }) => after),
  ];
  const directorId = getEffectiveDirectorId(academy);
  const staff = await readRecordsById(
    membersCollection,
    mergeIds([directorId], ...groups.map(({ coachIds }) => coachIds)),
    transaction,
  );
  const staffNames = new Map(staff.map(({ id, displayName }) => [id, displayName]));

  for (const player of players) {
    const playerGroups = groups.filter(group => group.playerIds.includes(player.id));
    if (playerGroups.length > MAX_PLAYER_GROUP_COUNT) {
      throw createRefusal(
        'tooManyPlayerGroups',
        `A player can be in up to ${MAX_PLAYER_GROUP_COUNT} groups.`,
      );
    }
    transaction.update(getDocumentRef(accessCollection, player.id), {
      groupIds: playerGroups.map(({ id }) => id),
      ...replaceStaff(player, listStaffViewers(playerGroups, directorId, staffNames)),
    });
    const isGrouped = playerGroups.length > 0;
    const wasGrouped = player.groupIds.length > 0;
    if (isGrouped !== wasGrouped) {
      transaction.update(getDocumentRef(membersCollection, player.id), {
        category: isGrouped ? 'groupedPlayer' : 'ungroupedPlayer',
      });
    }
  }
}

/** Merges the fields that membership controls, which leaves `attendanceCounts` as it is. */
export function writeGroup(
  academy: Academy,
  { id, name, coachIds, playerIds }: Group,
  transaction: Transaction,
): void {
  const staffIds = mergeIds(coachIds, [getEffectiveDirectorId(academy)]);
  transaction.set(
    getDocumentRef(groupsCollection, id),
    { academyId: academy.id, name, coachIds, playerIds, staffIds },
    { merge: true },
  );
}

/** Writes groups with their players' access lists. It reads first, so it precedes other writes. */
export async function writeGroupChanges(
  academy: Academy,
  changes: readonly GroupChange[],
  transaction: Transaction,
): Promise<void> {
  await writeStaffAccess(
    academy,
    mergeIds(...changes.map(listAffectedPlayerIds)),
    changes,
    transaction,
  );
  changes.forEach(({ after }) => writeGroup(academy, after, transaction));
}

/**
 * Recomputes the staff of every player in `groups`, in concurrent transactions over disjoint
 * players. Each reads its sources again, so `groups` can be stale.
 */
export async function refreshStaffAccess(groups: readonly Group[]): Promise<void> {
  const remainingIds = mergeIds(...groups.map(({ playerIds }) => playerIds));
  async function runWorker(): Promise<void> {
    while (remainingIds.length > 0) {
      const playerIds = remainingIds.splice(0, PLAYERS_PER_TRANSACTION);
      await getDatabase().runTransaction(async transaction => {
        const academy = await readRecord(academiesCollection, groups[0].academyId, transaction);
        if (academy) {
          await writeStaffAccess(academy, playerIds, [], transaction);
        }
      });
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_TRANSACTION_COUNT }, runWorker));
}

/** Adds or renames the parent of `link` among the player's viewers, or removes that parent. */
export function writeParentAccess(
  player: WithId<PlayerAccess>,
  { parentId, parentName }: Pick<ParentLink, 'parentId' | 'parentName'>,
  operation: 'grant' | 'revoke',
  transaction: Transaction,
): void {
  const viewers = player.viewers.filter(({ id }) => id !== parentId);
  if (operation === 'grant') {
    viewers.unshift({ id: parentId, displayName: parentName, role: 'parent' });
  }
  transaction.update(
    getDocumentRef(accessCollection, player.id),
    buildAccessLists(player.id, viewers),
  );
}
