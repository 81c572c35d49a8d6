import { useEffect } from 'react';
import type { Video } from '../../domain/video/schemas';
import {
  getUnseenActivity,
  markVideoSeen,
  type SeenTimes,
  type VideoActivity,
} from '../../domain/video/videos';
import type { Preference } from '../../store/preferencesSlice';
import { logBackgroundFailure } from '../../sync/video/clipLibrary';
import { useAccount } from '../common/useAccount';
import { usePreference } from '../common/usePreference';

const SEEN_TIMES: Preference<SeenTimes> = { name: 'seenVideoTimes', defaultValue: {} };

/** Returns the function that tells what is new in a video since it was last opened on this device. */
export function useUnseenActivity(): (video: Video) => VideoActivity | null {
  const { userId } = useAccount();
  const [seenTimes] = usePreference(SEEN_TIMES);
  return video => getUnseenActivity(video, userId, seenTimes, Date.now());
}

export function useMarkVideoSeen(video: Video): void {
  const { userId } = useAccount();
  const [seenTimes, setSeenTimes] = usePreference(SEEN_TIMES);
  useEffect(() => {
    if (getUnseenActivity(video, userId, seenTimes, Date.now())) {
      setSeenTimes(markVideoSeen(video, userId, seenTimes, Date.now())).catch(logBackgroundFailure);
    }
  }, [video, userId, seenTimes, setSeenTimes]);
}
