import type { Transaction } from 'firebase-admin/firestore';
import { type ParentLink, parentLinksCollection } from '../../../src/domain/academy/parentLinks';
import { isStaffRole, type User } from '../../../src/domain/account/user';
import { readRecords } from '../core/firebase';

export async function readUserLinks(
  { id, role }: Pick<User, 'id' | 'role'>,
  transaction?: Transaction,
): Promise<ParentLink[]> {
  if (isStaffRole(role)) {
    return [];
  }
  return readRecords(
    parentLinksCollection,
    links =>
      role === 'parent' ? links.where('parentId', '==', id) : links.where('playerId', '==', id),
    transaction,
  );
}
