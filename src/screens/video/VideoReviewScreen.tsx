import { type ReactNode, useState } from 'react';
import {
  AppText,
  Badge,
  Button,
  Card,
  Column,
  EmptyState,
  ErrorBanner,
  Icon,
  Row,
  Screen,
} from '../../components/ui';
import { DraftEditor } from '../../components/video/DraftEditor';
import { videoCardStyles, VideoSummary } from '../../components/video/VideoSummary';
import { getLimitMessage } from '../../domain/clip/limits';
import { formatCount } from '../../domain/common/format';
import { buildNewVideo } from '../../domain/video/videos';
import { useAction } from '../../hooks/common/useAction';
import { useViewablePlayers } from '../../hooks/common/usePlayers';
import { useCurrentUser } from '../../hooks/common/useUser';
import { useDraftActions } from '../../hooks/video/useDraftActions';
import { useDrafts } from '../../hooks/video/useLocalClips';
import type { ScreenProps } from '../../routes';

export function VideoReviewScreen({ navigation }: ScreenProps<'VideoReview'>): ReactNode {
  const { id: userId, role } = useCurrentUser();
  const { records: players } = useViewablePlayers();
  const { sendDrafts } = useDraftActions();
  const drafts = useDrafts();
  const [expandedFileId, setExpandedFileId] = useState<string>();
  const [isSent, setIsSent] = useState(false);
  const { runAction, isPending, errorMessage } = useAction(async () => {
    await sendDrafts();
    setIsSent(true);
    navigation.popToTop();
  });
  const isStaff = role !== 'player';

  if (drafts.length === 0) {
    return (
      <Screen title="Review">
        {!isPending && !isSent && (
          <EmptyState
            icon="video"
            title="No clips to review"
            message="Clips wait here until you upload them."
            action={{
              label: 'Record a stroke',
              onPress: () => navigation.popTo('VideoCapture', {}),
            }}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title="Review"
      subtitle={isStaff ? 'Check each name against its picture' : undefined}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            label={drafts.length > 1 ? `Upload ${formatCount(drafts.length, 'clip')}` : 'Upload'}
            isPending={isPending}
            onPress={runAction}
          />
        </>
      }
    >
      <Column gap="sm">
        {drafts.map(draft => {
          const summaryProps = {
            video: buildNewVideo(draft, userId),
            playerName: players.find(({ id }) => isStaff && id === draft.playerId)?.displayName,
          };
          return drafts.length === 1 || draft.fileId === expandedFileId ? (
            <DraftEditor key={draft.fileId} draft={draft} {...summaryProps} />
          ) : (
            <Card key={draft.fileId} style={videoCardStyles.card}>
              <VideoSummary {...summaryProps} onPress={() => setExpandedFileId(draft.fileId)}>
                <Row isWrapping>
                  {getLimitMessage(draft) !== null && <Badge label="Too long" tone="amber" />}
                  <AppText variant="captionStrong" color="accent">
                    Play or change
                  </AppText>
                </Row>
              </VideoSummary>
            </Card>
          );
        })}
      </Column>
      <Row align="flex-start">
        <Icon icon="shield" size={18} color="textMuted" />
        <Column isFlexible>
          <AppText variant="caption" color="textMuted">
            {isStaff
              ? 'Only the player, their parents and their coaches can watch.'
              : 'Only you and your linked parents and coaches can watch.'}{' '}
            The clip's location tag is removed.
          </AppText>
        </Column>
      </Row>
    </Screen>
  );
}
