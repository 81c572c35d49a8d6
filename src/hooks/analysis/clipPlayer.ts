import type { VideoRef } from 'react-native-video';
import { findFrameIndex, getSeekTimeSec } from '../../domain/clip/frames';
import type { ClipInfo } from '../../domain/clip/schemas';

/** iOS sends no `onSeek` for a seek to the current position, and Android can merge two. */
const SEEK_TIMEOUT_MS = 250;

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

  function sendSeek(): void {
    if (handle && isLoaded && !isTargetSent && seekTimer === undefined) {
      isTargetSent = true;
      seekTimer = setTimeout(finishSeek, SEEK_TIMEOUT_MS);
      isSending = true;
      handle.seek(getSeekTimeSec(clip, targetIndex, platform));
      isSending = false;
    }
  }

  function finishSeek(): void {
    // An `onSeek` from inside `seek` acknowledges the request; the frame has not changed yet.
    if (!isSending) {
      clearTimeout(seekTimer);
      seekTimer = undefined;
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
      const previousTargetIndex = targetIndex;
      // The native call rejects once its player is released.
      const positionSec = await handle.getCurrentPosition().catch(() => null);
      if (positionSec === null || seekTimer !== undefined || targetIndex !== previousTargetIndex) {
        return null;
      }
      targetIndex = findFrameIndex(clip.frameTimesMs, positionSec * 1000);
      return positionSec * 1000;
    },
  };
}
