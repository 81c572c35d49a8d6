import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { CommentTarget, CommentThread } from '../../domain/analysis/comments';
import type { VideoComment } from '../../domain/analysis/schemas';
import type { Video } from '../../domain/video/schemas';
import { useAnnotationWrites } from '../../hooks/analysis/useAnnotations';
import { usePlayerSummary } from '../../hooks/common/usePlayers';
import type { PagedRecordsResult } from '../../hooks/common/useRecords';
import { spacing } from '../../theme';
import { Button, EmptyState, QueryState } from '../ui';
import { CommentOptionsSheet } from './CommentOptionsSheet';
import { type ThreadActions, ThreadCard } from './ThreadCard';

interface Props {
  video: Video;
  threads: PagedRecordsResult<CommentThread>;
  /** The threads of the displayed frame. The list scrolls to them. */
  activeThreads?: readonly CommentThread[];
  onShowTime?(atMs: number): void;
  /** Omitted for a viewer who only reads. */
  onOpenDraft?(target: CommentTarget): void;
}

export function CommentList({
  video,
  threads,
  activeThreads,
  onShowTime,
  onOpenDraft,
}: Props): ReactNode {
  const listRef = useRef<FlashListRef<CommentThread>>(null);
  const { record: summary } = usePlayerSummary(video.playerId);
  const { deleteComment } = useAnnotationWrites(video);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [selectedComment, setSelectedComment] = useState<VideoComment | null>(null);
  const activeIndex = activeThreads ? threads.records.indexOf(activeThreads[0]) : -1;
  // A rotation changes the rows' heights, so it scrolls again.
  const { width } = useWindowDimensions();
  useEffect(() => {
    if (isListLoaded && activeIndex >= 0) {
      void listRef.current?.scrollToIndex({ index: activeIndex, animated: true });
    }
  }, [isListLoaded, activeIndex, width]);
  // The video's own counts answer for a clip that was filmed or is first opened without a network.
  const isKnownEmpty =
    threads.status === 'unreachable' && video.feedbackCount === 0 && video.lastReplyAt === null;
  const actions: ThreadActions | undefined = onOpenDraft && {
    onReply: thread => onOpenDraft({ kind: 'reply', thread }),
    onOpenOptions: setSelectedComment,
  };

  return (
    <>
      <FlashList
        ref={listRef}
        tabIndex={0}
        data={threads.records}
        keyExtractor={thread => thread.id}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        onLoad={() => setIsListLoaded(true)}
        renderItem={({ item }) => (
          <ThreadCard
            thread={item}
            summary={summary}
            isActive={activeThreads?.includes(item) ?? false}
            onPress={() => onShowTime?.(item.atMs)}
            actions={actions}
          />
        )}
        ListHeaderComponent={
          threads.hasMore ? (
            <Button variant="text" label="Show older comments" onPress={threads.loadMore} />
          ) : null
        }
        ListEmptyComponent={
          <QueryState status={isKnownEmpty ? 'ready' : threads.status} shimmerHeights={[96]}>
            <EmptyState
              icon="chat"
              title="No feedback yet"
              message={
                onOpenDraft
                  ? 'Stop on a frame, then comment or draw on it.'
                  : 'Comments from the coach will show here.'
              }
            />
          </QueryState>
        }
      />
      {selectedComment && (
        <CommentOptionsSheet
          onEdit={() => onOpenDraft?.({ kind: 'edit', comment: selectedComment })}
          onDelete={() => deleteComment(selectedComment)}
          onClose={() => setSelectedComment(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.md } });
