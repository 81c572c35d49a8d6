import type { DateKey } from '../../domain/common/dates';
import type { Preference } from '../../store/preferencesSlice';
import { usePreference } from '../common/usePreference';

const MAX_DATE_COUNT = 30;

/** Only the dates are kept, and only on the device. The text of a withheld note is stored nowhere. */
const WITHHELD_NOTE_DATES: Preference<DateKey[]> = { name: 'withheldNoteDates', defaultValue: [] };

export function useWithheldNoteDates(): DateKey[] {
  return usePreference(WITHHELD_NOTE_DATES)[0];
}

export function useRecordWithheldNote(): (date: DateKey) => Promise<void> {
  const [dates, setDates] = usePreference(WITHHELD_NOTE_DATES);
  return date => setDates([...new Set([...dates, date])].slice(-MAX_DATE_COUNT));
}
