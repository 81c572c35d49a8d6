import { type ReactNode, useState } from 'react';
import { ClipPlaceholder } from '../../components/analysis/ClipPlaceholder';
import { ComparisonPicker } from '../../components/analysis/ComparisonPicker';
import { ComparisonWorkspace } from '../../components/analysis/ComparisonWorkspace';
import { VideoGate } from '../../components/analysis/VideoGate';
import { IconButton, Screen } from '../../components/ui';
import type { Video } from '../../domain/video/schemas';
import { useComparedClip } from '../../hooks/analysis/useComparedClip';
import { useViewablePlayers } from '../../hooks/common/usePlayers';
import type { ScreenProps } from '../../routes';

function Comparison({
  firstVideo,
  secondVideo,
}: {
  firstVideo: Video;
  secondVideo: Video;
}): ReactNode {
  const first = useComparedClip(firstVideo);
  const second = useComparedClip(secondVideo);
  return first.comparedClip && second.comparedClip ? (
    <ComparisonWorkspace first={first.comparedClip} second={second.comparedClip} />
  ) : (
    <ClipPlaceholder result={first.errorMessage ? first : second} />
  );
}

export function VideoComparisonScreen({ route }: ScreenProps<'VideoComparison'>): ReactNode {
  const { records: players } = useViewablePlayers();
  const [chosenVideo, setChosenVideo] = useState<Video | null>(null);
  // The route guards only the first clip's player.
  const secondVideo = players.some(({ id }) => id === chosenVideo?.playerId) ? chosenVideo : null;
  return (
    <VideoGate videoId={route.params.videoId}>
      {firstVideo => (
        <Screen
          title={secondVideo ? 'Compare' : 'Compare with'}
          headerAction={
            secondVideo && (
              <IconButton
                icon="swap"
                label="Choose another clip"
                onPress={() => setChosenVideo(null)}
              />
            )
          }
          isScrollable={false}
        >
          {secondVideo ? (
            <Comparison firstVideo={firstVideo} secondVideo={secondVideo} />
          ) : (
            <ComparisonPicker firstVideo={firstVideo} onSelect={setChosenVideo} />
          )}
        </Screen>
      )}
    </VideoGate>
  );
}
