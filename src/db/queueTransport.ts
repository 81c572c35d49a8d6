import type { User } from 'firebase/auth';
import { doc, runTransaction } from 'firebase/firestore';
import { applyTimeout } from '../domain/common/async';
import { AppError } from '../domain/common/errors';
import { getWritePath, isWriteApplicable, type QueueItem } from '../domain/offline/writes';
import type { Backend } from './backend';
import { sendCall } from './callables';
import { toAppError } from './errors';

const COMMIT_TIMEOUT_MS = 20_000;

function requireSignedInUser({ auth }: Backend, userId: string): User {
  if (auth.currentUser?.uid !== userId) {
    throw new AppError('unauthenticated', `The signed-in user is not the queue owner ${userId}`);
  }
  return auth.currentUser;
}

/** Uses a transaction because `setDoc` stays pending offline and can be sent out of order. */
function commitWrites(
  backend: Backend,
  userId: string,
  { writes, updatedAt }: QueueItem,
): Promise<void> {
  return runTransaction(
    backend.firestore,
    async transaction => {
      const snapshots = await Promise.all(
        writes.map(write => transaction.get(doc(backend.firestore, getWritePath(write)))),
      );
      requireSignedInUser(backend, userId);
      writes.forEach((write, index) => {
        const snapshot = snapshots[index];
        if (!isWriteApplicable(write, updatedAt, snapshot.data())) {
          return;
        }
        if (write.kind === 'delete') {
          transaction.delete(snapshot.ref);
        } else if (write.kind === 'set') {
          transaction.set(snapshot.ref, { ...write.fields, updatedAt });
        } else {
          transaction.update(snapshot.ref, { ...write.fields, updatedAt });
        }
      });
    },
    { maxAttempts: 1 },
  );
}

async function commitWithTokenRefresh(
  backend: Backend,
  userId: string,
  item: QueueItem,
): Promise<void> {
  try {
    await commitWrites(backend, userId, item);
  } catch (error) {
    if (!['refused', 'unauthenticated'].includes(toAppError(error).kind)) {
      throw error;
    }
    // A refusal drops the item, so it counts only when a fresh token is refused too.
    await requireSignedInUser(backend, userId).getIdToken(true);
    await commitWrites(backend, userId, item);
  }
}

/** Sends `item` as `userId`. Resolves when it is applied or superseded; rejects with an `AppError`. */
export async function sendQueueItem(
  backend: Backend,
  userId: string,
  item: QueueItem,
): Promise<void> {
  await backend.auth.authStateReady();
  requireSignedInUser(backend, userId);
  try {
    await (item.call
      ? sendCall(backend, { ...item.call, expectedUserId: userId })
      : applyTimeout(commitWithTokenRefresh(backend, userId, item), COMMIT_TIMEOUT_MS));
  } catch (error) {
    requireSignedInUser(backend, userId);
    throw toAppError(error);
  }
}
