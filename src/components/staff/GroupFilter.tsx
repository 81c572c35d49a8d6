import { type ReactNode, useState } from 'react';
import type { Group } from '../../domain/academy/groups';
import { Chip, Row } from '../ui';
import { SearchSheet } from '../academy/SearchSheet';

const ALL_GROUPS_OPTION = { id: '', displayName: 'All groups' };

interface Props {
  groups: readonly Group[];
  selectedGroup: Group | undefined;
  onChange(groupId: string): void;
}

/** For "All groups", `onChange` receives an id that matches no group. */
export function GroupFilter({ groups, selectedGroup, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = selectedGroup?.name ?? ALL_GROUPS_OPTION.displayName;
  return (
    <Row>
      <Chip
        icon="down"
        label={label}
        accessibilityLabel={`Filter: ${label}`}
        isSelected={selectedGroup !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchSheet
          title="Filter by group"
          items={[ALL_GROUPS_OPTION, ...groups.map(({ id, name }) => ({ id, displayName: name }))]}
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Row>
  );
}
