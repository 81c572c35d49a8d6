import { copyFileSync, existsSync, mkdirSync, readdirSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { getTestClipPath } from '../../../../dev/clips/clipPaths';
import { createFakeMediaStore } from '../../../../dev/media/fakeMediaStore';
import { CachesDirectoryPath, DocumentDirectoryPath } from '../../../../dev/testing/fakeNativeFs';
import { generateId } from '../../../db/ids';
import { fileStore } from '../../../native/video/fileStore';
import { openAccountStore } from '../../../store/accountStore';
import { listClips } from '../clipLibrary';
import { importDraft } from '../drafts';

export function createTemporaryFile(clipName = '30fps.mp4') {
  const filePath = `${CachesDirectoryPath}/${generateId()} #1.mp4`;
  mkdirSync(CachesDirectoryPath, { recursive: true });
  copyFileSync(getTestClipPath(clipName), filePath);
  return pathToFileURL(filePath).href;
}

/** Opens a library on the native file store. Pass an earlier one to simulate a restart. */
export async function openTestLibrary({ userId = generateId(), entries = new Map() } = {}) {
  const storage = {
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => entries.set(key, value),
  };
  return {
    userId,
    entries,
    store: await openAccountStore(storage, userId),
    enqueueWrite: jest.fn(async () => {}),
    files: fileStore,
    thumbnails: { renderThumbnail: jest.fn(async () => createTemporaryFile()) },
    fileSharer: { shareFile: jest.fn(), removeSharedCopy: jest.fn() },
    signer: { signDownload: jest.fn() },
    mediaStore: createFakeMediaStore(),
    isClosed: false,
  };
}

export async function addDraft(library, clipName, fields = {}) {
  await importDraft(library, {
    uri: createTemporaryFile(clipName),
    contentType: 'video/mp4',
    origin: 'library',
    playerId: 'maya',
    strokeType: 'serve',
    ...fields,
  });
  return listClips(library).at(-1);
}

export const listStages = library => listClips(library).map(({ stage }) => stage);

export function listFileNames({ userId }) {
  const directory = `${DocumentDirectoryPath}/clips/${userId}`;
  return existsSync(directory) ? readdirSync(directory).sort() : [];
}
