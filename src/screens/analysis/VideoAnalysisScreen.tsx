import type { ReactNode } from 'react';
import { AnalysisWorkspace } from '../../components/analysis/AnalysisWorkspace';
import { ClipPlaceholder } from '../../components/analysis/ClipPlaceholder';
import { CommentList } from '../../components/analysis/CommentList';
import { VideoGate } from '../../components/analysis/VideoGate';
import { Screen } from '../../components/ui';
import { VideoActions } from '../../components/video/VideoActions';
import { STROKE_LABELS, type Video } from '../../domain/video/schemas';
import { formatVideoDate } from '../../domain/video/videos';
import { useCommentThreads } from '../../hooks/analysis/useAnnotations';
import { usePlayableClip } from '../../hooks/analysis/usePlayableClip';
import { useToday } from '../../hooks/common/useClock';
import { usePlayerSummary } from '../../hooks/common/usePlayers';
import { useMarkVideoSeen } from '../../hooks/video/useSeenVideos';
import type { ScreenProps } from '../../routes';

function VideoAnalysis({ video }: { video: Video }): ReactNode {
  const date = formatVideoDate(video, useToday());
  const { record: summary } = usePlayerSummary(video.playerId);
  const clipResult = usePlayableClip(video);
  const threads = useCommentThreads(video);
  useMarkVideoSeen(video);
  return (
    <Screen
      title={STROKE_LABELS[video.strokeType]}
      subtitle={summary ? `${summary.displayName} · ${date}` : date}
      headerAction={<VideoActions video={video} />}
      isScrollable={false}
    >
      {clipResult.playableClip ? (
        <AnalysisWorkspace video={video} playableClip={clipResult.playableClip} threads={threads} />
      ) : (
        <ClipPlaceholder result={clipResult} />
      )}
      {clipResult.errorMessage !== null && threads.records.length > 0 && (
        <CommentList video={video} threads={threads} />
      )}
    </Screen>
  );
}

export function VideoAnalysisScreen({ route }: ScreenProps<'VideoAnalysis'>): ReactNode {
  return (
    <VideoGate videoId={route.params.videoId}>
      {video => <VideoAnalysis key={video.id} video={video} />}
    </VideoGate>
  );
}
