import { listTrainingPatterns } from '../patterns';
import { buildDay, buildEntries, buildSession, TODAY } from './fixtures';

const buildLongSessions = durationMin => [1, 3, 5].map(age => buildSession(age, { durationMin }));
const nights = buildEntries(7, 1, age => buildDay(age, { sleepMin: 510 }));

test.each([
  ['no records', {}, []],
  ['10 hours at age 10', { sessions: buildLongSessions(200) }, []],
  ['more than 10 hours at age 10', { sessions: buildLongSessions(201) }, ['weeklyHours']],
  [
    'more than 16 hours at any age',
    { birthYear: null, sessions: buildLongSessions(321) },
    ['weeklyHours'],
  ],
  [
    '7 equal days up to yesterday',
    { sessions: buildEntries(7, 1, buildSession) },
    ['noRestDay', 'monotony'],
  ],
  ['6 equal days', { sessions: buildEntries(5, 0, buildSession) }, ['monotony']],
  ['5 equal days', { sessions: buildEntries(4, 0, buildSession) }, []],
  [
    '7 planned days',
    { sessions: buildEntries(7, 1, age => buildSession(age, { planned: true })) },
    [],
  ],
  ['8.5 hours of sleep at age 10', { biometricDays: nights }, ['habitualShortSleep']],
  ['8.5 hours of sleep at age 15', { birthYear: 2010, biometricDays: nights }, []],
])('patterns for %s', (_, changes, expectedCodes) => {
  const records = { birthYear: 2015, sessions: [], biometricDays: [], ...changes };
  expect(listTrainingPatterns(records, TODAY).map(({ code }) => code)).toEqual(expectedCodes);
});
