import { type ReactNode, useState } from 'react';
import { filterByName } from '../../domain/academy/names';
import { formatNumber } from '../../domain/common/format';
import { NameSearchField } from '../academy/NameSearchField';
import { AppText, Avatar, ListGroup, ListRow, Sheet } from '../ui';

const MIN_SEARCHABLE_COUNT = 9;
const MAX_VISIBLE_COUNT = 30;

interface Props<Item> {
  title: string;
  items: readonly Item[];
  onSelect(item: Item): void;
  onClose(): void;
}

/** Picks one of `items` by name and closes. A long list is searched instead of scrolled. */
export function SearchSheet<Item extends { id: string; displayName: string }>({
  title,
  items,
  onSelect,
  onClose,
}: Props<Item>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const matches = filterByName(items, searchText);
  const hiddenCount = matches.length - MAX_VISIBLE_COUNT;
  return (
    <Sheet title={title} onClose={onClose}>
      {items.length >= MIN_SEARCHABLE_COUNT && (
        <NameSearchField value={searchText} onChange={setSearchText} />
      )}
      {matches.length === 0 ? (
        <AppText color="textMuted">No name matches. Check the spelling.</AppText>
      ) : (
        <ListGroup>
          {matches.slice(0, MAX_VISIBLE_COUNT).map(item => (
            <ListRow
              key={item.id}
              title={item.displayName}
              leading={<Avatar displayName={item.displayName} />}
              onPress={() => {
                onSelect(item);
                onClose();
              }}
            />
          ))}
        </ListGroup>
      )}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="textMuted">
          Search to find {formatNumber(hiddenCount)} more.
        </AppText>
      )}
    </Sheet>
  );
}
