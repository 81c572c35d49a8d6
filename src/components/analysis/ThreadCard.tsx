import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type CommentThread, getAuthorName } from '../../domain/analysis/comments';
import { type VideoComment, videoCommentsCollection } from '../../domain/analysis/schemas';
import { formatClipTime } from '../../domain/clip/frames';
import { formatCount, formatElapsedTime } from '../../domain/common/format';
import type { PlayerSummary } from '../../domain/players/summary';
import { useAccount } from '../../hooks/common/useAccount';
import { useNow } from '../../hooks/common/useClock';
import { useUnsentIds } from '../../hooks/common/useWriteQueue';
import { colors, radii, spacing } from '../../theme';
import { AppText, Badge, Button, IconButton, Row, Touchable } from '../ui';
import { ANALYSIS_ICONS } from './analysisIcons';

export interface ThreadActions {
  onReply(thread: CommentThread): void;
  onOpenOptions(comment: VideoComment): void;
}

interface Props {
  thread: CommentThread;
  summary: PlayerSummary | null;
  /** True when the stage shows this thread's frame. */
  isActive: boolean;
  onPress(): void;
  /** Omitted for a viewer who only reads. */
  actions?: ThreadActions;
}

export function ThreadCard({ thread, summary, isActive, onPress, actions }: Props): ReactNode {
  const { userId } = useAccount();
  const nowMs = useNow();
  const unsentIds = useUnsentIds(videoCommentsCollection);
  const time = formatClipTime(thread.atMs);
  return (
    <View style={[styles.card, isActive && styles.activeCard]}>
      {thread.comments.map((comment, index) => {
        const details = [
          index === 0 && comment.parentId !== null && 'Reply',
          unsentIds.has(comment.id) ? 'Not sent yet' : formatElapsedTime(comment.createdAt, nowMs),
          comment.drawings.length > 0 && formatCount(comment.drawings.length, 'drawing'),
        ];
        return (
          <Row key={comment.id} gap="none" align="flex-start" style={index > 0 && styles.reply}>
            <Touchable onPress={onPress} style={styles.comment}>
              <Row isWrapping style={styles.byline}>
                {index === 0 && <Badge label={time} tone="green" />}
                <AppText variant="captionStrong">
                  {getAuthorName(comment.authorId, userId, summary)}
                </AppText>
              </Row>
              {comment.text ? <AppText>{comment.text}</AppText> : null}
              <AppText variant="caption" color="textMuted">
                {details.filter(Boolean).join(' · ')}
              </AppText>
            </Touchable>
            {actions && comment.authorId === userId && (
              <IconButton
                icon={ANALYSIS_ICONS.options}
                color="textSecondary"
                label={`Edit or delete your ${comment.parentId ? 'reply' : 'comment'} at ${time}`}
                onPress={() => actions.onOpenOptions(comment)}
              />
            )}
          </Row>
        );
      })}
      {actions && (
        <View style={styles.replyButton}>
          <Button
            variant="text"
            label="Reply"
            accessibilityLabel={`Reply at ${time}`}
            onPress={() => actions.onReply(thread)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  activeCard: { borderColor: colors.accent },
  comment: { flex: 1, gap: 2, paddingHorizontal: spacing.md },
  byline: { marginBottom: 2 },
  reply: { marginLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.borderStrong },
  replyButton: {
    alignSelf: 'flex-start',
    marginLeft: spacing.xs,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
