import fc from 'fast-check';
import { applyEditList } from '../editList';
import { inspectClip } from '../inspectClip';
import { buildBox, createBufferSource, encodeUint32, readTestClip } from './clipFixtures';

const inspectBytes = bytes => inspectClip(createBufferSource(bytes));
const inspectTestClip = fileName => inspectBytes(readTestClip(fileName));

/** Appends a `free` box that extends the file to `byteCount` without allocating it. */
function createPaddedSource(fileName, byteCount) {
  const bytes = Buffer.concat([readTestClip(fileName), encodeUint32(0), Buffer.from('free')]);
  return { ...createBufferSource(bytes), byteCount };
}

// mp4box logs each box that it skips.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test.each([
  ['24fps.mp4', 24, 24],
  ['29.97fps.mp4', 30000 / 1001, 30],
  ['240fps.mp4', 240, 30],
  ['b-frames.mov', 30, 30],
  ['b-frames-trimmed.mov', 30, 25],
  ['fragmented.mp4', 24, 24],
])('indexes every displayed frame of %s', async (fileName, fps, frameCount) => {
  const { clip } = await inspectTestClip(fileName);
  expect(clip.frameTimesMs).toEqual(
    Array.from({ length: frameCount }, (_, index) => expect.closeTo((index * 1000) / fps, 2)),
  );
});

test('keeps the uneven times of a variable-rate clip', async () => {
  const { clip } = await inspectTestClip('variable-rate.mp4');
  expect(clip.frameTimesMs.slice(0, 5)).toEqual([0, 8.333, 16.667, 50.011, 58.344]);
});

test('reports the displayed size of a rotated clip', async () => {
  expect((await inspectTestClip('rotated.mp4')).clip).toMatchObject({
    rotationDegrees: 90,
    width: 144,
    height: 256,
  });
});

test('opens a QuickTime file without an ftyp box', async () => {
  const bytes = readTestClip('b-frames.mov');
  bytes.write('wide', 4);
  expect((await inspectBytes(bytes)).clip.frameTimesMs).toHaveLength(30);
});

test('reads the capture rate without TextDecoder', async () => {
  const replacement = jest.spyOn(globalThis, 'TextDecoder');
  expect((await inspectTestClip('slow-motion.mp4')).clip.captureFps).toBe(240);
  expect(replacement).not.toHaveBeenCalled();
  replacement.mockRestore();
});

test('reads no media data', async () => {
  const bytes = readTestClip('30fps.mp4');
  const readRange = jest.fn(createBufferSource(bytes).readRange);
  await inspectClip({ byteCount: bytes.length, readRange });
  const movieStart = bytes.indexOf('moov') - 4;
  expect(readRange.mock.calls.filter(([, length]) => length > 16)).toEqual([
    [movieStart, bytes.length - movieStart],
  ]);
});

test('accepts a recording that stopped at the limit, and names the length of a longer one', async () => {
  expect((await inspectTestClip('60.03-seconds.mp4')).clip.durationSec).toBe(60.03);
  expect((await inspectTestClip('75-seconds.mp4')).validationMessage).toContain(
    'up to 60 seconds. This one is 75.',
  );
});

test('names the size of a clip over 200 MB, unless it is also too long', async () => {
  const getMessage = async (...args) =>
    (await inspectClip(createPaddedSource(...args))).validationMessage;
  expect(await getMessage('24fps.mp4', 200_000_000)).toBeNull();
  expect(await getMessage('24fps.mp4', 200_000_001)).toContain('200 MB. This one is 201 MB.');
  expect(await getMessage('75-seconds.mp4', 5e9)).toContain('This one is 75.');
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('These are my notes about the serve.')],
  ['sound alone', readTestClip('audio-only.mp4')],
])('refuses %s as no video', async (_, bytes) => {
  expect((await inspectBytes(bytes)).validationMessage).toContain("isn't a video");
});

test.each([
  ['in its media data', readTestClip('30fps.mp4').subarray(0, 2000)],
  ['in its tables', readTestClip('30fps.mp4').subarray(0, -50)],
  ['in a fragment', readTestClip('fragmented.mp4').subarray(0, -200)],
  ['to an empty movie', buildBox('moov')],
])('refuses a file that is cut %s', async (_, bytes) => {
  expect((await inspectBytes(bytes)).validationMessage).toContain('incomplete or damaged');
});

test('answers with an ascending index or a message for any corrupted byte of the tables', async () => {
  const original = readTestClip('b-frames.mov');
  const offsets = fc.integer({ min: original.indexOf('moov') - 4, max: original.length - 1 });
  await fc.assert(
    fc.asyncProperty(offsets, fc.constantFrom(0, 1, 0x7f, 0xff), async (offset, value) => {
      const { clip, validationMessage } = await inspectBytes(
        Buffer.from(original).fill(value, offset, offset + 1),
      );
      const timesMs = clip?.frameTimesMs ?? [];
      expect(clip ?? validationMessage).not.toBeNull();
      expect(timesMs).toEqual([...new Set(timesMs)].sort((left, right) => left - right));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('rejects when the file cannot be read', async () => {
  const readRange = () => Promise.reject(new Error('read failed'));
  await expect(inspectClip({ byteCount: 100, readRange })).rejects.toThrow('read failed');
});

test('applies a delay, a cut inside a frame and a slowed second segment', () => {
  const edits = [
    [500, -1, 1, 0],
    [200, 5, 1, 0],
    [400, 40, 0, -32768],
  ].map(([duration, time, rate, fraction]) => ({
    segment_duration: duration,
    media_time: time,
    media_rate_integer: rate,
    media_rate_fraction: fraction,
  }));
  expect(applyEditList([0, 10, 20, 30, 40, 50, 60], edits, 100, 1000)).toEqual(
    [0.5, 0.6, 0.7, 0.9].map(timeSec => expect.closeTo(timeSec)),
  );
});
