import type { ReactNode } from 'react';
import { formatCount } from '../../domain/common/format';
import { isUploadPending } from '../../domain/video/localClips';
import type { Video } from '../../domain/video/schemas';
import type { VideoActivity } from '../../domain/video/videos';
import { useLocalClip } from '../../hooks/video/useLocalClips';
import { useUnseenActivity } from '../../hooks/video/useSeenVideos';
import { AppText, Badge, Card, Icon, Row } from '../ui';
import { UploadCard } from './UploadCard';
import { videoCardStyles, VideoSummary } from './VideoSummary';

const ACTIVITY_LABELS: Record<VideoActivity, string> = {
  feedback: 'New',
  reply: 'Reply',
  clip: 'New clip',
};

interface Props {
  video: Video;
  playerName?: string;
}

export function VideoCard({ video, playerName }: Props): ReactNode {
  const localClip = useLocalClip(video.id);
  const activity = useUnseenActivity()(video);
  if (localClip && isUploadPending(localClip)) {
    return <UploadCard key={video.id} video={video} clip={localClip} playerName={playerName} />;
  }
  const color = video.feedbackCount > 0 ? 'textSecondary' : 'textMuted';
  return (
    <Card style={videoCardStyles.card}>
      <VideoSummary video={video} playerName={playerName}>
        <Row isWrapping>
          {video.status !== 'ready' && !localClip && (
            <Badge label="Not uploaded yet" tone="amber" />
          )}
          {activity && <Badge label={ACTIVITY_LABELS[activity]} tone="green" />}
          <Row gap="xs">
            <Icon icon="chat" size={16} color={color} />
            <AppText variant="caption" color={color}>
              {video.feedbackCount > 0
                ? formatCount(video.feedbackCount, 'coach comment')
                : 'No feedback yet'}
            </AppText>
          </Row>
        </Row>
      </VideoSummary>
    </Card>
  );
}
