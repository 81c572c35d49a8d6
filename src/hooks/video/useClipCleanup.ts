import { closeClipLibrary } from '../../sync/video/cleanup';
import { useSessionEndListener } from '../common/useAccount';
import { useClipLibrary } from './useClipLibrary';

/** Removes this device's clips when the session ends. Mount it for the whole session. */
export function useClipCleanup(): void {
  const library = useClipLibrary();
  useSessionEndListener(reason => closeClipLibrary(library, reason));
}
