import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Video } from '../../domain/video/schemas';
import { formatClipDuration } from '../../domain/video/videos';
import { useThumbnailUri } from '../../hooks/video/useThumbnailUri';
import { colors, radii, spacing } from '../../theme';
import { AppText, Icon } from '../ui';

/** A smaller thumbnail has no room for the duration. */
const MIN_LABELLED_SIZE = 64;

interface Props {
  video: Video;
  size?: number;
}

/** Square, so that portrait and landscape clips both keep the player in view. */
export function VideoThumbnail({ video, size = 92 }: Props): ReactNode {
  const uri = useThumbnailUri(video);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {uri ? (
        <Image key={uri} testID="thumbnail" source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon="video" color="textMuted" />
      )}
      {size >= MIN_LABELLED_SIZE && (
        <View style={styles.duration}>
          <AppText variant="micro" maxFontSizeMultiplier={1.3}>
            {formatClipDuration(video.durationSec)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  duration: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.xs + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
