import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'keyExtractor' | 'getItemType' | `List${'Empty' | 'Header' | 'Footer'}Component`
> {
  items: readonly Item[];
  renderRow(item: Item): ReactNode;
  /** Starts a new card at each matching item. */
  isCardStart?(item: Item): boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list that looks like `ListGroup`. */
export function RowList<Item>({
  items,
  renderRow,
  isCardStart,
  ...listProps
}: Props<Item>): ReactNode {
  const isBoundary = (index: number): boolean =>
    index === 0 || index === items.length || Boolean(isCardStart?.(items[index]));
  return (
    <FlashList
      {...listProps}
      data={items}
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Anchoring to a visible row would scroll past the first results when a search widens.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            isBoundary(index) ? styles.firstRow : styles.divider,
            isBoundary(index + 1) && styles.lastRow,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.base, paddingVertical: spacing.xs },
  row: { backgroundColor: colors.card, overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    marginBottom: spacing.base,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
