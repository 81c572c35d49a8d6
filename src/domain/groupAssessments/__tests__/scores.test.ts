import { saveGroupAssessmentCallable } from '../schemas';
import { advanceCursor, computeItemMean, computeMeanScore } from '../scores';

test('the cursor passes over scored items and scored players, and ends after the last player', () => {
  const scores = {
    ana: { backhand: 5 },
    ben: { forehand: 1, backhand: 1, serve: 1, return: 1, netPlay: 1 },
  };
  const advanceFrom = (itemIndex, laterPlayerIds) =>
    advanceCursor('technique', scores, { playerId: 'ana', itemIndex }, laterPlayerIds);
  expect(advanceFrom(0, ['ben', 'cleo'])).toEqual({ playerId: 'ana', itemIndex: 2 });
  expect(advanceFrom(4, ['ben', 'cleo'])).toEqual({ playerId: 'cleo', itemIndex: 0 });
  expect(advanceFrom(4, ['ben'])).toBeNull();
  const correctedCursor = { playerId: 'ben', itemIndex: 2 };
  expect(advanceCursor('technique', scores, correctedCursor, ['cleo'])).toEqual(correctedCursor);
});

test('an item without a score is left out of every mean', () => {
  const scores = { ana: { forehand: 8 }, ben: { forehand: 2, serve: 6 } };
  expect(computeMeanScore(Object.values(scores))).toBe(6);
  expect(computeItemMean(scores, 'serve')).toBe(6);
  expect(computeItemMean(scores, 'netPlay')).toBeNull();
});

test.each([
  [{}, true],
  [{ scores: { ana: { serve: 0 } } }, false],
  [{ scores: { ana: { serve: 11 } } }, false],
  [{ scores: { ana: { serve: 5.5 } } }, false],
  [{ scores: { ana: { speed: 5 } } }, false],
  [{ scores: { ana: {} } }, false],
  [{ template: 'swimming' }, false],
  [{ id: 'otherGroup_a' }, false],
])('a request with %j is valid: %s', (changes, isValid) => {
  const request = {
    id: 'group_a',
    groupId: 'group',
    template: 'technique',
    date: '2027-01-07',
    scores: { ana: { serve: 10, forehand: 1 } },
    updatedAt: 1,
    ...changes,
  };
  expect(saveGroupAssessmentCallable.request.safeParse(request).success).toBe(isValid);
});
