import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A small JSON value that belongs to one account on one device. */
export interface Preference<Value> {
  name: string;
  defaultValue: Value;
}

export interface PreferencesState {
  values: Record<string, unknown>;
}

const initialState: PreferencesState = { values: {} };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setPreference(state, { payload }: PayloadAction<{ name: string; value: unknown }>) {
      state.values[payload.name] = payload.value;
    },
  },
});

export function selectPreference<Value>(
  state: { preferences: PreferencesState },
  { name, defaultValue }: Preference<Value>,
): Value {
  const { values } = state.preferences;
  return name in values ? (values[name] as Value) : defaultValue;
}
