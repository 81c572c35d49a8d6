import { useQuery } from '@tanstack/react-query';
import type { Video } from '../../domain/video/schemas';
import { resolveThumbnailUri } from '../../sync/video/downloads';
import { useClipLibrary } from './useClipLibrary';

export function useThumbnailUri({ id, status }: Pick<Video, 'id' | 'status'>): string | null {
  const library = useClipLibrary();
  const isUploaded = status === 'ready';
  const { data } = useQuery({
    queryKey: ['thumbnail', id, isUploaded],
    queryFn: () => resolveThumbnailUri(library, id, isUploaded),
    staleTime: Infinity,
  });
  return data ?? null;
}
