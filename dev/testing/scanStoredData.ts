import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { getDatabase } from '../../functions/src/core/firebase';
import { getStackDirectory } from '../stack/environment';

export const MEDIA_DIRECTORY = path.join(getStackDirectory(), 'media');

/** Lists each document and media file that has `text` in its path, a field name or a value. */
export async function findStoredPaths(text: string): Promise<string[]> {
  const collections = await getDatabase().listCollections();
  const snapshots = await Promise.all(collections.map(collection => collection.get()));
  const documentPaths = snapshots
    .flatMap(({ docs }) => docs)
    .filter(snapshot => JSON.stringify([snapshot.id, snapshot.data()]).includes(text))
    .map(({ ref }) => ref.path);
  const filePaths = existsSync(MEDIA_DIRECTORY)
    ? readdirSync(MEDIA_DIRECTORY, { recursive: true, encoding: 'utf8' })
    : [];
  return [...documentPaths, ...filePaths.filter(filePath => filePath.includes(text))];
}
