import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import type { LocalClip } from '../../domain/video/localClips';
import type { Video } from '../../domain/video/schemas';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useUploadPercent } from '../../hooks/video/useLocalClips';
import { useVideoActions } from '../../hooks/video/useVideoActions';
import { colors, spacing } from '../../theme';
import { AppText, Button, Card, Column, IconButton, Row } from '../ui';
import { DeleteVideoPrompt } from './DeleteVideoPrompt';
import { videoCardStyles, VideoSummary } from './VideoSummary';

interface Props {
  video: Video;
  clip: LocalClip;
  playerName?: string;
}

function formatUploadStatus({ stage }: LocalClip, percent: number, isOnline: boolean): string {
  switch (stage) {
    case 'uploading':
      return `Uploading ${percent}%`;
    case 'failed':
      return 'Upload failed';
    case 'cancelled':
      return 'Upload cancelled';
    default:
      return isOnline ? 'Waiting to upload' : "Uploads when you're online";
  }
}

export function UploadCard({ video, clip, playerName }: Props): ReactNode {
  const { retryUpload, cancelUpload } = useVideoActions();
  const percent = useUploadPercent(clip);
  const isOnline = useIsOnline();
  const [isDeletePromptOpen, setIsDeletePromptOpen] = useState(false);
  const isStopped = clip.stage === 'failed' || clip.stage === 'cancelled';
  return (
    <Card style={videoCardStyles.card}>
      <Row gap="none">
        <VideoSummary video={video} playerName={playerName}>
          <AppText
            variant="captionStrong"
            color={clip.stage === 'failed' ? 'red' : 'textSecondary'}
          >
            {formatUploadStatus(clip, percent, isOnline)}
          </AppText>
        </VideoSummary>
        {!isStopped && (
          <IconButton
            icon="close"
            label="Cancel upload"
            color="textSecondary"
            onPress={() => cancelUpload(clip)}
          />
        )}
      </Row>
      {clip.stage === 'uploading' && (
        <View
          accessible
          role="progressbar"
          aria-label="Upload"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.details}
        >
          <Bar
            progress={percent / 100}
            width={null}
            borderWidth={0}
            color={colors.accent}
            unfilledColor={colors.borderStrong}
          />
        </View>
      )}
      {isStopped && (
        <Column gap="sm" style={styles.details}>
          <AppText variant="caption" color="textSecondary">
            {clip.failureMessage ?? 'The clip is only on this phone.'}
          </AppText>
          <Row isWrapping>
            <Button
              isFlexible
              variant="secondary"
              icon="refresh"
              label="Retry"
              onPress={() => retryUpload(clip)}
            />
            <Button
              isFlexible
              variant="destructive"
              label="Delete"
              onPress={() => setIsDeletePromptOpen(true)}
            />
          </Row>
        </Column>
      )}
      {isDeletePromptOpen && (
        <DeleteVideoPrompt video={video} onClose={() => setIsDeletePromptOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
