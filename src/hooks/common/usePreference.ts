import { useCallback } from 'react';
import { type Preference, preferencesSlice, selectPreference } from '../../store/preferencesSlice';
import { useAccount, useAccountSelector } from './useAccount';

/** Reads a per-account device value. The setter resolves when the value is on disk. */
export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => Promise<void>] {
  const { store } = useAccount();
  const { name } = preference;
  const setValue = useCallback(
    (value: Value) => {
      store.dispatch(preferencesSlice.actions.setPreference({ name, value }));
      return store.flushState();
    },
    [store, name],
  );
  return [useAccountSelector(state => selectPreference(state, preference)), setValue];
}
