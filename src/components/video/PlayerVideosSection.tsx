import type { ReactNode } from 'react';
import { isStaffRole } from '../../domain/account/user';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useCurrentUser } from '../../hooks/common/useUser';
import { usePlayerVideos } from '../../hooks/video/useVideos';
import { AppText, Button, Column, QueryState, Section } from '../ui';
import { VideoCard } from './VideoCard';

const PREVIEW_COUNT = 3;

/** A player's latest videos, for their profile and their parent's Child tab. */
export function PlayerVideosSection({ playerId }: { playerId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { role } = useCurrentUser();
  const { records: videos, status } = usePlayerVideos(playerId, PREVIEW_COUNT + 1);
  const listAction = {
    label: 'All videos',
    onPress: () => navigation.navigate('PlayerVideos', { playerId }),
  };
  return (
    <Section title="Videos" action={videos.length > PREVIEW_COUNT ? listAction : undefined}>
      <Column gap="sm">
        {videos.slice(0, PREVIEW_COUNT).map(video => (
          <VideoCard key={video.id} video={video} />
        ))}
        {videos.length === 0 && (
          <QueryState status={status} shimmerHeights={[110]}>
            <AppText color="textMuted">No strokes filmed yet.</AppText>
          </QueryState>
        )}
      </Column>
      {isStaffRole(role) && (
        <Button
          variant="secondary"
          icon="video"
          label="Record a stroke"
          onPress={() => navigation.navigate('VideoCapture', { playerId })}
        />
      )}
    </Section>
  );
}
