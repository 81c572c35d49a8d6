import { type App, getApps, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import {
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  getFirestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { type Collection, parseRecord, type WithId } from '../../../src/domain/common/records';

function getAdminApp(): App {
  return getApps()[0] ?? initializeApp();
}

export function getDatabase(): Firestore {
  return getFirestore(getAdminApp());
}

export function getAdminAuth(): Auth {
  return getAuth(getAdminApp());
}

export function getCollectionRef(collection: { name: string }): CollectionReference {
  return getDatabase().collection(collection.name);
}

export function getDocumentRef(collection: { name: string }, id: string): DocumentReference {
  return getCollectionRef(collection).doc(id);
}

export function parseSnapshot<Fields>(
  collection: Collection<Fields>,
  snapshot: DocumentSnapshot,
): WithId<Fields> | null {
  return snapshot.exists ? parseRecord(collection, snapshot.id, snapshot.data()) : null;
}

export async function readRecord<Fields>(
  collection: Collection<Fields>,
  id: string,
  transaction?: Transaction,
): Promise<WithId<Fields> | null> {
  const reference = getDocumentRef(collection, id);
  return parseSnapshot(
    collection,
    await (transaction ? transaction.get(reference) : reference.get()),
  );
}

export async function readRecords<Fields>(
  collection: Collection<Fields>,
  buildQuery: (reference: CollectionReference) => Query,
  transaction?: Transaction,
): Promise<WithId<Fields>[]> {
  const query = buildQuery(getCollectionRef(collection));
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs
    .map(snapshot => parseSnapshot(collection, snapshot))
    .filter(record => record !== null);
}
