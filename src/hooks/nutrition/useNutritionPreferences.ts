import type { DateKey } from '../../domain/common/dates';
import type { Preference } from '../../store/preferencesSlice';
import { usePreference } from '../common/usePreference';
import type { PlanOwner } from './usePlanSources';

const REMINDERS_PREFERENCE: Preference<boolean> = {
  name: 'nutritionReminders',
  defaultValue: false,
};
/** Each entry is `{date}:{playerId}:{itemKey}`. */
const PACKED_ITEMS_PREFERENCE: Preference<string[]> = { name: 'packedItems', defaultValue: [] };

export function useRemindersSwitch(): [boolean, (isEnabled: boolean) => Promise<void>] {
  return usePreference(REMINDERS_PREFERENCE);
}

interface PackedItems {
  isItemPacked(itemKey: string): boolean;
  toggleItem(itemKey: string): Promise<void>;
}

/** The ticks of a packing list stay on the phone of whoever packs. */
export function usePackedItems({ playerId, today }: PlanOwner, date: DateKey): PackedItems {
  const [entries, setEntries] = usePreference(PACKED_ITEMS_PREFERENCE);
  const toEntry = (itemKey: string): string => `${date}:${playerId}:${itemKey}`;
  const isItemPacked = (itemKey: string): boolean => entries.includes(toEntry(itemKey));
  return {
    isItemPacked,
    toggleItem(itemKey) {
      const otherEntries = entries.filter(entry => entry >= today && entry !== toEntry(itemKey));
      return setEntries(isItemPacked(itemKey) ? otherEntries : [...otherEntries, toEntry(itemKey)]);
    },
  };
}
