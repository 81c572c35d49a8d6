import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useDeferredValue, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { listRosterItems, type RosterItem } from '../../domain/staff/roster';
import { useMembers } from '../../hooks/academy/useMembers';
import { useRosters } from '../../hooks/staff/useRosters';
import { spacing } from '../../theme';
import { NameSearchField } from '../academy/NameSearchField';
import { Avatar, EmptyState, ListRow, QueryState } from '../ui';
import { GroupHeader, UngroupedHeader } from './GroupHeader';
import { NoPlayersState } from './NoPlayersState';
import { PlayerBandRow } from './PlayerRow';
import { RowList } from './RowList';

function renderRosterItem(item: RosterItem): ReactNode {
  switch (item.kind) {
    case 'group':
      return <GroupHeader group={item.group} players={item.players} />;
    case 'player':
      return <PlayerBandRow player={item.player} />;
    case 'ungroupedHeader':
      return <UngroupedHeader />;
    case 'ungroupedPlayer': {
      const { displayName } = item.player;
      return <ListRow leading={<Avatar displayName={displayName} />} title={displayName} />;
    }
  }
}

export function RosterList(): ReactNode {
  const { rosters, status } = useRosters(null);
  const { records: ungroupedPlayers } = useMembers('ungroupedPlayer');
  const listRef = useRef<FlashListRef<RosterItem>>(null);
  const [searchText, setSearchText] = useState('');
  const appliedText = useDeferredValue(searchText);
  const items = useMemo(
    () => listRosterItems(rosters, ungroupedPlayers, appliedText),
    [rosters, ungroupedPlayers, appliedText],
  );
  const changeSearch = (text: string): void => {
    setSearchText(text);
    listRef.current?.scrollToTop();
  };

  if (status !== 'ready') {
    return (
      <View style={styles.inset}>
        <QueryState status={status} />
      </View>
    );
  }
  return (
    <>
      <View style={styles.inset}>
        <NameSearchField value={searchText} onChange={changeSearch} />
      </View>
      <RowList
        ref={listRef}
        items={items}
        renderRow={renderRosterItem}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        isCardStart={({ kind }) => kind === 'group' || kind === 'ungroupedHeader'}
        ListEmptyComponent={
          appliedText === '' ? (
            <NoPlayersState />
          ) : (
            <EmptyState
              icon="search"
              tone="neutral"
              title="No one matches"
              message="Check the spelling, or try just the first few letters."
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.base, paddingBottom: spacing.sm },
});
