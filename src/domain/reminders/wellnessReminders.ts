import { type DateKey, listDates, shiftDate, type TimeOfDay, toLocalDate } from '../common/dates';
import type { Reminder } from './reminder';

const SCHEDULED_DAY_COUNT = 14;

/** Builds one reminder per date, because a repeating trigger cannot skip a day that is logged. */
export function buildWellnessReminders(
  today: DateKey,
  time: TimeOfDay,
  isTodayLogged: boolean,
): Reminder[] {
  const startDate = isTodayLogged ? shiftDate(today, 1) : today;
  return listDates(startDate, shiftDate(today, SCHEDULED_DAY_COUNT - 1)).map(date => ({
    id: date,
    title: 'How do you feel today?',
    body: 'Log your wellness to see how hard to train.',
    atMs: toLocalDate(date, time).getTime(),
  }));
}
