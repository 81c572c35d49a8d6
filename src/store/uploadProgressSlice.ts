import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The progress of the one running upload. It changes too often to be persisted. */
export interface UploadProgressState {
  percent: number;
}

const initialState: UploadProgressState = { percent: 0 };

export const uploadProgressSlice = createSlice({
  name: 'uploadProgress',
  initialState,
  reducers: {
    setPercent(state, { payload: percent }: PayloadAction<number>) {
      state.percent = percent;
    },
  },
});
