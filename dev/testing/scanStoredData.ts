import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { getDatabase } from '../../functions/src/core/firebase';
import { getStackDirectory } from '../stack/environment';

export const MEDIA_DIRECTORY = path.join(getStackDirectory(), 'media');

interface StoredDataScan {
  /** Lists each document and media file that has `text` in its path, a field name or a value. */
  findPaths(text: string): string[];
}

export async function scanStoredData(): Promise<StoredDataScan> {
  const collections = await getDatabase().listCollections();
  const snapshots = await Promise.all(collections.map(collection => collection.get()));
  const filePaths = existsSync(MEDIA_DIRECTORY)
    ? readdirSync(MEDIA_DIRECTORY, { recursive: true, encoding: 'utf8' })
    : [];
  const entries = [
    ...snapshots
      .flatMap(({ docs }) => docs)
      .map(snapshot => [snapshot.ref.path, JSON.stringify([snapshot.id, snapshot.data()])]),
    ...filePaths.map(filePath => [filePath, filePath]),
  ];
  return {
    findPaths: text =>
      entries.filter(([, content]) => content.includes(text)).map(([storedPath]) => storedPath),
  };
}
