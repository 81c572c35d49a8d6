import { AppError } from '../../domain/common/errors';
import { isUnsent, type LocalClip, MAX_UNSENT_CLIP_COUNT } from '../../domain/video/localClips';
import type { ClipOrigin } from '../../domain/video/picker';
import { type ClipLabels, uploadsSlice } from '../../store/uploadsSlice';
import { listClips, removeClips } from '../../sync/video/clipLibrary';
import { importDraft, sendDrafts } from '../../sync/video/drafts';
import { useServices } from '../common/useServices';
import { useClipLibrary } from './useClipLibrary';

interface DraftActions {
  /** Resolves to false if the user leaves the camera or the library without a clip. */
  addDraft(origin: ClipOrigin, labels: Required<ClipLabels>): Promise<boolean>;
  labelDraft(draft: LocalClip, labels: ClipLabels): void;
  discardDraft(draft: LocalClip): Promise<void>;
  sendDrafts(): Promise<void>;
}

export function useDraftActions(): DraftActions {
  const library = useClipLibrary();
  const { videoPicker } = useServices();
  return {
    async addDraft(origin, labels) {
      const unsentCount = listClips(library).filter(isUnsent).length;
      if (unsentCount >= MAX_UNSENT_CLIP_COUNT) {
        throw new AppError('refused', `unsentCount ${unsentCount} is at the limit`, {
          userMessage: `${unsentCount} clips are waiting on this phone. Upload or delete some first.`,
        });
      }
      const pickedClip = await videoPicker.pickClip(origin);
      if (pickedClip) {
        await importDraft(library, { ...pickedClip, ...labels, origin });
      }
      return pickedClip !== null;
    },
    labelDraft({ fileId }, labels) {
      library.store.dispatch(uploadsSlice.actions.labelClip({ fileId, ...labels }));
    },
    discardDraft: draft => removeClips(library, [draft]),
    sendDrafts: () => sendDrafts(library),
  };
}
