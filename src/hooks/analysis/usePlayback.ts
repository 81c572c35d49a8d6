import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import type { ClipTimeline } from '../../domain/analysis/timeline';
import { useAppNavigation } from '../common/useAppNavigation';
import type { ClipPlayer } from './clipPlayer';
import { createPlayback, type Playback, type PlaybackState } from './playback';

interface PlaybackOptions {
  timeline: ClipTimeline;
  players: ClipPlayer[];
  initialTimeMs: number;
}

/** A new `options` object starts a new playback. It stops when the screen loses focus. */
export function usePlayback(options: PlaybackOptions): Playback {
  const navigation = useAppNavigation();
  const playback = useMemo(
    () => createPlayback(options.timeline, options.players, options.initialTimeMs),
    [options],
  );
  useEffect(() => playback.showFrame(playback.getState().frameIndex), [playback]);
  useFocusEffect(useCallback(() => playback.stopPlayback, [playback]));
  // On iOS 26 a swipe anywhere goes back, which would take over scrubbing and drawing.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
  return playback;
}

/** Renders again only when the selected value changes. */
export function usePlaybackState<Value>(
  playback: Playback,
  selectValue: (state: PlaybackState) => Value,
): Value {
  return useSyncExternalStore(playback.subscribe, () => selectValue(playback.getState()));
}

/** Returns the entry for the paused frame. Nothing is returned during playback, where it would flash. */
export function usePausedFrameValue<Value>(
  playback: Playback,
  valuesByFrame: ReadonlyMap<number, Value>,
): Value | undefined {
  return usePlaybackState(playback, state =>
    state.isPlaying ? undefined : valuesByFrame.get(state.frameIndex),
  );
}
