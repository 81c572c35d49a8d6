import { type ReactNode, useMemo, useState } from 'react';
import { isStaffRole } from '../../domain/account/user';
import { buildNewVideo, matchesFilter, type VideoFilter } from '../../domain/video/videos';
import { useViewablePlayers } from '../../hooks/common/usePlayers';
import { useCurrentUser } from '../../hooks/common/useUser';
import { usePendingUploads } from '../../hooks/video/useLocalClips';
import { usePlayerVideoSections, useStaffVideoSections } from '../../hooks/video/useVideoSections';
import { EmptyState } from '../ui';
import { DraftsBanner } from './DraftsBanner';
import { VideoFilterBar } from './VideoFilterBar';
import { type VideoListOptions, VideoSectionList } from './VideoSectionList';

function StaffVideoList(options: VideoListOptions): ReactNode {
  return <VideoSectionList {...options} {...useStaffVideoSections(options.filter)} />;
}

function PlayerVideoList({
  playerId,
  ...options
}: VideoListOptions & { playerId: string }): ReactNode {
  return <VideoSectionList {...options} {...usePlayerVideoSections(playerId, options.filter)} />;
}

interface Props {
  /** Null lists all the players of a coach or director. */
  playerId: string | null;
  emptyState: ReactNode;
}

/** A filterable, paged list of videos. */
export function VideoBrowser({ playerId, emptyState }: Props): ReactNode {
  const user = useCurrentUser();
  const { records: summaries } = useViewablePlayers();
  const playerNames = useMemo(
    () => new Map(summaries.map(({ id, displayName }) => [id, displayName])),
    [summaries],
  );
  const defaultFilter: VideoFilter = { playerId, strokeType: null };
  const [selectedFilter, setFilter] = useState(defaultFilter);
  const playerName = playerNames.get(selectedFilter.playerId ?? '');
  // The player filter clears when access to that player ends.
  const filter = playerName ? selectedFilter : { ...selectedFilter, playerId };
  const isFiltered = filter.playerId !== playerId || filter.strokeType !== null;

  const listProps: VideoListOptions = {
    filter,
    playerNames: playerId ? undefined : playerNames,
    // A filter never hides an upload, because a failed one needs attention.
    uploads: usePendingUploads()
      .filter(clip => matchesFilter(clip, defaultFilter))
      .map(clip => buildNewVideo(clip, user.id)),
    header: <DraftsBanner />,
    emptyState: isFiltered ? (
      <EmptyState
        icon="search"
        title="No videos match"
        message="Nothing has been filmed for this filter yet."
        action={{ label: 'Show all videos', onPress: () => setFilter(defaultFilter) }}
      />
    ) : (
      emptyState
    ),
  };
  return (
    <>
      <VideoFilterBar
        filter={filter}
        hasPlayerFilter={playerId === null}
        playerName={playerName}
        onChange={setFilter}
      />
      {playerId === null || isStaffRole(user.role) ? (
        <StaffVideoList {...listProps} />
      ) : (
        <PlayerVideoList {...listProps} playerId={playerId} />
      )}
    </>
  );
}
