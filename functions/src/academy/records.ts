import { randomInt } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { generateCode } from '../../../src/domain/academy/codes';
import {
  academiesCollection,
  type Academy,
  type MemberCategory,
  membersCollection,
} from '../../../src/domain/academy/membership';
import { type ParentLink, parentLinksCollection } from '../../../src/domain/academy/parentLinks';
import { isStaffRole, type User } from '../../../src/domain/account/user';
import type { Collection, WithId } from '../../../src/domain/common/records';
import {
  getCollectionRef,
  getDocumentRef,
  parseSnapshot,
  readRecord,
  readRecords,
} from '../core/firebase';

/** Reads `ids` in one request and omits the missing documents. */
export async function readRecordsById<Fields>(
  collection: Collection<Fields>,
  ids: readonly string[],
  transaction: Transaction,
  fieldMask?: string[],
): Promise<WithId<Fields>[]> {
  if (ids.length === 0) {
    return [];
  }
  const references = ids.map(id => getDocumentRef(collection, id));
  const snapshots = await transaction.getAll(...references, ...(fieldMask ? [{ fieldMask }] : []));
  return snapshots.flatMap(snapshot => parseSnapshot(collection, snapshot) ?? []);
}

/** Returns a random code that no document of `collection` has as its id. */
export async function generateUnusedCode(
  collection: { name: string },
  length: number,
  transaction: Transaction,
): Promise<string> {
  const code = generateCode(length, randomInt);
  const { exists } = await transaction.get(getDocumentRef(collection, code));
  return exists ? generateUnusedCode(collection, length, transaction) : code;
}

export function readAcademyRecords<Fields extends { academyId: string }>(
  collection: Collection<Fields>,
  academyId: string,
  transaction: Transaction,
): Promise<WithId<Fields>[]> {
  return readRecords(
    collection,
    records => records.where('academyId', '==', academyId),
    transaction,
  );
}

/** Counts outside any transaction, so that a limit check locks nothing that the academy shares. */
export async function countAcademyRecords(
  collection: { name: string },
  academyId: string,
): Promise<number> {
  const query = getCollectionRef(collection).where('academyId', '==', academyId);
  return (await query.count().get()).data().count;
}

export async function readMembership(
  userId: string,
  transaction?: Transaction,
): Promise<{ academy: Academy; category: MemberCategory } | null> {
  const member = await readRecord(membersCollection, userId, transaction);
  const academy = member && (await readRecord(academiesCollection, member.academyId, transaction));
  return member && academy && { academy, category: member.category };
}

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
