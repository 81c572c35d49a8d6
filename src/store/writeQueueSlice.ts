import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueueItem } from '../domain/offline/writes';

/** A dropped queue item. It is kept until the user dismisses its message. */
export interface Refusal {
  id: string;
  label: string;
  userMessage: string;
}

export interface WriteQueueState {
  items: QueueItem[];
  refusals: Refusal[];
  /** Keeps edit times increasing when the device clock is set back. */
  lastUpdatedAt: number;
}

const initialState: WriteQueueState = { items: [], refusals: [], lastUpdatedAt: 0 };

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState,
  reducers: {
    addItem(state, { payload: item }: PayloadAction<QueueItem>) {
      state.items.push(item);
      state.lastUpdatedAt = item.updatedAt;
    },
    removeItem(state, { payload: id }: PayloadAction<string>) {
      state.items = state.items.filter(item => item.id !== id);
    },
    recordFailure(state, { payload: id }: PayloadAction<string>) {
      const failedItem = state.items.find(item => item.id === id);
      if (failedItem) {
        failedItem.failureCount += 1;
      }
    },
    recordRefusal(state, { payload: refusal }: PayloadAction<Refusal>) {
      state.items = state.items.filter(item => item.id !== refusal.id);
      state.refusals.push(refusal);
    },
    dismissRefusal(state, { payload: id }: PayloadAction<string>) {
      state.refusals = state.refusals.filter(refusal => refusal.id !== id);
    },
  },
});
