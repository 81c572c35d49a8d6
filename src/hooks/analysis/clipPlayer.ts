import type { VideoRef } from 'react-native-video';
import { findFrameIndex, getSeekTimeSec } from '../../domain/clip/frames';
import type { ClipInfo } from '../../domain/clip/schemas';

/** iOS sends no `onSeek` for a seek to the current position, and Android can merge two. */
const SEEK_TIMEOUT_MS = 250;
/** Seeks with less time between them form a burst. */
const BURST_GAP_MS = 120;
/** Players skip a seek to the same position. This offset stays inside the frame. */
const REPEAT_OFFSET_SEC = 0.0001;

type VideoHandle = Pick<VideoRef, 'seek' | 'pause' | 'resume' | 'getCurrentPosition'>;

/** Drives one `Video` element by frame index. */
export interface ClipPlayer {
  setHandle(handle: VideoHandle | null): void;
  setIsLoaded(isLoaded: boolean): void;
  /** The element's `onSeek`. */
  finishSeek(): void;
  seekToFrame(frameIndex: number): void;
  pauseVideo(): void;
  resumeVideo(): void;
  /** Resolves to null while the position is unknown or about to change. */
  readPositionMs(): Promise<number | null>;
}

/**
 * Keeps one seek in flight and then sends only the latest target. Each new seek cancels the one
 * before it, so without this the picture freezes during a scrub.
 */
export function createClipPlayer(clip: ClipInfo, platform: string): ClipPlayer {
  let handle: VideoHandle | null = null;
  let isLoaded = false;
  let targetIndex = 0;
  let isTargetSent = false;
  let isSending = false;
  let seekTimer: ReturnType<typeof setTimeout> | undefined;
  let burstTimer: ReturnType<typeof setTimeout> | undefined;
  let burstSeekCount = 0;

  function resetBurst(): void {
    clearTimeout(burstTimer);
    burstSeekCount = 0;
  }

  /** A busy compositor can drop the last frame of a burst, and a paused player never sends it again. */
  function finishBurst(): void {
    if (burstSeekCount > 1 && isLoaded) {
      handle?.seek(getSeekTimeSec(clip, targetIndex, platform) + REPEAT_OFFSET_SEC);
    }
    resetBurst();
  }

  function sendSeek(): void {
    if (handle && isLoaded && !isTargetSent && seekTimer === undefined) {
      isTargetSent = true;
      burstSeekCount += 1;
      clearTimeout(burstTimer);
      seekTimer = setTimeout(finishSeek, SEEK_TIMEOUT_MS);
      isSending = true;
      handle.seek(getSeekTimeSec(clip, targetIndex, platform));
      isSending = false;
    }
  }

  function finishSeek(): void {
    // An `onSeek` from inside `seek` acknowledges the request; the frame has not changed yet.
    if (!isSending && seekTimer !== undefined) {
      clearTimeout(seekTimer);
      seekTimer = undefined;
      burstTimer = setTimeout(finishBurst, BURST_GAP_MS);
      sendSeek();
    }
  }

  return {
    finishSeek,
    setHandle(newHandle) {
      handle = newHandle;
    },
    setIsLoaded(newIsLoaded) {
      // A source that loads again starts at 0, so it needs the target again.
      isTargetSent &&= isLoaded;
      isLoaded = newIsLoaded;
      sendSeek();
    },
    seekToFrame(frameIndex) {
      targetIndex = frameIndex;
      isTargetSent = false;
      sendSeek();
    },
    pauseVideo: () => handle?.pause(),
    resumeVideo: () => handle?.resume(),
    async readPositionMs() {
      if (!handle || !isLoaded || seekTimer !== undefined) {
        return null;
      }
      // Only a playing clip is read, and a repeated seek would rewind it.
      resetBurst();
      const previousTargetIndex = targetIndex;
      // The native call rejects once its player is released.
      const positionSec = await handle.getCurrentPosition().catch(() => null);
      if (positionSec === null || seekTimer !== undefined || targetIndex !== previousTargetIndex) {
        return null;
      }
      // Android returns whole milliseconds as a 32-bit float, which can fall just before a frame.
      const positionMs = Math.round(positionSec * 1000);
      targetIndex = findFrameIndex(clip.frameTimesMs, positionMs);
      return positionMs;
    },
  };
}
