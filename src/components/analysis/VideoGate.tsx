import type { ReactNode } from 'react';
import type { Video } from '../../domain/video/schemas';
import { useVideo } from '../../hooks/video/useVideos';
import { QueryState, Screen } from '../ui';

interface Props {
  videoId: string;
  children(video: Video): ReactNode;
}

/** Renders a loading or unavailable screen until the video is known, and again if it is deleted. */
export function VideoGate({ videoId, children }: Props): ReactNode {
  const { record, status } = useVideo(videoId);
  return record ? (
    children(record)
  ) : (
    <Screen title="Video">
      <QueryState status={status === 'ready' ? 'refused' : status} />
    </Screen>
  );
}
