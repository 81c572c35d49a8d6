import { onlineManager } from '@tanstack/react-query';
import { removeContainer } from '../../../../dev/testing/fakeNativeFs';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { AppError } from '../../../domain/common/errors';
import { writeQueueSlice } from '../../../store/writeQueueSlice';
import { deleteVideo } from '../cleanup';
import { listClips } from '../clipLibrary';
import { sendDrafts } from '../drafts';
import { cancelUpload, retryUpload, STALL_TIMEOUT_MS, startUploadEngine } from '../uploadEngine';
import { addDraft, listFileNames, listStages, openTestLibrary } from './testLibrary';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../../dev/testing/fakeNativeFs'));

let library;
let stopEngine;

const waitForStages = (...stages) => waitUntil(() => expect(listStages(library)).toEqual(stages));
const waitForPercent = percent =>
  waitUntil(() => expect(library.store.getState().uploadProgress.percent).toBe(percent));
const listStatuses = () =>
  library.enqueueWrite.mock.calls.map(([{ writes }]) => writes[0].fields.status);

async function startUpload(fault = 'none') {
  library.mediaStore.setFault(fault);
  const clip = await addDraft(library);
  await sendDrafts(library);
  return clip;
}

beforeEach(async () => {
  onlineManager.setOnline(true);
  library = await openTestLibrary();
  stopEngine = startUploadEngine(library);
});
afterEach(() => {
  stopEngine();
  jest.useRealTimers();
});
afterAll(removeContainer);

test('clips wait for the review and the network, then upload in order', async () => {
  const put = jest.spyOn(library.mediaStore, 'put');
  const clips = [await addDraft(library), await addDraft(library)];
  onlineManager.setOnline(false);
  await sendDrafts(library);
  expect(listStages(library)).toEqual(['queued', 'queued']);
  expect(put).not.toHaveBeenCalled();

  onlineManager.setOnline(true);
  await waitForStages('stored', 'stored');
  expect(put.mock.calls.map(([key]) => key)).toEqual(
    clips.flatMap(({ id }) => [`clips/${id}`, `thumbnails/${id}`]),
  );
  expect(listStatuses()).toEqual(['uploading', 'uploading', 'ready', 'ready']);
});

test('an upload starts only after its record has left the write queue', async () => {
  const { addItem, removeItem } = writeQueueSlice.actions;
  library.enqueueWrite.mockImplementationOnce(request =>
    library.store.dispatch(addItem({ ...request, id: 'creation' })),
  );
  await startUpload();
  expect(listStages(library)).toEqual(['queued']);
  library.store.dispatch(removeItem('creation'));
  await waitForStages('stored');
});

test('an upload that a restart interrupts is failed, and its retry succeeds', async () => {
  const clip = await startUpload('stall');
  await waitForPercent(40);
  await library.store.closeStore();
  stopEngine();

  library = await openTestLibrary(library);
  stopEngine = startUploadEngine(library);
  expect(listStages(library)).toEqual(['failed']);
  retryUpload(library, clip);
  retryUpload(library, clip);
  await waitForStages('stored');
  expect(listStatuses()).toEqual(['failed', 'uploading', 'ready']);
});

test('a returning network retries a failed upload and leaves a cancelled one', async () => {
  cancelUpload(library, await startUpload('stall'));
  await startUpload('fail');
  await waitForStages('cancelled', 'failed');
  library.mediaStore.setFault('none');
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await waitForStages('cancelled', 'stored');
});

test('a retry directly after a cancellation is not failed by the aborted attempt', async () => {
  const clip = await startUpload('stall');
  await waitForPercent(40);
  library.mediaStore.setFault('none');
  cancelUpload(library, clip);
  retryUpload(library, clip);
  await waitForStages('stored');
  expect(listStatuses()).toEqual(['uploading', 'failed', 'uploading', 'ready']);
});

test('a slow upload continues, and one without progress fails at the stall timeout', async () => {
  onlineManager.setOnline(false);
  await startUpload();
  jest.useFakeTimers();
  const { onProgress, signal } = await new Promise(resolve => {
    library.mediaStore.put = (...args) =>
      new Promise(() => resolve({ onProgress: args[2], signal: args[3] }));
    onlineManager.setOnline(true);
  });
  for (const fraction of [0.001, 0.002, 0.003]) {
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    onProgress(fraction);
  }
  expect(listStages(library)).toEqual(['uploading']);
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  expect(signal.aborted).toBe(true);
  expect(listClips(library)).toMatchObject([
    { stage: 'failed', failureMessage: expect.stringContaining('stopped moving') },
  ]);
});

test('a video that is deleted elsewhere during its upload leaves no object and no file', async () => {
  const { put } = library.mediaStore;
  library.mediaStore.put = (key, ...args) =>
    key.startsWith('clips/')
      ? put(key, ...args)
      : Promise.reject(new AppError('refused', '', { reason: 'videoDeleted' }));
  const { id } = await startUpload();
  await waitForStages();
  await waitUntil(() => expect(library.mediaStore.getUrl(`clips/${id}`)).rejects.toThrow());
  expect(listFileNames(library)).toEqual([]);
});

test('deleting a video aborts its upload and lets the next one start', async () => {
  const clip = await startUpload('stall');
  await waitForPercent(40);
  await startUpload();
  await deleteVideo(library, clip);
  await waitForStages('stored');
});
