import { type ReactNode, useState } from 'react';
import type { Group } from '../../domain/academy/groups';
import { formatCount } from '../../domain/common/format';
import { filterGroups } from '../../domain/staff/roster';
import { NameSearchField } from '../academy/NameSearchField';
import { AppText, Chip, ListGroup, ListRow, Row, Sheet } from '../ui';

const MAX_OPTION_COUNT = 20;

interface Props {
  groups: readonly Group[];
  selectedGroup: Group | undefined;
  onChange(groupId: string | null): void;
}

export function GroupFilter({ groups, selectedGroup, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const matches = filterGroups(groups, searchText);
  const selectGroup = (groupId: string | null): void => {
    setIsOpen(false);
    onChange(groupId);
  };
  return (
    <Row>
      <Chip
        icon="down"
        label={selectedGroup?.name ?? 'All groups'}
        accessibilityLabel={`Filter: ${selectedGroup?.name ?? 'All groups'}`}
        isSelected={selectedGroup !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Filter by group" onClose={() => setIsOpen(false)}>
          {groups.length > MAX_OPTION_COUNT && (
            <NameSearchField value={searchText} onChange={setSearchText} />
          )}
          <ListGroup>
            <ListRow title="All groups" onPress={() => selectGroup(null)} />
            {matches.slice(0, MAX_OPTION_COUNT).map(({ id, name, playerIds }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={formatCount(playerIds.length, 'player')}
                onPress={() => selectGroup(id)}
              />
            ))}
          </ListGroup>
          {matches.length > MAX_OPTION_COUNT && (
            <AppText variant="caption" color="textMuted" isCentered>
              {`Search to find ${formatCount(matches.length - MAX_OPTION_COUNT, 'more group')}.`}
            </AppText>
          )}
        </Sheet>
      )}
    </Row>
  );
}
