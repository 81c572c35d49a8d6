import { type ReactNode, useState } from 'react';
import { type Group, toggleId } from '../../domain/academy/groups';
import { filterByName } from '../../domain/academy/names';
import { formatList } from '../../domain/common/format';
import type { AcademyPlayer } from '../../hooks/academy/useAcademyPlayers';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useCurrentUser } from '../../hooks/common/useUser';
import { AppText, Banner, Button, Card, ErrorBanner, ListGroup, Section, SwitchRow } from '../ui';
import { NameSearchField } from './NameSearchField';
import { PlayerCheckRow } from './PlayerCheckRow';

const PAGE_SIZE = 20;
const MIN_SEARCHABLE_COUNT = 8;

interface Props {
  group: Group | null;
  players: readonly AcademyPlayer[];
  value: string[];
  onChange(playerIds: string[]): void;
  errorMessage?: string;
  move: { value: boolean; onChange(isMove: boolean): void };
}

export function GroupPlayersField({
  group,
  players,
  value,
  onChange,
  errorMessage,
  move,
}: Props): ReactNode {
  const { role } = useCurrentUser();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const currentIds = new Set(group?.playerIds);
  const currentPlayers = players.filter(({ id }) => currentIds.has(id));
  const candidates = players.filter(({ id }) => !currentIds.has(id));
  const matches = filterByName(candidates, searchText);

  function describePlayer({ id, groups }: AcademyPlayer): string {
    const otherGroups = formatList(
      groups.filter(other => other.id !== group?.id).map(({ name }) => name),
    );
    if (currentIds.has(id)) {
      return value.includes(id) ? otherGroups && `Also in ${otherGroups}` : 'Leaves when you save';
    }
    if (otherGroups && value.includes(id)) {
      return `${move.value ? 'Moves from' : 'Also stays in'} ${otherGroups}`;
    }
    return otherGroups || 'In no group';
  }

  const renderRows = (rowPlayers: readonly AcademyPlayer[]): ReactNode => (
    <ListGroup>
      {rowPlayers.map(player => (
        <PlayerCheckRow
          key={player.id}
          displayName={player.displayName}
          subtitle={describePlayer(player)}
          isChecked={value.includes(player.id)}
          onToggle={() => onChange(toggleId(value, player.id))}
        />
      ))}
    </ListGroup>
  );

  return (
    <>
      <ErrorBanner message={errorMessage} />
      {currentPlayers.length > 0 && (
        <Section title="In this group">{renderRows(currentPlayers)}</Section>
      )}
      <Section title="Add players">
        {(candidates.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
          <NameSearchField value={searchText} onChange={setSearchText} />
        )}
        {matches.length > 0 &&
          renderRows(
            [
              ...matches.filter(({ groups }) => groups.length === 0),
              ...matches.filter(({ groups }) => groups.length > 0),
            ].slice(0, visibleCount),
          )}
        {matches.length > visibleCount && (
          <Button
            variant="secondary"
            label="Show more players"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        {candidates.length > 0 && matches.length === 0 && (
          <AppText color="textMuted">No player to add has that name.</AppText>
        )}
        {candidates.length === 0 && (
          <Banner
            message="Players show here once they join with the invite code."
            action={{ label: 'Show invite code', onPress: () => navigation.navigate('InviteCode') }}
          />
        )}
        {role === 'coach' && (
          <AppText variant="caption" color="textMuted">
            Only the director can move a player from another coach's group.
          </AppText>
        )}
      </Section>
      {candidates.some(({ id, groups }) => groups.length > 0 && value.includes(id)) && (
        <Card>
          <SwitchRow
            label="Move them from their other groups"
            hint="Turn this off for a player who trains with both."
            value={move.value}
            onChange={move.onChange}
          />
        </Card>
      )}
    </>
  );
}
