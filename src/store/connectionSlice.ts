import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  /** True while the phone has no network or no mounted query gets an answer. */
  isDisconnected: boolean;
  /** When the server last confirmed the oldest result in use; null when connected or unknown. */
  savedAt: number | null;
}

const initialState: ConnectionState = { isDisconnected: false, savedAt: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    setConnection(state, { payload }: PayloadAction<ConnectionState>) {
      Object.assign(state, payload);
    },
  },
});
