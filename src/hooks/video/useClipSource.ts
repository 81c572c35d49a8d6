import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ClipInfo } from '../../domain/clip/schemas';
import { getFailureKind, getUserMessage } from '../../domain/common/errors';
import type { Video } from '../../domain/video/schemas';
import {
  createByteSource,
  readClipInfo,
  replaceClipUri,
  resolveClipUri,
} from '../../sync/video/playback';
import { useClipLibrary } from './useClipLibrary';
import { useLocalClip } from './useLocalClips';

const NOT_UPLOADED_MESSAGE =
  "This clip is still on the phone that filmed it. It will play here once it's uploaded.";
const NOT_STORED_MESSAGE = "This clip isn't saved on your phone. Connect to watch it.";

interface ClipSource {
  uri: string;
  clip: ClipInfo;
}

export interface ClipSourceResult {
  /** Null while loading or failed. Its `uri` changes only through `renewUri`. */
  source: ClipSource | null;
  errorMessage: string | null;
  retryLoad(): void;
  /** Call after a player error. Resolves to whether an expired `uri` was replaced. */
  renewUri(): Promise<boolean>;
}

/** A clip on this device is played and indexed from its file, so it needs no network. */
export function useClipSource(video: Video): ClipSourceResult {
  const library = useClipLibrary();
  const queryClient = useQueryClient();
  const isAvailable = useLocalClip(video.id) !== undefined || video.status === 'ready';
  const queryKey = ['clipSource', video.id];
  const { data, error, refetch } = useQuery({
    queryKey,
    async queryFn(): Promise<ClipSource> {
      const uri = await resolveClipUri(library, video);
      const source = createByteSource(library, { uri, byteCount: video.byteCount });
      return { uri, clip: await readClipInfo(source) };
    },
    enabled: isAvailable,
    staleTime: Infinity,
    // The second attempt has a new URL, in case the first expired between two reads.
    retry: (failureCount, failure) => failureCount < 1 && getFailureKind(failure) === 'failed',
    retryDelay: 0,
    networkMode: 'always',
    refetchOnReconnect: true,
  });
  const failureMessage =
    error && (getFailureKind(error) === 'unreachable' ? NOT_STORED_MESSAGE : getUserMessage(error));

  return {
    source: data ?? null,
    errorMessage: data ? null : isAvailable ? failureMessage : NOT_UPLOADED_MESSAGE,
    retryLoad() {
      if (isAvailable) {
        void refetch();
      }
    },
    async renewUri() {
      const uri = data && (await replaceClipUri(library, video, data.uri));
      if (uri) {
        queryClient.setQueryData(queryKey, { ...data, uri });
      }
      return Boolean(uri);
    },
  };
}
