import { MS_PER_DAY, toLocalDate } from '../../common/dates';
import { findNextPlayer, listEvictedClips } from '../localClips';
import {
  buildNewVideo,
  formatClipDuration,
  formatVideoDate,
  getUnseenActivity,
  markVideoSeen,
  summarizeFeedback,
} from '../videos';

const nowMs = 100 * MS_PER_DAY;

function buildVideo(ownerId, ...authorIds) {
  const comments = authorIds.map((authorId, index) => ({ authorId, createdAt: nowMs + index + 1 }));
  return {
    ...buildNewVideo({ id: 'maya_a', playerId: 'maya', createdAt: nowMs }, ownerId),
    ...summarizeFeedback('maya', comments),
    status: 'ready',
    staffIds: ['coach'],
  };
}

test("a deleted coach's comment still counts as feedback, and the player's own does not", () => {
  expect(buildVideo('maya', null, 'coach', 'maya')).toMatchObject({
    feedbackCount: 2,
    lastFeedbackAt: nowMs + 2,
    lastReplyAt: nowMs + 3,
  });
  expect(buildVideo('maya', 'maya').needsFeedback).toBe(true);
});

test.each([
  ['maya', null, buildVideo('maya', 'maya')],
  ['maya', 'clip', buildVideo('coach')],
  ['maya', null, { ...buildVideo('coach'), status: 'uploading' }],
  ['maya', 'feedback', buildVideo('maya', 'coach')],
  ['parent', 'clip', buildVideo('maya')],
  ['coach', null, buildVideo('maya', 'coach')],
  ['coach', 'reply', buildVideo('maya', 'coach', 'maya')],
])(
  'the unseen activity for %s is %s until the video is opened',
  (userId, expectedActivity, video) => {
    expect(getUnseenActivity(video, userId, {}, nowMs)).toBe(expectedActivity);
    expect(
      getUnseenActivity(video, userId, markVideoSeen(video, userId, {}, nowMs), nowMs),
    ).toBeNull();
    expect(getUnseenActivity(video, userId, {}, nowMs + 15 * MS_PER_DAY)).toBeNull();
  },
);

test('later feedback is new again, and expired entries are removed', () => {
  const seenTimes = markVideoSeen(buildVideo('maya', 'coach'), 'maya', { maya_old: 1 }, nowMs);
  expect(Object.keys(seenTimes)).toEqual(['maya_a']);
  expect(getUnseenActivity(buildVideo('maya', 'coach', 'coach'), 'maya', seenTimes, nowMs)).toBe(
    'feedback',
  );
});

test.each([
  [undefined, '', 'a'],
  ['a', 'ab', 'c'],
  ['c', 'ac', 'b'],
  ['c', 'abc', 'a'],
  ['otherGroup', 'a', 'b'],
])('after %s, with "%s" filmed, the next player is %s', (lastPlayerId, filmedIds, expectedId) => {
  const lineup = ['a', 'b', 'c'].map(id => ({ id }));
  expect(findNextPlayer(lineup, lastPlayerId, new Set(filmedIds)).id).toBe(expectedId);
});

test('eviction takes the oldest uploaded copies past 2 GB and never an unsent clip', () => {
  const clips = ['draft', 'failed', ...Array(12).fill('stored')].map((stage, index) => ({
    index,
    stage,
    byteCount: 200_000_000,
  }));
  expect(listEvictedClips(clips).map(({ index }) => index)).toEqual([3, 2]);
});

test('durations and dates read as a person would write them', () => {
  expect([0.1, 4.4, 59.6, 60.03].map(formatClipDuration)).toEqual(['0:01', '0:04', '1:00', '1:00']);
  const labels = ['2027-01-06', '2026-12-20', '2026-01-07'].map(date =>
    formatVideoDate({ createdAt: toLocalDate(date, '12:00').getTime() }, '2027-01-07'),
  );
  expect(labels).toEqual(['Yesterday', 'Sun 20 Dec', 'Wed 7 Jan 2026']);
});
