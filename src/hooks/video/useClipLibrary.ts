import { createMediaSigner } from '../../db/mediaSigner';
import type { AccountStore } from '../../store/accountStore';
import type { ClipLibrary } from '../../sync/video/clipLibrary';
import { useAccount } from '../common/useAccount';
import { useServices } from '../common/useServices';

const librariesByStore = new WeakMap<AccountStore, ClipLibrary>();

/** Returns the one library of the signed-in session, so that all components share its signer. */
export function useClipLibrary(): ClipLibrary {
  const { userId, store, writeQueue } = useAccount();
  const { backend, files, thumbnails, fileSharer, createMediaStore } = useServices();
  let library = librariesByStore.get(store);
  if (!library) {
    const signer = createMediaSigner(backend);
    library = {
      userId,
      store,
      enqueueWrite: writeQueue.enqueueWrite,
      files,
      thumbnails,
      fileSharer,
      signer,
      mediaStore: createMediaStore(signer),
      isClosed: false,
    };
    librariesByStore.set(store, library);
  }
  return library;
}
