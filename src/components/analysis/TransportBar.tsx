import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Playback } from '../../hooks/analysis/playback';
import { usePlaybackState } from '../../hooks/analysis/usePlayback';
import { colors, radii, spacing, tones } from '../../theme';
import { AppText, Icon, Row, Touchable } from '../ui';
import { ANALYSIS_ICONS } from './analysisIcons';

const SPEEDS = [0.25, 0.5, 1];
const MAX_FONT_SCALE = 1.3;

export function TransportBar({ playback }: { playback: Playback }): ReactNode {
  const isPlaying = usePlaybackState(playback, state => state.isPlaying);
  const currentSpeed = usePlaybackState(playback, state => state.speed);
  const loop = usePlaybackState(playback, state => state.loop);
  const activeLoopLabel = loop?.endIndex === null ? 'Loop to here' : 'Stop loop';
  return (
    <Row gap="xs" justify="space-between" style={styles.bar}>
      <Row gap="none" role="radiogroup" aria-label="Speed" style={styles.side}>
        {SPEEDS.map(speed => (
          <Touchable
            key={speed}
            role="radio"
            aria-checked={speed === currentSpeed}
            onPress={() => playback.setSpeed(speed)}
            style={[styles.speed, speed === currentSpeed && styles.selectedSpeed]}
          >
            <AppText
              variant="captionStrong"
              color={speed === currentSpeed ? 'accent' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {`${speed}×`}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <Touchable
        aria-label={isPlaying ? 'Pause' : 'Play'}
        onPress={playback.togglePlayback}
        style={styles.playButton}
      >
        <Icon icon={isPlaying ? ANALYSIS_ICONS.pause : ANALYSIS_ICONS.play} color="background" />
      </Touchable>
      <Row justify="flex-end" style={[styles.side, styles.shrinking]}>
        <Touchable
          onPress={playback.advanceLoop}
          style={[styles.loop, styles.shrinking, loop && styles.activeLoop]}
        >
          <Icon icon={ANALYSIS_ICONS.loop} size={18} color={loop ? 'water' : 'textSecondary'} />
          <AppText
            variant="captionStrong"
            color={loop ? 'water' : 'textSecondary'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {loop ? activeLoopLabel : 'Loop from here'}
          </AppText>
        </Touchable>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  side: { flexGrow: 1 },
  shrinking: { flexShrink: 1 },
  speed: { alignItems: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.control },
  selectedSpeed: { backgroundColor: colors.accentFill },
  playButton: { alignItems: 'center', borderRadius: radii.pill, backgroundColor: colors.text },
  loop: {
    width: 134,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  activeLoop: { backgroundColor: tones.water.background },
});
