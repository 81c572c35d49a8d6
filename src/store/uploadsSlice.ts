import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { buildScopedId } from '../domain/common/records';
import type { ClipStage, LocalClip } from '../domain/video/localClips';

export interface UploadsState {
  clips: LocalClip[];
}

export type ClipLabels = Partial<Pick<LocalClip, 'playerId' | 'strokeType'>>;

/** Any other change is ignored, so a late result cannot undo a cancellation or a retry. */
const PREVIOUS_STAGES: Record<ClipStage, ClipStage[]> = {
  draft: [],
  queued: ['draft', 'failed', 'cancelled'],
  uploading: ['queued'],
  failed: ['uploading'],
  cancelled: ['queued', 'uploading'],
  stored: ['uploading'],
};

const initialState: UploadsState = { clips: [] };

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    addClip(state, { payload: clip }: PayloadAction<LocalClip>) {
      state.clips = [...state.clips.filter(({ id }) => id !== clip.id), clip];
    },
    removeClips(state, { payload: fileIds }: PayloadAction<string[]>) {
      state.clips = state.clips.filter(({ fileId }) => !fileIds.includes(fileId));
    },
    labelClip(state, { payload }: PayloadAction<{ fileId: string } & ClipLabels>) {
      const clip = state.clips.find(({ fileId }) => fileId === payload.fileId);
      if (clip) {
        clip.strokeType = payload.strokeType ?? clip.strokeType;
      }
      if (clip?.stage === 'draft' && payload.playerId) {
        clip.playerId = payload.playerId;
        clip.id = buildScopedId(payload.playerId, clip.fileId);
      }
    },
    setStage(
      state,
      { payload }: PayloadAction<{ fileId: string; stage: ClipStage; failureMessage?: string }>,
    ) {
      const clip = state.clips.find(({ fileId }) => fileId === payload.fileId);
      if (clip && PREVIOUS_STAGES[payload.stage].includes(clip.stage)) {
        clip.stage = payload.stage;
        clip.failureMessage = payload.failureMessage ?? null;
      }
    },
  },
});
