import { type ReactNode, useRef } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clampValue } from '../../domain/common/statistics';
import { useServices } from '../../hooks/common/useServices';
import { colors, type ColorToken, radii, spacing } from '../../theme';
import { AppText, Column, Row } from '../ui';

const THUMB_SIZE = 28;
const STOP_SIZE = 12;
const TRACK_HEIGHT = 4;
/** A touch that moves further sideways is a drag, and one that moves further down is a scroll. */
const TOUCH_SLOP = 10;
const MAX_TAP_DURATION_MS = 10_000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  label: string;
  stepLabels: readonly string[];
  /** From 1 to the number of steps; null until the user chooses. */
  value: number | null;
  onChange(value: number): void;
  color: ColorToken;
  errorMessage?: string;
}

/** A slider with named steps and an empty state. It takes a tap, a drag or a screen reader's swipe. */
export function StepSlider({
  label,
  stepLabels,
  value,
  onChange,
  color,
  errorMessage,
}: Props): ReactNode {
  const { haptics } = useServices();
  const trackWidth = useRef(1);
  const stepCount = stepLabels.length;
  const valueText = value === null ? null : stepLabels[value - 1];

  function selectStep(step: number): void {
    const nextValue = clampValue(step, 1, stepCount);
    if (nextValue !== value) {
      haptics.triggerFeedback('selection');
      onChange(nextValue);
    }
  }
  const selectPosition = ({ x }: { x: number }): void =>
    selectStep(Math.ceil((x / trackWidth.current) * stepCount));
  const handleAction = ({ nativeEvent }: AccessibilityActionEvent): void =>
    selectStep((value ?? 0) + (nativeEvent.actionName === 'increment' ? 1 : -1));
  const gesture = useCompetingGestures(
    usePanGesture({
      activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
      failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
      onActivate: selectPosition,
      onUpdate: selectPosition,
    }),
    useTapGesture({
      maxDistance: TOUCH_SLOP,
      maxDuration: MAX_TAP_DURATION_MS,
      onActivate: selectPosition,
    }),
  );
  const trackInset = `${50 / stepCount}%` as const;

  return (
    <Column gap="none">
      <Row justify="space-between" isWrapping>
        <AppText variant="bodyStrong">{label}</AppText>
        {errorMessage ? (
          <AppText role="alert" variant="caption" color="red">
            {errorMessage}
          </AppText>
        ) : (
          <AppText aria-hidden variant="bodyStrong" color={color}>
            {valueText}
          </AppText>
        )}
      </Row>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // iOS derives the adjustable trait from this value only, not from role="slider".
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={value === null ? 0 : 1}
          aria-valuemax={stepCount}
          aria-valuenow={value ?? 0}
          aria-valuetext={valueText ?? 'Not answered'}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAction}
          onLayout={event => (trackWidth.current = event.nativeEvent.layout.width)}
          style={styles.control}
        >
          <View style={[styles.track, { left: trackInset, right: trackInset }]} />
          {stepLabels.map((stepLabel, index) => {
            const isSelected = index + 1 === value;
            return (
              <View key={stepLabel} style={styles.step}>
                <View style={[styles.thumb, isSelected && { backgroundColor: colors[color] }]}>
                  {isSelected ? (
                    <AppText variant="captionStrong" color="textOnAccent" maxFontSizeMultiplier={1}>
                      {value}
                    </AppText>
                  ) : (
                    <View style={styles.stop} />
                  )}
                </View>
                <AppText
                  isCentered
                  variant="micro"
                  color={isSelected ? 'text' : 'textMuted'}
                  maxFontSizeMultiplier={1.1}
                >
                  {stepLabel}
                </AppText>
              </View>
            );
          })}
        </View>
      </GestureDetector>
    </Column>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', marginHorizontal: -spacing.sm, paddingVertical: spacing.xs },
  track: {
    position: 'absolute',
    top: spacing.xs + (THUMB_SIZE - TRACK_HEIGHT) / 2,
    height: TRACK_HEIGHT,
    backgroundColor: colors.borderStrong,
  },
  step: { flex: 1, alignItems: 'center', gap: spacing.xs },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  stop: {
    width: STOP_SIZE,
    height: STOP_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
    backgroundColor: colors.background,
  },
});
