import { useMemo } from 'react';
import { buildVideoUpdate } from '../../db/videos';
import type { LocalClip } from '../../domain/video/localClips';
import type { StrokeType, Video } from '../../domain/video/schemas';
import { uploadsSlice } from '../../store/uploadsSlice';
import { deleteVideo } from '../../sync/video/cleanup';
import { findClip } from '../../sync/video/clipLibrary';
import { shareVideo, storeLocalCopy } from '../../sync/video/downloads';
import { cancelUpload, retryUpload } from '../../sync/video/uploadEngine';
import { useClipLibrary } from './useClipLibrary';

interface VideoActions {
  retryUpload(clip: LocalClip): void;
  cancelUpload(clip: LocalClip): void;
  changeStroke(video: Video, strokeType: StrokeType): Promise<void>;
  storeLocalCopy(video: Video): Promise<unknown>;
  shareVideo(video: Video): Promise<void>;
  deleteVideo(video: Video): Promise<void>;
}

export function useVideoActions(): VideoActions {
  const library = useClipLibrary();
  return useMemo(
    () => ({
      retryUpload: clip => retryUpload(library, clip),
      cancelUpload: clip => cancelUpload(library, clip),
      async changeStroke(video, strokeType) {
        await library.enqueueWrite(buildVideoUpdate(video, { strokeType }));
        const fileId = findClip(library, video.id)?.fileId;
        if (fileId) {
          library.store.dispatch(uploadsSlice.actions.labelClip({ fileId, strokeType }));
        }
      },
      storeLocalCopy: video => storeLocalCopy(library, video),
      shareVideo: video => shareVideo(library, video),
      deleteVideo: video => deleteVideo(library, video),
    }),
    [library],
  );
}
