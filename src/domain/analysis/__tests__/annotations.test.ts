import { buildThreads, clusterTimes, getAuthorName, validateComment } from '../comments';
import { buildPhaseRows, formatPhaseOffset } from '../phases';

test('threads follow the clip, and a reply stays after its comment or survives it', () => {
  const threads = buildThreads([
    { id: 'late', atMs: 900, parentId: null, createdAt: 1 },
    { id: 'replyFromSlowClock', atMs: 100, parentId: 'early', createdAt: 2 },
    { id: 'early', atMs: 100, parentId: null, createdAt: 3 },
    { id: 'orphan', atMs: 500, parentId: 'deleted', createdAt: 4 },
  ]);
  expect(threads.map(({ comments }) => comments.map(({ id }) => id))).toEqual([
    ['early', 'replyFromSlowClock'],
    ['orphan'],
    ['late'],
  ]);
});

test('close markers share a target and distant ones do not', () => {
  expect(clusterTimes([0, 4, 99, 100, 150, 400], 100)).toEqual([[0, 4, 99], [100, 150], [400]]);
});

test('a comment needs text or a drawing, within the length limit', () => {
  const drawings = [{ kind: 'line', points: [{}, {}] }];
  expect(validateComment({ text: ' \n', drawings: [] })).toContain('Write a comment');
  expect(validateComment({ text: '', drawings })).toBeUndefined();
  expect(validateComment({ text: 'x'.repeat(1001), drawings })).toContain('1000 characters');
});

test('an author who left or was deleted has no name', () => {
  const summary = {
    id: 'maya',
    displayName: 'Maya',
    viewers: [{ id: 'marcus', displayName: 'Marcus' }],
  };
  expect(
    ['maya', 'marcus', 'grace', 'removed', null].map(id => getAuthorName(id, 'grace', summary)),
  ).toEqual(['Maya', 'Marcus', 'You', 'Former coach', 'Former coach']);
});

test('the latest marker of a phase counts, and intervals are in real time', () => {
  const markers = [
    { phase: 'contact', atMs: 3000, updatedAt: 2 },
    { phase: 'contact', atMs: 9000, updatedAt: 1 },
    { phase: 'loading', atMs: 1000, updatedAt: 1 },
  ];
  const intervals = buildPhaseRows('serve', markers, 1 / 8).flatMap(row => row.interval ?? []);
  expect(intervals.map(({ realMs, fromPhase }) => formatPhaseOffset(realMs, fromPhase))).toEqual([
    '250 ms after loading',
  ]);
});
