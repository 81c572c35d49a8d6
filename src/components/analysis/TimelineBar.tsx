import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { clusterTimes } from '../../domain/analysis/comments';
import { findNearestFrameIndex, formatClipTime } from '../../domain/clip/frames';
import type { Playback } from '../../hooks/analysis/playback';
import { usePlaybackState } from '../../hooks/analysis/usePlayback';
import { colors, MIN_TOUCH_SIZE, radii } from '../../theme';
import { AppText, Icon } from '../ui';

/** Leaves room for a marker at either end, and keeps the thumb clear of the system's edge swipe. */
const TRACK_INSET = 26;
const TRACK_CENTER = 40;
const THUMB_SIZE = 14;
const DRAG_THRESHOLD = 6;

interface Props {
  playback: Playback;
  /** The times of the frames that have comments, ascending. */
  commentTimesMs?: readonly number[];
  phaseTicks: readonly { timeMs: number; isContact: boolean }[];
}

interface PartProps {
  playback: Playback;
  toOffset(timeMs: number): number;
}

/** Comments too close for separate targets share a marker, and each tap goes to the next of them. */
function CommentMarker({
  playback,
  toOffset,
  timesMs,
}: PartProps & { timesMs: number[] }): ReactNode {
  const activeIndex = usePlaybackState(playback, state =>
    state.isPlaying ? -1 : timesMs.indexOf(playback.timeline.frameTimesMs[state.frameIndex]),
  );
  function showNextComment(): void {
    const currentMs = playback.timeline.frameTimesMs[playback.getState().frameIndex];
    playback.showTime(timesMs[(timesMs.indexOf(currentMs) + 1) % timesMs.length]);
  }
  const tap = useTapGesture({ onActivate: showNextComment });
  const isActive = activeIndex >= 0;
  const color = isActive ? 'textOnAccent' : 'accent';
  const [firstTime, lastTime] = [timesMs[0], timesMs[timesMs.length - 1]].map(formatClipTime);
  return (
    <View style={[styles.markerPosition, { left: toOffset(timesMs[0]) - MIN_TOUCH_SIZE / 2 }]}>
      <GestureDetector gesture={tap}>
        <View
          accessible
          role="button"
          tabIndex={0}
          aria-label={
            timesMs.length > 1
              ? `Comments from ${firstTime} to ${lastTime}`
              : `Comment at ${firstTime}`
          }
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={showNextComment}
          onAccessibilityTap={showNextComment}
          style={styles.markerTarget}
        >
          <View style={[styles.marker, isActive && styles.activeMarker]}>
            {timesMs.length > 1 ? (
              <AppText variant="micro" color={color} maxFontSizeMultiplier={1}>
                {isActive ? `${activeIndex + 1}/${timesMs.length}` : timesMs.length}
              </AppText>
            ) : (
              <Icon icon="chat" size={14} color={color} />
            )}
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

function Playhead({ playback, toOffset }: PartProps): ReactNode {
  const frameIndex = usePlaybackState(playback, state => state.frameIndex);
  const loop = usePlaybackState(playback, state => state.loop);
  const [offset, loopStart, loopEnd] = [frameIndex, loop?.startIndex, loop?.endIndex].map(index =>
    toOffset(playback.timeline.frameTimesMs[index ?? frameIndex]),
  );
  return (
    <>
      {loop && (
        <View
          style={[
            styles.loop,
            { left: Math.min(loopStart, loopEnd), width: Math.abs(loopEnd - loopStart) },
          ]}
        />
      )}
      <View style={[styles.thumb, { transform: [{ translateX: offset }] }]} />
    </>
  );
}

export function TimelineBar({ playback, commentTimesMs = [], phaseTicks }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const { frameTimesMs } = playback.timeline;
  const startMs = frameTimesMs[0];
  const msPerPoint =
    Math.max(1, frameTimesMs[frameTimesMs.length - 1] - startMs) /
    Math.max(1, width - 2 * TRACK_INSET);
  const toOffset = (timeMs: number): number => TRACK_INSET + (timeMs - startMs) / msPerPoint;
  function seekToTouch({ x }: { x: number }): void {
    playback.showFrame(
      findNearestFrameIndex(frameTimesMs, startMs + (x - TRACK_INSET) * msPerPoint),
    );
  }
  const pan = usePanGesture({
    minDistance: DRAG_THRESHOLD,
    onActivate: seekToTouch,
    onUpdate: seekToTouch,
  });
  const tap = useTapGesture({ onActivate: seekToTouch });

  return (
    <GestureDetector gesture={pan}>
      <View
        testID="timeline"
        style={styles.bar}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <GestureDetector gesture={tap}>
          <View collapsable={false} style={styles.bar}>
            <View style={styles.track} />
            {phaseTicks.map(({ timeMs, isContact }, index) => (
              <View
                key={index}
                style={[
                  styles.phaseTick,
                  isContact && styles.contactTick,
                  { left: toOffset(timeMs) - 1 },
                ]}
              />
            ))}
            {commentTimesMs.map(timeMs => (
              <View key={timeMs} style={[styles.commentTick, { left: toOffset(timeMs) - 1 }]} />
            ))}
            <Playhead playback={playback} toOffset={toOffset} />
          </View>
        </GestureDetector>
        {width > 0 &&
          clusterTimes(commentTimesMs, MIN_TOUCH_SIZE * msPerPoint).map(timesMs => (
            <CommentMarker
              key={timesMs[0]}
              playback={playback}
              toOffset={toOffset}
              timesMs={timesMs}
            />
          ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: { height: TRACK_CENTER + THUMB_SIZE },
  track: {
    position: 'absolute',
    top: TRACK_CENTER - 2,
    left: TRACK_INSET,
    right: TRACK_INSET,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  thumb: {
    position: 'absolute',
    top: TRACK_CENTER - THUMB_SIZE / 2,
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  loop: {
    position: 'absolute',
    top: TRACK_CENTER - 8,
    height: 16,
    borderWidth: 2,
    borderRadius: 4,
    borderColor: colors.water,
  },
  phaseTick: {
    position: 'absolute',
    top: TRACK_CENTER - 2,
    width: 2,
    height: 9,
    backgroundColor: colors.textMuted,
  },
  contactTick: { height: 12, backgroundColor: colors.amber },
  commentTick: {
    position: 'absolute',
    top: TRACK_CENTER - 10,
    width: 2,
    height: 8,
    backgroundColor: colors.accent,
  },
  markerPosition: { position: 'absolute', top: 0 },
  markerTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingTop: 7,
  },
  marker: {
    minWidth: 24,
    height: 24,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentFill,
  },
  activeMarker: { backgroundColor: colors.accent },
});
