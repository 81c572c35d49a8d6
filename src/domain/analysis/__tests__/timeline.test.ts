import { buildClip } from '../../clip/__tests__/clipFixtures';
import { buildAlignedTimeline, findTrackFrameIndex, getTrackRate } from '../timeline';

const listFramePairs = ({ frameTimesMs, tracks }) =>
  frameTimesMs.map(timeMs => tracks.map(track => findTrackFrameIndex(track, timeMs)).join(':'));

test('clips of different rates meet at contact and step by the faster one', () => {
  const timeline = buildAlignedTimeline([
    { clip: buildClip(30, 3), alignedAtMs: 33 },
    { clip: buildClip(90, 90), alignedAtMs: 500 },
  ]);
  expect(listFramePairs(timeline)).toEqual([
    '0:42',
    '0:43',
    '1:44',
    '1:45',
    '1:46',
    '2:47',
    '2:48',
  ]);
});

test('slow motion is stepped and played by real time', () => {
  const timeline = buildAlignedTimeline([
    { clip: buildClip(30, 240, { captureFps: 240 }), alignedAtMs: 0 },
    { clip: buildClip(30, 60), alignedAtMs: 0 },
  ]);
  expect(listFramePairs(timeline)[80]).toBe('80:10');
  expect([0, 1].map(index => getTrackRate(timeline, index, 1))).toEqual([
    expect.closeTo(2),
    expect.closeTo(0.25),
  ]);
});
