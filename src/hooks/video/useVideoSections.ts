import { useMemo } from 'react';
import { buildLatestFeedbackQuery, buildVideosQuery, type VideoSelection } from '../../db/videos';
import type { Video } from '../../domain/video/schemas';
import { matchesFilter, type VideoFilter } from '../../domain/video/videos';
import { useAccount } from '../common/useAccount';
import { useViewablePlayers } from '../common/usePlayers';
import {
  combineStatuses,
  type PagedRecordsResult,
  type QueryStatus,
  usePagedRecords,
  useRecords,
} from '../common/useRecords';
import { useUnseenActivity } from './useSeenVideos';
import { VIDEO_PAGE_SIZE } from './useVideos';

const NEEDS_FEEDBACK_PAGE_SIZE = 10;

export interface VideoSection {
  title: string;
  videos: Video[];
  /** Extends a section that is not the last, where scrolling cannot. */
  showMore?(): void;
}

export interface VideoSections {
  sections: VideoSection[];
  status: QueryStatus;
  loadMore(): void;
}

/**
 * Filters the first page of `baseSelection` on the device, so a filter answers at once and offline.
 * The server is asked only if that page is not the whole list.
 */
function useFilteredVideos(
  baseSelection: VideoSelection,
  filter: VideoFilter,
  pageSize: number,
): PagedRecordsResult<Video> {
  const { playerId, strokeType } = filter;
  const base = usePagedRecords(buildVideosQuery(baseSelection), pageSize);
  const selection = { ...baseSelection, strokeType, ...(playerId !== null && { playerId }) };
  const result = usePagedRecords(
    buildVideosQuery(base.hasMore ? selection : baseSelection),
    pageSize,
  );
  const { records } = result.status === 'ready' ? result : base;
  return { ...result, records: records.filter(video => matchesFilter(video, filter)) };
}

export function useStaffVideoSections(filter: VideoFilter): VideoSections {
  const staffId = useAccount().userId;
  const players = useViewablePlayers();
  const playerIds = useMemo(() => new Set(players.records.map(({ id }) => id)), [players.records]);
  const open = useFilteredVideos(
    { staffId, needsFeedback: true },
    filter,
    NEEDS_FEEDBACK_PAGE_SIZE,
  );
  const reviewed = useFilteredVideos({ staffId, needsFeedback: false }, filter, VIDEO_PAGE_SIZE);
  // The summaries lose a player before the trigger has updated that player's videos.
  const isViewable = ({ playerId }: Video): boolean => playerIds.has(playerId);
  return {
    sections: [
      {
        title: 'Needs feedback',
        videos: open.records.filter(isViewable),
        showMore: open.hasMore ? open.loadMore : undefined,
      },
      { title: 'Reviewed', videos: reviewed.records.filter(isViewable) },
    ],
    status: combineStatuses(players, open, reviewed),
    loadMore: reviewed.loadMore,
  };
}

/** The list for a player or a parent, with what they have not opened yet first. */
export function usePlayerVideoSections(playerId: string, filter: VideoFilter): VideoSections {
  const getActivity = useUnseenActivity();
  const { records, status, loadMore } = useFilteredVideos({ playerId }, filter, VIDEO_PAGE_SIZE);
  const olderVideos = useRecords(buildLatestFeedbackQuery(playerId)).records.filter(
    video => matchesFilter(video, filter) && !records.some(({ id }) => id === video.id),
  );
  const newVideos = [...records, ...olderVideos].filter(getActivity);
  return {
    sections: [
      { title: 'New', videos: newVideos },
      {
        title: newVideos.length > 0 ? 'Other videos' : 'Videos',
        videos: records.filter(video => !newVideos.includes(video)),
      },
    ],
    status,
    loadMore,
  };
}
