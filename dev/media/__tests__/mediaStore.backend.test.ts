import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { signObjectUrl } from '../../../functions/src/video/objectStore';
import { fileStore } from '../../../src/native/video/fileStore';
import { uploadFromAndroid, uploadFromIos } from '../../../src/native/video/fileUploaders';
import { createHttpMediaStore } from '../../../src/services/httpMediaStore';
import { createByteSource } from '../../../src/sync/video/playback';
import { getStackPorts } from '../../stack/environment';
import { CachesDirectoryPath, removeContainer } from '../../testing/fakeNativeFs';
import { FakeAndroidXmlHttpRequest } from '../../testing/fakeNativeHttp';
import { getDevBucket } from '../devBucket';
import { createFakeMediaStore } from '../fakeMediaStore';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../testing/fakeNativeFs'));
globalThis.XMLHttpRequest = FakeAndroidXmlHttpRequest;

/** `testWithSeaweedFs.ts` sets the variable. Without it, the stack's media server is tested. */
const bucket = getDevBucket(Number(process.env.OBJECT_SERVER_PORT ?? getStackPorts().media));
const signer = {
  signUpload: upload => signObjectUrl(bucket, { method: 'PUT', ...upload }),
  signDownload: key => signObjectUrl(bucket, { method: 'GET', key }),
  signDeletion: key => signObjectUrl(bucket, { method: 'DELETE', key }),
};
const UPLOADERS = [
  ['iOS', uploadFromIos],
  ['Android', uploadFromAndroid],
];

const generateKey = () => `clips/player_${randomBytes(8).toString('hex')}`;

function createClipFile(byteCount = 300_000) {
  const bytes = randomBytes(byteCount);
  const filePath = `${CachesDirectoryPath}/${randomBytes(8).toString('hex')}.mp4`;
  mkdirSync(CachesDirectoryPath, { recursive: true });
  writeFileSync(filePath, bytes);
  return { uri: pathToFileURL(filePath).href, byteCount, contentType: 'video/mp4', bytes };
}

/** Downloads the object as the app does. Returns null if it cannot be read. */
async function readObject(store, key) {
  try {
    const { uri } = await fileStore.downloadFile(await store.getUrl(key), 'user/download.mp4');
    return readFileSync(fileURLToPath(uri));
  } catch (error) {
    expect(error.kind === 'refused' || error.details.reason === 'status404').toBe(true);
    return null;
  }
}

afterAll(removeContainer);

describe.each([
  ['the fake', createFakeMediaStore()],
  ...UPLOADERS.map(([name, uploader]) => [
    `HTTP on ${name}`,
    createHttpMediaStore(signer, uploader),
  ]),
])('MediaStore contract: %s', (_, store) => {
  test('stores the bytes, reports rising progress up to 1 and keeps the source file', async () => {
    const [key, file, fractions] = [generateKey(), createClipFile(), []];
    await store.put(key, file, fraction => fractions.push(fraction));
    expect(file.bytes.equals(await readObject(store, key))).toBe(true);
    expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
    expect([fractions[0] < 1, fractions.at(-1)]).toEqual([true, 1]);
    expect(existsSync(fileURLToPath(file.uri))).toBe(true);
  });

  test('replaces an object and serves byte ranges of it', async () => {
    const [key, file] = [generateKey(), createClipFile(1000)];
    await store.put(key, createClipFile(), jest.fn());
    await store.put(key, file, jest.fn());
    const source = createByteSource(
      { files: fileStore },
      { ...file, uri: await store.getUrl(key) },
    );
    for (const [offset, length] of [
      [10, 20],
      [990, 50],
      [1000, 8],
      [5, 0],
    ]) {
      expect([...(await source.readRange(offset, length))]).toEqual([
        ...file.bytes.subarray(offset, offset + length),
      ]);
    }
  });

  test('deletes one object, also twice', async () => {
    const [key, otherKey] = [generateKey(), generateKey()];
    await Promise.all([key, otherKey].map(name => store.put(name, createClipFile(10), jest.fn())));
    await store.delete(key);
    await store.delete(key);
    expect(await readObject(store, key)).toBeNull();
    expect(await readObject(store, otherKey)).toHaveLength(10);
  });

  test('a cancelled upload rejects and leaves no object', async () => {
    const [key, controller] = [generateKey(), new AbortController()];
    await expect(
      store.put(key, createClipFile(), () => controller.abort(), controller.signal),
    ).rejects.toMatchObject({ kind: 'unreachable' });
    expect(await readObject(store, key)).toBeNull();
  });
});

test.each(['fail', 'stall'])('the fake stores nothing with the fault %s', async fault => {
  const [store, key, signal] = [createFakeMediaStore(), generateKey(), AbortSignal.timeout(300)];
  store.setFault(fault);
  await expect(
    store.put(key, createClipFile(10), jest.fn(), fault === 'stall' ? signal : undefined),
  ).rejects.toMatchObject({ kind: 'unreachable' });
  expect(await readObject(store, key)).toBeNull();
});

describe.each(UPLOADERS)('a signed upload from %s', (_, uploader) => {
  test.each([
    ['size', upload => signer.signUpload({ ...upload, byteCount: upload.byteCount - 1 })],
    ['type', upload => signer.signUpload({ ...upload, contentType: 'image/jpeg' })],
    [
      'key',
      async upload =>
        (await signer.signUpload({ ...upload, key: 'clips/other' })).replace(
          'clips/other',
          upload.key,
        ),
    ],
    ['method', upload => signer.signDownload(upload.key)],
  ])('is refused with another %s', async (_field, signUpload) => {
    const [store, key] = [createHttpMediaStore({ ...signer, signUpload }, uploader), generateKey()];
    await expect(store.put(key, createClipFile(100), jest.fn())).rejects.toMatchObject({
      details: { reason: 'status403' },
    });
    expect(await readObject(store, key)).toBeNull();
  });
});

test('an expired or unsigned URL is refused', async () => {
  const key = generateKey();
  await createHttpMediaStore(signer, uploadFromIos).put(key, createClipFile(10), jest.fn());
  const datetime = new Date(Date.now() - 5000).toISOString().replace(/[-:]|\.\d+/g, '');
  const urls = [
    await signObjectUrl(bucket, { method: 'GET', key }, { datetime, lifetimeSec: 300 }),
    await signObjectUrl(bucket, { method: 'GET', key }, { datetime, lifetimeSec: 2 }),
    `${bucket.bucketUrl}/${key}`,
  ];
  const responses = await Promise.all(urls.map(url => fetch(url)));
  expect(responses.map(({ status }) => status)).toEqual([200, 403, 403]);
});
