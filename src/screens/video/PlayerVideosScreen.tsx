import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../../components/ui';
import { VideoBrowser } from '../../components/video/VideoBrowser';
import { usePlayerSummary } from '../../hooks/common/usePlayers';
import type { ScreenProps } from '../../routes';

export function PlayerVideosScreen({ route }: ScreenProps<'PlayerVideos'>): ReactNode {
  const { playerId } = route.params;
  const { record: player } = usePlayerSummary(playerId);
  return (
    <Screen title="Videos" subtitle={player?.displayName} isScrollable={false}>
      <VideoBrowser
        playerId={playerId}
        emptyState={
          <EmptyState
            icon="video"
            title="No strokes filmed yet"
            message="Clips appear here when the player or a coach uploads them."
          />
        }
      />
    </Screen>
  );
}
