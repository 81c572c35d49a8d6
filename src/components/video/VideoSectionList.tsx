import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Video } from '../../domain/video/schemas';
import type { VideoFilter } from '../../domain/video/videos';
import type { VideoSection, VideoSections } from '../../hooks/video/useVideoSections';
import { spacing } from '../../theme';
import { AppText, Button, QueryState } from '../ui';
import { VideoCard } from './VideoCard';

/** New rows appear at the top, where FlashList would otherwise insert them out of view. */
const FIXED_SCROLL_OFFSET = { disabled: true };

type ListItem = { key: string } & (
  | { type: 'title'; title: string }
  | { type: 'video'; video: Video; playerName?: string }
  | { type: 'showMore'; showMore(): void }
);

export interface VideoListOptions {
  filter: VideoFilter;
  /** This phone's unfinished uploads, which are listed first. */
  uploads: Video[];
  playerNames?: ReadonlyMap<string, string>;
  header: ReactElement;
  emptyState: ReactNode;
}

function buildListItems(
  sections: VideoSection[],
  { uploads, playerNames }: VideoListOptions,
): ListItem[] {
  const listedIds = new Set<string>();
  return [{ title: 'Uploads', videos: uploads }, ...sections].flatMap(
    ({ title, videos, showMore }: VideoSection) => {
      // A video can be in two results while their listeners update one after the other.
      const items = videos
        .filter(({ id }) => !listedIds.has(id) && listedIds.add(id))
        .map((video): ListItem => {
          const playerName = playerNames?.get(video.playerId);
          return { key: video.id, type: 'video', video, playerName };
        });
      if (showMore) {
        items.push({ key: `${title}:more`, type: 'showMore', showMore });
      }
      return items.length > 0 ? [{ key: title, type: 'title', title } as const, ...items] : [];
    },
  );
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  return (
    <View style={styles.item}>
      {item.type === 'title' && (
        <AppText role="heading" variant="overline" color="textMuted" style={styles.title}>
          {item.title}
        </AppText>
      )}
      {item.type === 'video' && <VideoCard video={item.video} playerName={item.playerName} />}
      {item.type === 'showMore' && (
        <Button variant="text" label="Show more" onPress={item.showMore} />
      )}
    </View>
  );
}

export function VideoSectionList({
  sections,
  status,
  loadMore,
  ...options
}: VideoSections & VideoListOptions): ReactNode {
  const items = buildListItems(sections, options);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const { playerId, strokeType } = options.filter;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [playerId, strokeType]);
  return (
    <FlashList
      ref={listRef}
      testID="video-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      ListHeaderComponent={options.header}
      ListFooterComponent={
        <QueryState status={status} shimmerHeights={items.length > 0 ? [110] : [110, 110, 110]}>
          {items.length === 0 && options.emptyState}
        </QueryState>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.base, paddingBottom: spacing.base },
  item: { paddingBottom: spacing.sm },
  title: { paddingTop: spacing.md, paddingBottom: spacing.xs, paddingLeft: spacing.xs },
});
