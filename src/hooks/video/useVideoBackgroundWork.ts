import { useEffect, useMemo } from 'react';
import {
  removeDeletedCopies,
  removeExpiredFiles,
  retainPlayerClips,
} from '../../sync/video/cleanup';
import { logBackgroundFailure } from '../../sync/video/clipLibrary';
import { startUploadEngine } from '../../sync/video/uploadEngine';
import { useAccountSelector } from '../common/useAccount';
import { useIsOnline } from '../common/useIsOnline';
import { useViewablePlayers } from '../common/usePlayers';
import { useClipLibrary } from './useClipLibrary';

/** Runs the uploads, and removes the clips that this device should no longer hold. */
export function useVideoBackgroundWork(): void {
  const library = useClipLibrary();
  const isOnline = useIsOnline();
  const clipCount = useAccountSelector(state => state.uploads.clips.length);
  const { records: summaries, status } = useViewablePlayers();
  // A string, so that only a change of membership reruns the effect.
  const playerIdList = useMemo(() => summaries.map(({ id }) => id).join(), [summaries]);

  useEffect(() => {
    removeExpiredFiles(library).catch(logBackgroundFailure);
    return startUploadEngine(library);
  }, [library]);
  useEffect(() => {
    if (isOnline) {
      removeDeletedCopies(library).catch(logBackgroundFailure);
    }
  }, [library, isOnline]);
  // clipCount reruns it for a download or an import that ends after access does.
  useEffect(() => {
    if (status === 'ready') {
      const playerIds = new Set([library.userId, ...playerIdList.split(',')]);
      retainPlayerClips(library, playerIds).catch(logBackgroundFailure);
    }
  }, [library, status, playerIdList, clipCount]);
}
