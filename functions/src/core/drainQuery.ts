import type { DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';
import { getDatabase } from './firebase';

const BATCH_SIZE = 400;

/** Repeats until `query` is empty, so `addWrites` must take each document out of the result. */
export async function drainQuery(
  query: Query,
  addWrites: (batch: WriteBatch, reference: DocumentReference) => unknown,
): Promise<void> {
  const pageQuery = query.select().limit(BATCH_SIZE);
  for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
    const batch = getDatabase().batch();
    page.docs.forEach(({ ref }) => addWrites(batch, ref));
    await batch.commit();
  }
}
