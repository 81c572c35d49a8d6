import { useVideoBackgroundWork } from '../../hooks/video/useVideoBackgroundWork';
import { PlayerVideosScreen } from '../../screens/video/PlayerVideosScreen';
import { VideoCaptureScreen } from '../../screens/video/VideoCaptureScreen';
import { VideoReviewScreen } from '../../screens/video/VideoReviewScreen';
import { VideoScreen } from '../../screens/video/VideoScreen';
import type { Feature } from '../feature';

function VideoBackgroundTask(): null {
  useVideoBackgroundWork();
  return null;
}

export const videoFeature: Feature = {
  screens: { Video: VideoScreen, PlayerVideos: PlayerVideosScreen },
  fullScreens: { VideoCapture: VideoCaptureScreen, VideoReview: VideoReviewScreen },
  BackgroundTask: VideoBackgroundTask,
};
