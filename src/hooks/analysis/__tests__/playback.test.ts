import { buildAlignedTimeline, buildSingleTimeline } from '../../../domain/analysis/timeline';
import {
  buildClip,
  createBufferSource,
  readTestClip,
} from '../../../domain/clip/__tests__/clipFixtures';
import { inspectClip } from '../../../domain/clip/inspectClip';
import { createClipPlayer } from '../clipPlayer';
import { createPlayback } from '../playback';

/** Both native modules take a 32-bit float and convert it to whole milliseconds. */
const SEEK_MODELS = {
  android: (timesMs, timeSec) =>
    timesMs.findIndex(timeMs => timeMs >= Math.round(Math.fround(timeSec) * 1000)),
  ios: (timesMs, timeSec) =>
    timesMs.findLastIndex(timeMs => timeMs <= Math.trunc(Math.fround(timeSec) * 1000)),
};

function createFakeVideo(clip, platform = 'ios') {
  const player = createClipPlayer(clip, platform);
  const video = {
    player,
    positionSec: 0,
    seek: jest.fn(timeSec => (video.positionSec = timeSec)),
    pause: jest.fn(),
    resume: jest.fn(),
    getCurrentPosition: async () => Math.fround(video.positionSec),
    getDisplayedIndex: () => SEEK_MODELS[platform](clip.frameTimesMs, video.positionSec),
  };
  player.setHandle(video);
  player.setIsLoaded(true);
  player.finishSeek();
  video.seek.mockClear();
  return video;
}

function setUpPlayback(clip = buildClip(30, 150), platform = 'ios') {
  const video = createFakeVideo(clip, platform);
  return { video, playback: createPlayback(buildSingleTimeline(clip), [video.player], 0) };
}

// mp4box logs each box that it skips.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe.each(['android', 'ios'])('the %s seek rule', platform => {
  function listSteppedFrames(clip) {
    const { video, playback } = setUpPlayback(clip, platform);
    return clip.frameTimesMs.map(() => {
      const displayedIndex = video.getDisplayedIndex();
      playback.stepFrames(1);
      video.player.finishSeek();
      return displayedIndex;
    });
  }

  test.each([
    '24fps.mp4',
    '29.97fps.mp4',
    '60fps.mp4',
    '120fps.mp4',
    '240fps.mp4',
    'variable-rate.mp4',
    'b-frames.mov',
    'rotated.mp4',
  ])('shows every frame of %s once', async fileName => {
    const { clip } = await inspectClip(createBufferSource(readTestClip(fileName)));
    expect(listSteppedFrames(clip)).toEqual([...clip.frameTimesMs.keys()]);
  });

  test('holds in the last second of a 60 s clip at 240 fps', () => {
    const clip = buildClip(240, 14_400);
    const frameTimesMs = clip.frameTimesMs.slice(-240);
    expect(listSteppedFrames({ ...clip, frameTimesMs })).toEqual([...frameTimesMs.keys()]);
  });
});

test('ten steps during one seek move ten frames, even if onSeek never arrives', () => {
  const { video, playback } = setUpPlayback();
  for (let count = 0; count < 10; count += 1) {
    playback.stepFrames(1);
  }
  jest.advanceTimersByTime(1000);
  expect([playback.getState().frameIndex, video.getDisplayedIndex()]).toEqual([10, 10]);
  expect(video.seek.mock.calls.map(([timeSec]) => Math.floor(timeSec * 30))).toEqual([1, 10, 10]);
});

test("a pause settles on the player's position, unless a step follows first", async () => {
  const { video, playback } = setUpPlayback();
  playback.togglePlayback();
  video.positionSec = 2.01;
  playback.togglePlayback();
  await jest.advanceTimersByTimeAsync(1000);
  expect([playback.getState().frameIndex, video.getDisplayedIndex()]).toEqual([60, 60]);

  playback.togglePlayback();
  playback.togglePlayback();
  playback.stepFrames(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(video.getDisplayedIndex()).toBe(61);
});

test('on Android, a pause before the player has advanced stays on the same frame', async () => {
  const clip = buildClip(30, 30);
  const { video, playback } = setUpPlayback(clip, 'android');
  for (const expectedIndex of clip.frameTimesMs.slice(0, -1).keys()) {
    playback.showFrame(expectedIndex);
    await jest.advanceTimersByTimeAsync(1000);
    playback.togglePlayback();
    playback.togglePlayback();
    await jest.advanceTimersByTimeAsync(1000);
    expect(video.getDisplayedIndex()).toBe(expectedIndex);
  }
});

test('a loop whose end was chosen first returns to its start', async () => {
  const { video, playback } = setUpPlayback();
  for (const frameIndex of [60, 30]) {
    playback.showFrame(frameIndex);
    video.player.finishSeek();
    playback.advanceLoop();
  }
  video.positionSec = 2.02;
  await jest.advanceTimersByTimeAsync(100);
  expect(playback.getState()).toMatchObject({ isPlaying: true, frameIndex: 30 });
  expect(video.getDisplayedIndex()).toBe(30);
});

test('playback stops on the last frame and starts again from the first', () => {
  const { playback } = setUpPlayback();
  playback.togglePlayback();
  playback.handleEnd();
  expect(playback.getState()).toMatchObject({ isPlaying: false, frameIndex: 149 });
  playback.togglePlayback();
  expect(playback.getState()).toMatchObject({ isPlaying: true, frameIndex: 0 });
});

test('a source that loads again during playback continues where it was', async () => {
  const { video, playback } = setUpPlayback();
  playback.togglePlayback();
  video.positionSec = 3.01;
  await jest.advanceTimersByTimeAsync(100);
  video.player.setIsLoaded(false);
  video.positionSec = 0;
  await jest.advanceTimersByTimeAsync(100);
  video.player.setIsLoaded(true);
  expect(video.getDisplayedIndex()).toBe(90);
  expect(playback.getState()).toMatchObject({ isPlaying: true, frameIndex: 90 });
});

test('a clip that runs ahead of a buffering one is brought back', async () => {
  const clip = buildClip(30, 150);
  const videos = [createFakeVideo(clip), createFakeVideo(clip)];
  const timeline = buildAlignedTimeline([
    { clip, alignedAtMs: 0 },
    { clip, alignedAtMs: 1000 },
  ]);
  createPlayback(
    timeline,
    videos.map(video => video.player),
    0,
  ).togglePlayback();
  videos[0].positionSec = 0.51;
  videos[1].positionSec = 3;
  await jest.advanceTimersByTimeAsync(100);
  expect(videos.map(video => video.getDisplayedIndex())).toEqual([15, 45]);
});
