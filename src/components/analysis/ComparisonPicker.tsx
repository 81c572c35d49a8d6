import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { toTimeOfDay } from '../../domain/common/dates';
import { STROKE_LABELS, type Video } from '../../domain/video/schemas';
import { formatVideoDate } from '../../domain/video/videos';
import { useToday } from '../../hooks/common/useClock';
import { useViewablePlayers } from '../../hooks/common/usePlayers';
import { usePlayerVideos } from '../../hooks/video/useVideos';
import { spacing } from '../../theme';
import { Button, Chip, EmptyState, ListRow, QueryState, Row } from '../ui';
import { PlayerPickerSheet } from '../academy/PlayerPickerSheet';
import { VideoThumbnail } from '../video/VideoThumbnail';

interface Props {
  firstVideo: Video;
  onSelect(video: Video): void;
}

/** Lists a player's other clips, those of the same stroke first. */
export function ComparisonPicker({ firstVideo, onSelect }: Props): ReactNode {
  const today = useToday();
  const { records: players } = useViewablePlayers();
  const [playerId, setPlayerId] = useState(firstVideo.playerId);
  const [isPlayerPickerOpen, setIsPlayerPickerOpen] = useState(false);
  const { records, status, hasMore, loadMore } = usePlayerVideos(playerId);
  const playerName =
    players.find(player => player.id === playerId)?.displayName ?? 'Choose a player';
  const getRank = ({ strokeType }: Video): number => Number(strokeType !== firstVideo.strokeType);
  const videos = records
    .filter(({ id }) => id !== firstVideo.id)
    .sort((left, right) => getRank(left) - getRank(right));

  return (
    <>
      {players.length > 1 && (
        <Row style={styles.filter}>
          <Chip
            icon="people"
            label={playerName}
            accessibilityLabel={`Player: ${playerName}`}
            onPress={() => setIsPlayerPickerOpen(true)}
          />
        </Row>
      )}
      <FlashList
        data={videos}
        keyExtractor={video => video.id}
        renderItem={({ item }) => (
          <ListRow
            title={STROKE_LABELS[item.strokeType]}
            subtitle={`${formatVideoDate(item, today)} at ${toTimeOfDay(item.createdAt)}`}
            leading={<VideoThumbnail video={item} size={72} />}
            onPress={() => onSelect(item)}
          />
        )}
        ListEmptyComponent={
          <QueryState status={status}>
            <EmptyState
              icon="video"
              title="No other clip yet"
              message="Film the stroke again, then compare the two here."
            />
          </QueryState>
        }
        ListFooterComponent={
          hasMore ? <Button variant="text" label="Show older clips" onPress={loadMore} /> : null
        }
      />
      {isPlayerPickerOpen && (
        <PlayerPickerSheet
          title="Whose clips?"
          onSelect={player => setPlayerId(player.id)}
          onClose={() => setIsPlayerPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.base, paddingBottom: spacing.sm },
});
