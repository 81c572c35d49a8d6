import { shallowEqual } from 'react-redux';
import { isUploadPending, type LocalClip } from '../../domain/video/localClips';
import { useAccountSelector } from '../common/useAccount';

export function useLocalClip(videoId: string): LocalClip | undefined {
  return useAccountSelector(state => state.uploads.clips.find(({ id }) => id === videoId));
}

export function useDrafts(): LocalClip[] {
  return useAccountSelector(
    state => state.uploads.clips.filter(({ stage }) => stage === 'draft'),
    shallowEqual,
  );
}

export function usePendingUploads(): LocalClip[] {
  return useAccountSelector(state => state.uploads.clips.filter(isUploadPending), shallowEqual);
}

export function useUploadPercent({ stage }: LocalClip): number {
  return useAccountSelector(state => (stage === 'uploading' ? state.uploadProgress.percent : 0));
}
