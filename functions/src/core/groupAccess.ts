import type { Transaction } from 'firebase-admin/firestore';
import { type Group, groupsCollection } from '../../../src/domain/academy/groups';
import { createRefusal } from './errors';
import { readRecord } from './firebase';

export async function requireGroupStaff(
  groupId: string,
  userId: string,
  transaction?: Transaction,
): Promise<Group> {
  const group = await readRecord(groupsCollection, groupId, transaction);
  if (!group?.staffIds.includes(userId)) {
    throw createRefusal('noGroupAccess', "You don't coach this group.");
  }
  return group;
}
