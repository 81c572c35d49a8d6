import {
  type ClipTimeline,
  findTrackFrameIndex,
  toTimelineMs,
} from '../../domain/analysis/timeline';
import { findFrameIndex, getFrameAtMs } from '../../domain/clip/frames';
import { clampValue } from '../../domain/common/statistics';
import type { ClipPlayer } from './clipPlayer';

/** Progress events are too rare to end a loop on time. */
const POSITION_POLL_INTERVAL_MS = 30;
/** Two clips are realigned when one has fallen this far behind, for example after buffering. */
const MAX_DRIFT_MS = 200;

export interface PlaybackState {
  frameIndex: number;
  isPlaying: boolean;
  speed: number;
  /** `endIndex` is null until the user has chosen it. */
  loop: { startIndex: number; endIndex: number | null } | null;
}

/** The transport of a timeline. It lives outside React, so that a step seeks before anything renders. */
export interface Playback {
  timeline: ClipTimeline;
  players: readonly ClipPlayer[];
  getState(): PlaybackState;
  /** Returns the `atMs` of the displayed frame. */
  getAtMs(): number;
  subscribe(listener: () => void): () => void;
  showFrame(frameIndex: number): void;
  showTime(timeMs: number): void;
  stepFrames(frameCount: number): void;
  /** Stops on the frame that was last reported, if it is playing. */
  stopPlayback(): void;
  togglePlayback(): void;
  setSpeed(speed: number): void;
  /** Sets the loop's start, then its end, then clears it. */
  advanceLoop(): void;
  /** A `Video` element's `onEnd`. */
  handleEnd(): void;
}

/** `players` has one entry for each of the timeline's tracks. */
export function createPlayback(
  timeline: ClipTimeline,
  players: readonly ClipPlayer[],
  initialTimeMs: number,
): Playback {
  const { frameTimesMs, tracks } = timeline;
  const lastIndex = frameTimesMs.length - 1;
  const listeners = new Set<() => void>();
  let state: PlaybackState = {
    frameIndex: findFrameIndex(frameTimesMs, initialTimeMs),
    isPlaying: false,
    speed: 1,
    loop: null,
  };
  /** Counts commands, so that a position read before the latest one is discarded. */
  let commandCount = 0;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  function setState(changes: Partial<PlaybackState>): void {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  function seekToFrame(frameIndex: number): void {
    players.forEach((player, index) =>
      player.seekToFrame(findTrackFrameIndex(tracks[index], frameTimesMs[frameIndex])),
    );
    setState({ frameIndex });
  }

  function cancelPositionReads(): void {
    commandCount += 1;
    clearTimeout(pollTimer);
  }

  /** Calls `onPosition` with the frame of the clip that is furthest behind. */
  async function readPosition(
    onPosition: (frameIndex: number, driftMs: number) => void,
  ): Promise<void> {
    const expectedCommandCount = commandCount;
    const positionsMs = await Promise.all(players.map(player => player.readPositionMs()));
    if (commandCount !== expectedCommandCount) {
      return;
    }
    if (positionsMs.every(positionMs => positionMs !== null)) {
      const timesMs = positionsMs.map((positionMs, index) =>
        toTimelineMs(tracks[index], positionMs),
      );
      const earliestMs = Math.min(...timesMs);
      onPosition(findFrameIndex(frameTimesMs, earliestMs), Math.max(...timesMs) - earliestMs);
    } else {
      onPosition(state.frameIndex, 0);
    }
  }

  function pausePlayers(): void {
    cancelPositionReads();
    if (state.isPlaying) {
      // The `paused` prop arrives after a render, by when a player would have moved past its seek.
      players.forEach(player => player.pauseVideo());
      setState({ isPlaying: false });
    }
  }

  function showFrame(frameIndex: number): void {
    pausePlayers();
    seekToFrame(clampValue(frameIndex, 0, lastIndex));
  }

  function getPlayedRange(): { startIndex: number; endIndex: number; isLoop: boolean } {
    const { loop } = state;
    return loop && loop.endIndex !== null
      ? { startIndex: loop.startIndex, endIndex: loop.endIndex, isLoop: true }
      : { startIndex: 0, endIndex: lastIndex, isLoop: false };
  }

  function schedulePoll(): void {
    pollTimer = setTimeout(() => readPosition(followPosition), POSITION_POLL_INTERVAL_MS);
  }

  function followPosition(frameIndex: number, driftMs: number): void {
    if (frameIndex >= getPlayedRange().endIndex) {
      handleEnd();
      return;
    }
    if (driftMs > MAX_DRIFT_MS) {
      seekToFrame(frameIndex);
    } else {
      setState({ frameIndex });
    }
    schedulePoll();
  }

  function startPlayback(): void {
    cancelPositionReads();
    const { startIndex, endIndex } = getPlayedRange();
    if (state.frameIndex < startIndex || state.frameIndex >= endIndex) {
      seekToFrame(startIndex);
    }
    setState({ isPlaying: true });
    schedulePoll();
  }

  function handleEnd(): void {
    if (!state.isPlaying) {
      return;
    }
    const { startIndex, endIndex, isLoop } = getPlayedRange();
    if (isLoop) {
      seekToFrame(startIndex);
      startPlayback();
      // A player that reached the end of its file has stopped, although its `paused` prop is false.
      players.forEach(player => player.resumeVideo());
    } else {
      showFrame(endIndex);
    }
  }

  return {
    timeline,
    players,
    showFrame,
    handleEnd,
    getState: () => state,
    getAtMs: () => getFrameAtMs(frameTimesMs, state.frameIndex),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    showTime: timeMs => showFrame(findFrameIndex(frameTimesMs, timeMs)),
    stepFrames: frameCount => showFrame(state.frameIndex + frameCount),
    setSpeed: speed => setState({ speed }),
    stopPlayback() {
      if (state.isPlaying) {
        showFrame(state.frameIndex);
      }
    },
    togglePlayback() {
      if (state.isPlaying) {
        pausePlayers();
        // A paused player can display either neighbour of its position. The seek settles which.
        void readPosition(seekToFrame);
      } else {
        startPlayback();
      }
    },
    advanceLoop() {
      const { loop, frameIndex } = state;
      if (!loop) {
        setState({ loop: { startIndex: frameIndex, endIndex: null } });
      } else if (loop.endIndex !== null) {
        setState({ loop: null });
      } else {
        // The same frame twice selects the whole clip.
        const bounds =
          frameIndex === loop.startIndex ? [0, lastIndex] : [frameIndex, loop.startIndex];
        setState({ loop: { startIndex: Math.min(...bounds), endIndex: Math.max(...bounds) } });
        startPlayback();
      }
    },
  };
}
