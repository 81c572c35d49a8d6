import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { VideoFilter } from '../../domain/video/videos';
import { spacing } from '../../theme';
import { Chip, Row } from '../ui';
import { PlayerPickerSheet } from '../academy/PlayerPickerSheet';
import { STROKE_OPTIONS } from './StrokeField';

interface Props {
  filter: VideoFilter;
  hasPlayerFilter: boolean;
  /** The name of the player that `filter` selects. */
  playerName?: string;
  onChange(filter: VideoFilter): void;
}

export function VideoFilterBar({
  filter,
  hasPlayerFilter,
  playerName,
  onChange,
}: Props): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const allStrokesOption = { value: null, label: hasPlayerFilter ? 'All strokes' : 'All' };
  const playerChip = playerName ? (
    <Chip
      isSelected
      icon="close"
      label={playerName}
      accessibilityLabel={`${playerName}: show all players`}
      onPress={() => onChange({ ...filter, playerId: null })}
    />
  ) : (
    <Chip icon="people" label="All players" onPress={() => setIsPickerOpen(true)} />
  );
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row style={styles.chips}>
          {hasPlayerFilter && playerChip}
          <Row role="radiogroup" aria-label="Stroke filter">
            {[allStrokesOption, ...STROKE_OPTIONS].map(({ value, label }) => (
              <Chip
                key={label}
                role="radio"
                label={label}
                isSelected={value === filter.strokeType}
                onPress={() => onChange({ ...filter, strokeType: value })}
              />
            ))}
          </Row>
        </Row>
      </ScrollView>
      {isPickerOpen && (
        <PlayerPickerSheet
          title="Show videos of"
          onSelect={({ id }) => onChange({ ...filter, playerId: id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.base, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
