import { useMemo, useState } from 'react';
import { type Group, MAX_GROUP_PLAYER_COUNT } from '../../domain/academy/groups';
import { sortByName } from '../../domain/academy/names';
import type { PlayerSummary } from '../../domain/players/summary';
import { findNextPlayer } from '../../domain/video/localClips';
import type { StrokeType } from '../../domain/video/schemas';
import type { Preference } from '../../store/preferencesSlice';
import { logBackgroundFailure } from '../../sync/video/clipLibrary';
import { useGroups } from '../academy/useGroups';
import { useViewablePlayers } from '../common/usePlayers';
import { usePreference } from '../common/usePreference';
import type { QueryStatus } from '../common/useRecords';
import { useDrafts } from './useLocalClips';

const CAPTURE_STROKE: Preference<StrokeType> = { name: 'captureStroke', defaultValue: 'forehand' };

/** The stroke that the next clip is tagged with. It stays selected between clips and restarts. */
export function useCaptureStroke(): [StrokeType, (strokeType: StrokeType) => unknown] {
  const [strokeType, storeStroke] = usePreference(CAPTURE_STROKE);
  return [strokeType, value => storeStroke(value).catch(logBackgroundFailure)];
}

export interface Lineup {
  status: QueryStatus;
  groups: Group[];
  group: Group | undefined;
  players: PlayerSummary[];
  nextPlayer: PlayerSummary | undefined;
  /** The players who have a draft of the selected stroke. */
  filmedIds: ReadonlySet<string>;
  selectGroup(groupId: string): void;
  /** Without `playerId`, the lineup continues after the latest draft. */
  selectPlayer(playerId?: string): void;
}

/** Derives who is filmed next from the drafts, so that a restart resumes at the same player. */
export function useLineup(initialPlayerId?: string): Lineup {
  const { records: summaries, status } = useViewablePlayers();
  const groups = useGroups().records.filter(({ playerIds }) => playerIds.length > 0);
  const [strokeType] = useCaptureStroke();
  const drafts = useDrafts();
  const [selectedGroupId, selectGroup] = useState<string>();
  const [selectedPlayerId, selectPlayer] = useState(initialPlayerId);

  const anchorPlayerId = initialPlayerId ?? drafts.at(-1)?.playerId ?? '';
  const group =
    groups.find(({ id }) => id === selectedGroupId) ??
    groups.find(({ playerIds }) => playerIds.includes(anchorPlayerId)) ??
    groups.at(0);
  const players = useMemo(
    () =>
      sortByName(
        summaries.filter(({ id }) => group?.playerIds.includes(id) ?? true),
        ({ displayName }) => displayName,
      ).slice(0, MAX_GROUP_PLAYER_COUNT),
    [summaries, group],
  );
  const strokeDrafts = drafts.filter(draft => draft.strokeType === strokeType);
  const filmedIds = new Set(strokeDrafts.map(({ playerId }) => playerId));
  const nextPlayer =
    players.find(({ id }) => id === selectedPlayerId) ??
    findNextPlayer(players, strokeDrafts.at(-1)?.playerId, filmedIds);
  return { status, groups, group, players, nextPlayer, filmedIds, selectGroup, selectPlayer };
}
