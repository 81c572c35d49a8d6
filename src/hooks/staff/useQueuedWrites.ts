import { shallowEqual } from 'react-redux';
import type { DocumentWrite } from '../../domain/offline/writes';
import { useAccountSelector } from '../common/useAccount';

/** Lists a collection's unsent writes in order, to preview data that the server derives from them. */
export function useQueuedWrites(collectionName: string): DocumentWrite[] {
  return useAccountSelector(
    state =>
      state.writeQueue.items.flatMap(({ writes }) =>
        writes.filter(write => write.collectionName === collectionName),
      ),
    shallowEqual,
  );
}
