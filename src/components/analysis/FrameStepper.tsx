import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import type { Playback } from '../../hooks/analysis/playback';
import { usePlaybackState } from '../../hooks/analysis/usePlayback';
import { useServices } from '../../hooks/common/useServices';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { Icon, Row, Touchable } from '../ui';
import { ANALYSIS_ICONS } from './analysisIcons';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;
const POINTS_PER_FRAME = 10;
const MAJOR_TICK_INTERVAL = 5;

function StepButton({ playback, direction }: { playback: Playback; direction: 1 | -1 }): ReactNode {
  const [isRepeating, setIsRepeating] = useState(false);
  useEffect(() => {
    const timer = isRepeating
      ? setInterval(() => playback.stepFrames(direction), REPEAT_INTERVAL_MS)
      : undefined;
    return () => clearInterval(timer);
  }, [isRepeating, playback, direction]);
  return (
    <Touchable
      aria-label={direction > 0 ? 'Next frame' : 'Previous frame'}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => playback.stepFrames(direction)}
      onLongPress={() => {
        playback.stepFrames(direction);
        setIsRepeating(true);
      }}
      onPressOut={() => setIsRepeating(false)}
      style={styles.stepButton}
    >
      <Icon
        icon={direction > 0 ? ANALYSIS_ICONS.nextFrame : ANALYSIS_ICONS.previousFrame}
        size={24}
        color="text"
      />
    </Touchable>
  );
}

/** One tick for each frame, under a fixed needle. */
function JogRuler({ playback }: { playback: Playback }): ReactNode {
  const [width, setWidth] = useState(0);
  const frameIndex = usePlaybackState(playback, state => state.frameIndex);
  const frameCount = playback.timeline.frameTimesMs.length;
  const sideTickCount = Math.floor(width / 2 / POINTS_PER_FRAME);
  const tickPath = Array.from(
    { length: 2 * sideTickCount + 1 },
    (_, index) => frameIndex - sideTickCount + index,
  )
    .filter(index => index >= 0 && index < frameCount)
    .map(index => {
      const length = index % MAJOR_TICK_INTERVAL === 0 ? 18 : 8;
      return `M${width / 2 + (index - frameIndex) * POINTS_PER_FRAME} ${(MIN_TOUCH_SIZE - length) / 2}v${length}`;
    })
    .join('');
  return (
    <View
      accessible
      role="slider"
      aria-label="Jog strip"
      aria-valuemin={1}
      aria-valuemax={frameCount}
      aria-valuenow={frameIndex + 1}
      aria-valuetext={`Frame ${frameIndex + 1}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={event =>
        playback.stepFrames(event.nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={MIN_TOUCH_SIZE}>
        <Path
          d={tickPath}
          stroke={colors.textMuted}
          strokeOpacity={0.7}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <Path
          d={`M${width / 2} 8v28`}
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

/** The step buttons, with a jog strip between them. */
export function FrameStepper({ playback }: { playback: Playback }): ReactNode {
  const { haptics } = useServices();
  const appliedFrameCount = useRef(0);
  const pan = usePanGesture({
    minDistance: 2,
    onBegin: () => {
      appliedFrameCount.current = 0;
    },
    onUpdate: ({ translationX }) => {
      const frameCount = Math.round(-translationX / POINTS_PER_FRAME);
      if (frameCount !== appliedFrameCount.current) {
        playback.stepFrames(frameCount - appliedFrameCount.current);
        appliedFrameCount.current = frameCount;
        haptics.triggerFeedback('selection');
      }
    },
  });
  return (
    <Row gap="none" style={styles.stepper}>
      <StepButton playback={playback} direction={-1} />
      <View style={styles.jogStrip}>
        <GestureDetector gesture={pan}>
          <View collapsable={false}>
            <JogRuler playback={playback} />
          </View>
        </GestureDetector>
      </View>
      <StepButton playback={playback} direction={1} />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: {
    marginTop: spacing.xs,
    marginHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  stepButton: { width: 60, alignItems: 'center', backgroundColor: colors.card },
  jogStrip: { flex: 1 },
});
