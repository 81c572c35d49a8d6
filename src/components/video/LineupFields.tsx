import { type ReactNode, useState } from 'react';
import type { Lineup } from '../../hooks/video/useCapture';
import { Chip, Row, Section } from '../ui';
import { SearchSheet } from '../academy/SearchSheet';

/** The group that is being filmed. Tapping a name films that player next. */
export function LineupFields({ lineup }: { lineup: Lineup }): ReactNode {
  const { groups, group, players, nextPlayer, filmedIds, selectGroup, selectPlayer } = lineup;
  const [isGroupSheetOpen, setIsGroupSheetOpen] = useState(false);
  const groupAction = { label: 'Change group', onPress: () => setIsGroupSheetOpen(true) };
  return (
    <Section title={group?.name ?? 'Players'} action={groups.length > 1 ? groupAction : undefined}>
      <Row isWrapping role="radiogroup" aria-label="Player to film">
        {players.map(({ id, displayName }) => (
          <Chip
            key={id}
            role="radio"
            label={displayName}
            accessibilityLabel={filmedIds.has(id) ? `${displayName}, filmed` : displayName}
            icon={filmedIds.has(id) ? 'check' : undefined}
            isSelected={id === nextPlayer?.id}
            onPress={() => selectPlayer(id)}
          />
        ))}
      </Row>
      {isGroupSheetOpen && (
        <SearchSheet
          title="Group to film"
          items={groups.map(({ id, name }) => ({ id, displayName: name }))}
          onSelect={({ id }) => selectGroup(id)}
          onClose={() => setIsGroupSheetOpen(false)}
        />
      )}
    </Section>
  );
}
