import type { Transaction } from 'firebase-admin/firestore';
import type { Academy } from '../../../src/domain/academy/membership';
import { type User, usersCollection } from '../../../src/domain/account/user';
import { createRefusal } from '../core/errors';
import { readRecord } from '../core/firebase';
import { readMembership } from './records';

// A handler's `user` is read before its transaction. These checks read inside the transaction, so
// that a concurrent removal, handover or account deletion either precedes the change or follows it.

export async function requireActiveUser(userId: string, transaction: Transaction): Promise<User> {
  const user = await readRecord(usersCollection, userId, transaction);
  if (!user || user.isDeleting) {
    throw createRefusal('accountDeleted', 'That account has been deleted.');
  }
  return user;
}

export async function requireAcademyStaff(
  userId: string,
  transaction: Transaction,
): Promise<Academy> {
  const membership = await readMembership(userId, transaction);
  if (membership?.category !== 'staff') {
    throw createRefusal('notAcademyStaff', "You aren't on an academy's staff.");
  }
  return membership.academy;
}

export function assertIsDirector(academy: Academy, userId: string): void {
  if (academy.directorId !== userId) {
    throw createRefusal('notDirector', "Only the academy's director can do this.");
  }
}

export async function requireDirector(userId: string, transaction: Transaction): Promise<Academy> {
  const academy = await requireAcademyStaff(userId, transaction);
  assertIsDirector(academy, userId);
  return academy;
}
