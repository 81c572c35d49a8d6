import { buildVideoQuery, buildVideosQuery } from '../../db/videos';
import type { Video } from '../../domain/video/schemas';
import { useAccount } from '../common/useAccount';
import {
  type PagedRecordsResult,
  type RecordResult,
  usePagedRecords,
  useRecord,
} from '../common/useRecords';
import type { CachedResult } from '../../sync/resultStorage';

export const VIDEO_PAGE_SIZE = 20;

/** Answers from a cached list or a queued creation until the document's own listener does. */
export function useVideo(videoId: string): RecordResult<Video> {
  const { queryClient } = useAccount();
  const spec = buildVideoQuery(videoId);
  const result = useRecord(spec);
  if (result.status === 'ready' || result.status === 'refused') {
    return result;
  }
  const record =
    result.record ??
    queryClient
      .getQueriesData<CachedResult<Video>>({ queryKey: ['records', spec.collection.name] })
      .flatMap(([, cachedResult]) => cachedResult?.records ?? [])
      .find(({ id }) => id === videoId);
  return record ? { record, status: 'ready' } : result;
}

export function usePlayerVideos(
  playerId: string,
  pageSize = VIDEO_PAGE_SIZE,
): PagedRecordsResult<Video> {
  return usePagedRecords(buildVideosQuery({ playerId }), pageSize);
}
