import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { STROKE_LABELS, type Video } from '../../domain/video/schemas';
import { formatVideoDate } from '../../domain/video/videos';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useToday } from '../../hooks/common/useClock';
import { spacing } from '../../theme';
import { AppText, Column, Touchable } from '../ui';
import { VideoThumbnail } from './VideoThumbnail';

interface Props {
  video: Video;
  /** Leads the title in a list of several players. */
  playerName?: string;
  /** Replaces the default action, which opens the analysis. */
  onPress?(): void;
  children?: ReactNode;
}

/** A video's thumbnail, stroke and date as one control, with `children` under the date. */
export function VideoSummary({ video, playerName, onPress, children }: Props): ReactNode {
  const navigation = useAppNavigation();
  const dateLabel = formatVideoDate(video, useToday());
  const strokeLabel = STROKE_LABELS[video.strokeType];
  const openAnalysis = (): void =>
    navigation.navigate('VideoAnalysis', { playerId: video.playerId, videoId: video.id });
  return (
    <Touchable onPress={onPress ?? openAnalysis} style={styles.row}>
      <VideoThumbnail video={video} />
      <Column isFlexible gap="sm">
        <Column gap="none">
          <AppText variant="subheading">{playerName ?? strokeLabel}</AppText>
          <AppText variant="caption" color="textMuted">
            {playerName ? `${strokeLabel} · ${dateLabel}` : dateLabel}
          </AppText>
        </Column>
        {children}
      </Column>
    </Touchable>
  );
}

export const videoCardStyles = StyleSheet.create({ card: { padding: 0, gap: 0 } });

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
});
