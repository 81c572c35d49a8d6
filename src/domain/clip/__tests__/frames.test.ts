import fc from 'fast-check';
import { findFrameIndex, getFrameAtMs, getRealTimeScale } from '../frames';
import { isDecoderError } from '../playbackErrors';
import { buildClip } from './clipFixtures';

test("a comment's whole milliseconds identify its frame at any rate", () => {
  fc.assert(
    fc.property(fc.double({ min: 1, max: 960, noNaN: true }), fc.nat(499), (fps, frameIndex) => {
      const { frameTimesMs } = buildClip(fps, 500);
      expect(findFrameIndex(frameTimesMs, getFrameAtMs(frameTimesMs, frameIndex))).toBe(frameIndex);
    }),
    { seed: 1 },
  );
});

test.each([
  ['240 fps frames at 30 fps timestamps', 30, 240, 1 / 8],
  ['240 fps frames at their own timestamps', 240, 240, 1],
  ['a 60 fps recording that fell to 30 fps', 30, 60, 1],
  ['a clip without the tag', 30, null, 1],
])('the real time scale of %s', (_, fps, captureFps, expectedScale) => {
  expect(getRealTimeScale(buildClip(fps, 60, { captureFps }))).toBeCloseTo(expectedScale);
});

test.each([
  [{ errorString: 'ExoPlaybackException: ERROR_CODE_DECODER_INIT_FAILED' }, true],
  [{ errorString: 'ExoPlaybackException: ERROR_CODE_IO_BAD_HTTP_STATUS' }, false],
  [{ code: -11833 }, true],
  [{ code: -1009 }, false],
])('classifies the player error %j', (error, expected) => {
  expect(isDecoderError(error, 'hvc1.1')).toBe(expected);
});

test("a browser's unsupported source is a codec failure only for a codec that can be missing", () => {
  expect(['hvc1.1', 'avc1.64'].map(codec => isDecoderError({ code: 4 }, codec))).toEqual([
    true,
    false,
  ]);
});
