import { toDateKey, toTimeOfDay } from '../../common/dates';
import { planReminderChanges } from '../reminder';
import { buildWellnessReminders } from '../wellnessReminders';

const NOW_MS = 100;
const buildReminder = (id, atMs) => ({ id, atMs, title: 'Title', body: 'Body' });
const planWellnessChanges = (pendingReminders, reminders) =>
  planReminderChanges(
    pendingReminders,
    { userId: 'ana', groupName: 'wellness', reminders },
    NOW_MS,
  );

test("changes only what differs, keeps other groups and cancels another account's", () => {
  const pendingReminders = [
    'ana:wellness:same',
    'ana:wellness:moved',
    'ana:wellness:removed',
    'ana:food:a',
    'ben:food:a',
  ].map(id => buildReminder(id, 200));
  expect(
    planWellnessChanges(pendingReminders, [
      buildReminder('same', 200),
      buildReminder('moved', 300),
      buildReminder('past', NOW_MS),
    ]),
  ).toEqual({
    cancelledIds: ['ana:wellness:removed', 'ben:food:a'],
    scheduledReminders: [buildReminder('ana:wellness:moved', 300)],
  });
});

test('keeps an overdue reminder that the system has not delivered', () => {
  expect(
    planWellnessChanges([buildReminder('ana:wellness:a', 90)], [buildReminder('a', 90)]),
  ).toEqual({
    cancelledIds: [],
    scheduledReminders: [],
  });
});

test('keeps the earliest 64 across groups', () => {
  const pendingReminders = Array.from({ length: 64 }, (_, index) =>
    buildReminder(`ana:food:${index}`, 200 + index),
  );
  expect(
    planWellnessChanges(pendingReminders, [
      buildReminder('early', 150),
      buildReminder('late', 900),
    ]),
  ).toEqual({
    cancelledIds: ['ana:food:63'],
    scheduledReminders: [buildReminder('ana:wellness:early', 150)],
  });
});

test('wellness reminders keep their local time and skip a logged day', () => {
  const reminders = buildWellnessReminders('2026-10-22', '07:30', false);
  expect(reminders).toHaveLength(14);
  expect(reminders[0].id).toBe('2026-10-22');
  for (const { id, atMs } of reminders) {
    expect([toDateKey(atMs), toTimeOfDay(atMs)]).toEqual([id, '07:30']);
  }
  expect(buildWellnessReminders('2026-10-22', '07:30', true)).toEqual(reminders.slice(1));
});
