import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { removeContainer } from '../../../../dev/testing/fakeNativeFs';
import { MS_PER_DAY } from '../../../domain/common/dates';
import { buildNewVideo } from '../../../domain/video/videos';
import { uploadsSlice } from '../../../store/uploadsSlice';
import {
  closeClipLibrary,
  removeDeletedCopies,
  removeExpiredFiles,
  retainPlayerClips,
} from '../cleanup';
import { listClips } from '../clipLibrary';
import { resolveThumbnailUri, storeLocalCopy } from '../downloads';
import { sendDrafts } from '../drafts';
import { findLocalFile, replaceClipUri } from '../playback';
import {
  addDraft,
  createTemporaryFile,
  listFileNames,
  listStages,
  openTestLibrary,
} from './testLibrary';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../../dev/testing/fakeNativeFs'));

let library;

const listClipFileNames = ({ fileId }) => [`${fileId}.jpg`, `${fileId}.mp4`];
const expectUserMessage = (operation, text) =>
  expect(operation).rejects.toMatchObject({
    details: { userMessage: expect.stringContaining(text) },
  });

async function createRemoteVideo(playerId) {
  const video = buildNewVideo(
    { id: `${playerId}_remote`, playerId, contentType: 'video/mp4', byteCount: 100 },
    playerId,
  );
  for (const key of [video.objectKey, video.thumbKey]) {
    await library.mediaStore.put(key, { uri: createTemporaryFile() }, jest.fn());
  }
  await resolveThumbnailUri(library, video.id, true);
  return video;
}

beforeEach(async () => {
  library = await openTestLibrary();
});
afterEach(() => jest.restoreAllMocks());
afterAll(removeContainer);

test('a draft leaves the temporary directory, loses its location and survives a restart', async () => {
  const uri = createTemporaryFile('location-xyz.mov');
  const originalBytes = readFileSync(fileURLToPath(uri));
  const draft = await addDraft(library, undefined, { uri });
  const restartedLibrary = await openTestLibrary(library);
  const bytes = readFileSync(fileURLToPath((await findLocalFile(restartedLibrary, draft.id)).uri));

  expect(existsSync(fileURLToPath(uri))).toBe(false);
  expect([originalBytes, bytes].map(content => content.includes('+51.4340'))).toEqual([
    true,
    false,
  ]);
  expect([bytes.length, draft.byteCount]).toEqual([originalBytes.length, originalBytes.length]);
});

test.each([
  ['75-seconds.mp4', 'This one is 75'],
  ['audio-only.mp4', "isn't a video"],
])('%s is refused before the thumbnail module opens it', async (clipName, expectedText) => {
  await expectUserMessage(addDraft(library, clipName), expectedText);
  expect(library.thumbnails.renderThumbnail).not.toHaveBeenCalled();
  expect(listFileNames(library)).toEqual([]);
});

test('a clip that the device cannot decode is refused, unless it was just recorded', async () => {
  library.thumbnails.renderThumbnail.mockRejectedValue(new Error('Cannot Decode'));
  await expectUserMessage(addDraft(library, 'hevc.mp4'), "can't play this clip's format");
  const { fileId } = await addDraft(library, 'hevc.mp4', { origin: 'camera' });
  expect(listFileNames(library)).toEqual([`${fileId}.mp4`]);
});

test('an over-limit recording is kept and refused at upload, and the other drafts are queued', async () => {
  const recording = await addDraft(library, '75-seconds.mp4', { origin: 'camera' });
  await addDraft(library);
  await expectUserMessage(sendDrafts(library), 'up to 60 seconds. This one is 75');
  expect(listStages(library)).toEqual(['draft', 'queued']);
  expect(library.enqueueWrite).toHaveBeenCalledTimes(1);
  expect(await findLocalFile(library, recording.id)).not.toBeNull();
});

test('a full disk gives a message, and a draft stays a draft until its record is saved', async () => {
  jest.spyOn(library.files, 'moveFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await expectUserMessage(addDraft(library), 'Free some storage space');
  await addDraft(library);
  library.enqueueWrite.mockRejectedValue(new Error('ENOSPC'));
  await expect(sendDrafts(library)).rejects.toThrow();
  expect(listStages(library)).toEqual(['draft']);
});

test("a relabelled draft is sent under the new player's id, with no key that names the coach", async () => {
  const { fileId } = await addDraft(library);
  library.store.dispatch(uploadsSlice.actions.labelClip({ fileId, playerId: 'leo' }));
  await sendDrafts(library);
  expect(library.enqueueWrite.mock.calls[0][0].writes).toMatchObject([
    { id: `leo_${fileId}`, fields: { playerId: 'leo', objectKey: `clips/leo_${fileId}` } },
  ]);
});

test("losing a player removes that player's drafts, copies and thumbnails only", async () => {
  await addDraft(library);
  await storeLocalCopy(library, await createRemoteVideo('maya'));
  await createRemoteVideo('theo');
  const retainedDraft = await addDraft(library, undefined, { playerId: 'leo' });
  await retainPlayerClips(library, new Set(['leo']));
  expect(listClips(library)).toEqual([retainedDraft]);
  expect(listFileNames(library)).toEqual(listClipFileNames(retainedDraft));
  expect(library.fileSharer.removeSharedCopy).toHaveBeenCalled();
});

test('signing out keeps only unsent clips, and deleting the account keeps nothing', async () => {
  const draft = await addDraft(library);
  await storeLocalCopy(library, await createRemoteVideo('maya'));
  const otherVideo = await createRemoteVideo('leo');
  await closeClipLibrary(library, 'signedOut');
  await expect(storeLocalCopy(library, otherVideo)).rejects.toThrow('The session ended');
  expect(listFileNames(library)).toEqual(listClipFileNames(draft));

  await closeClipLibrary(library, 'deleted');
  expect([listClips(library), listFileNames(library)]).toEqual([[], []]);
});

test('a copy is removed when the server reports its video deleted, and not when it is unreachable', async () => {
  await addDraft(library);
  await storeLocalCopy(library, await createRemoteVideo('maya'));
  library.signer.signDownload.mockRejectedValueOnce(new Error('offline')).mockResolvedValue(null);
  await expect(removeDeletedCopies(library)).rejects.toThrow('offline');
  expect(listStages(library)).toEqual(['draft', 'stored']);
  await removeDeletedCopies(library);
  expect(listStages(library)).toEqual(['draft']);
});

test('cached thumbnails expire, and an old draft does not', async () => {
  const draft = await addDraft(library);
  await createRemoteVideo('maya');
  await removeExpiredFiles(library);
  expect(listFileNames(library)).toContain('maya_remote.jpg');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 15 * MS_PER_DAY);
  await removeExpiredFiles(library);
  expect(listFileNames(library)).toEqual(listClipFileNames(draft));
});

test.each([
  ['an expired URL is replaced', [403, 206], 'https://media.test/new'],
  ['a readable URL is kept, because the error has another cause', [206], null],
  ['a missing object gets no replacement', [404, 404], null],
])('%s', async (_, statuses, expectedUri) => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () => new Response('x', { status: statuses.shift() }));
  library.mediaStore.getUrl = async () => 'https://media.test/new';
  const video = { id: 'maya_a', byteCount: 100 };
  expect(await replaceClipUri(library, video, 'https://media.test/old')).toBe(expectedUri);
});
