import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  type Firestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  type Query,
  where,
} from 'firebase/firestore';
import type { AppError } from '../domain/common/errors';
import { parseRecord, type WithId } from '../domain/common/records';
import type { QuerySpec } from '../domain/offline/query';
import type { Backend } from './backend';
import { toAppError } from './errors';

export interface QueryObserver<Fields> {
  /** Receives only results that the server confirmed. */
  onRecords(records: WithId<Fields>[]): void;
  /** The SDK answered from its memory cache, where an empty result means "unknown". */
  onDisconnect(): void;
  /** Ends the listener. */
  onError(error: AppError): void;
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function buildFirestoreQuery(firestore: Firestore, spec: QuerySpec<unknown>): Query {
  return query(
    collection(firestore, spec.collection.name),
    ...(spec.filters ?? []).map(filter => where(...filter)),
    ...(spec.orderBy ? [orderBy(...spec.orderBy)] : []),
    ...(spec.limit ? [limit(spec.limit)] : []),
  );
}

export function listenToQuery<Fields>(
  { firestore }: Backend,
  spec: QuerySpec<Fields>,
  observer: QueryObserver<Fields>,
): () => void {
  const recordsById = new Map<string, WithId<Fields>>();
  const storeRecord = (id: string, fields: object | undefined): void => {
    const record = fields && parseRecord(spec.collection, id, fields);
    if (record) {
      recordsById.set(id, record);
    } else {
      recordsById.delete(id);
    }
  };
  const notifyObserver = (isFromCache: boolean): void =>
    isFromCache ? observer.onDisconnect() : observer.onRecords([...recordsById.values()]);
  const handleError = (error: Error): void => observer.onError(toAppError(error));

  if (spec.documentId) {
    return onSnapshot(
      doc(firestore, spec.collection.name, spec.documentId),
      LISTEN_OPTIONS,
      snapshot => {
        storeRecord(snapshot.id, snapshot.data());
        notifyObserver(snapshot.metadata.fromCache);
      },
      handleError,
    );
  }
  return onSnapshot(
    buildFirestoreQuery(firestore, spec),
    LISTEN_OPTIONS,
    snapshot => {
      for (const change of snapshot.docChanges()) {
        storeRecord(change.doc.id, change.type === 'removed' ? undefined : change.doc.data());
      }
      notifyObserver(snapshot.metadata.fromCache);
    },
    handleError,
  );
}

/** Skips the SDK's reconnection backoff, which otherwise delays listeners by up to a minute. */
export async function reconnectListeners({ firestore }: Backend): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
