import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import * as nativeFs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import { createNativeVideoServices } from '..';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  ...require('../../../../dev/testing/fakeNativeFs'),
  downloadFile: jest.fn(require('../../../../dev/testing/fakeNativeFs').downloadFile),
  uploadFiles: jest.fn(),
}));
jest.mock('react-native-create-thumbnail', () => ({ createThumbnail: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const { videoPicker, thumbnails, fileSharer, files } = createNativeVideoServices();
const file = { uri: 'file:///app/My%20clip.mov', byteCount: 100, contentType: 'video/quicktime' };

function startUpload(platform, onProgress) {
  Platform.OS = platform;
  return createNativeVideoServices()
    .createMediaStore({ signUpload: async () => 'https://media.test/signed' })
    .put('clips/a', file, onProgress);
}

const readModuleSource = path => readFileSync(require.resolve(path), 'utf8');

afterAll(nativeFs.removeContainer);

test('the camera stops at the limit, and the library returns the stored file', async () => {
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///a.mp4', type: 'video/mp4' }] });
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///IMG_1.MOV' }] });
  expect(await videoPicker.pickClip('camera')).toEqual({
    uri: 'file:///a.mp4',
    contentType: 'video/mp4',
  });
  expect((await videoPicker.pickClip('library')).contentType).toBe('video/quicktime');
  expect(launchCamera).toHaveBeenCalledWith({ mediaType: 'video', durationLimit: 60 });
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'video',
    assetRepresentationMode: 'current',
  });
  launchCamera.mockResolvedValue({ didCancel: true });
  expect(await videoPicker.pickClip('camera')).toBeNull();
});

test.each([
  [{ errorCode: 'camera_unavailable' }, 'noCamera'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others' }, 'unreadable'],
  [{ assets: [] }, 'unreadable'],
  [{ assets: [null] }, 'unreadable'],
])('the picker response %j fails with reason %s', async (response, reason) => {
  launchCamera.mockResolvedValue(response);
  await expect(videoPicker.pickClip('camera')).rejects.toMatchObject({ details: { reason } });
});

test.each([
  ['android', file.uri, 'file:///cache/thumb'],
  ['ios', '/app/My clip.mov', '/cache/thumb'],
])('the thumbnail module on %s receives %s', async (platform, expectedUrl, path) => {
  Platform.OS = platform;
  createThumbnail.mockResolvedValue({ path });
  expect(await thumbnails.renderThumbnail(file.uri, 500)).toBe('file:///cache/thumb');
  expect(createThumbnail.mock.lastCall[0]).toMatchObject({ url: expectedUrl, timeStamp: 500 });
});

test('the iOS thumbnail module is patched to scale the frame of a local file', () => {
  expect(readModuleSource('react-native-create-thumbnail/ios/CreateThumbnail.m')).toContain(
    'imageGenerator.maximumSize = maximumSize;',
  );
});

test('the picker is patched to copy a clip once on Android and to report a denied camera on iOS', () => {
  const androidSource = readModuleSource(
    'react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java',
  );
  expect(androidSource.match(/getAppSpecificStorageUri\(uri/g)).toHaveLength(1);
  expect(readModuleSource('react-native-image-picker/ios/ImagePickerManager.mm')).toContain(
    'cameraStatus == AVAuthorizationStatusDenied',
  );
});

test('a clip is shared from the cache directory, twice, and a dismissal is no error', async () => {
  const filePath = `${nativeFs.DocumentDirectoryPath}/clip.mov`;
  mkdirSync(nativeFs.DocumentDirectoryPath, { recursive: true });
  writeFileSync(filePath, 'clip');
  Share.open.mockImplementation(async ({ failOnCancel = true }) =>
    failOnCancel ? Promise.reject(new Error('User did not share')) : { dismissedAction: true },
  );
  const sharedFile = { ...file, uri: pathToFileURL(filePath).href };
  await fileSharer.shareFile(sharedFile, 'serve.mov');
  await fileSharer.shareFile(sharedFile, 'serve.mov');
  const sharedPath = fileURLToPath(Share.open.mock.lastCall[0].url);
  expect(sharedPath).toBe(`${nativeFs.CachesDirectoryPath}/shared-clip/serve.mov`);
  expect(readFileSync(sharedPath, 'utf8')).toBe('clip');
  await fileSharer.removeSharedCopy();
  expect([sharedPath, filePath].map(existsSync)).toEqual([false, true]);
});

test("a refused download leaves no file, although the module saves the error's body", async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('AccessDenied', { status: 403 }));
  await expect(files.downloadFile('https://media.test/a', 'user/a.mp4')).rejects.toThrow('403');
  expect(readdirSync(`${nativeFs.DocumentDirectoryPath}/clips/user`)).toEqual([]);
});

test('a download that iOS reports as resumable fails instead of staying pending', async () => {
  nativeFs.downloadFile.mockImplementationOnce(({ resumable }) => ({
    jobId: 7,
    promise: new Promise(() => resumable?.({ jobId: 7 })),
  }));
  await expect(files.downloadFile('https://media.test/a', 'user/a.mp4')).rejects.toMatchObject({
    kind: 'unreachable',
  });
});

test("iOS ignores another job's progress, and fails an upload that resolves without a status", async () => {
  nativeFs.uploadFiles.mockImplementation(({ progress }) => ({
    jobId: 7,
    promise: Promise.resolve().then(() => {
      progress({ jobId: 6, totalBytesSent: 90, totalBytesExpectedToSend: 100 });
      progress({ jobId: 7, totalBytesSent: 10, totalBytesExpectedToSend: 100 });
      return { jobId: 7 };
    }),
  }));
  const onProgress = jest.fn();
  await expect(startUpload('ios', onProgress)).rejects.toMatchObject({ kind: 'unreachable' });
  expect(onProgress.mock.calls).toEqual([[0.1]]);
  expect(nativeFs.uploadFiles.mock.lastCall[0]).toMatchObject({
    method: 'PUT',
    binaryStreamOnly: true,
    files: [{ filepath: '/app/My clip.mov', filetype: 'video/quicktime' }],
  });
});

test('Android passes a URI as the body, so that no byte of the clip enters JavaScript', async () => {
  const request = {
    upload: {},
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(() => request.onerror()),
  };
  globalThis.XMLHttpRequest = jest.fn(() => request);
  await expect(startUpload('android', jest.fn())).rejects.toMatchObject({ kind: 'unreachable' });
  expect(request.send).toHaveBeenCalledWith({ uri: file.uri });
});
