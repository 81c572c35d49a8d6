import { type ReactNode, useState } from 'react';
import { getFirstName } from '../../domain/common/format';
import { useParentLinks } from '../../hooks/academy/useParentLinks';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useViewablePlayers } from '../../hooks/common/usePlayers';
import { useCurrentUser } from '../../hooks/common/useUser';
import { ListGroup, ListRow, QueryState, Section } from '../ui';
import { LinkChildSheet } from './LinkChildSheet';
import { LinkParentSheet } from './LinkParentSheet';
import { ParentLinkRow } from './ParentLinkRow';
import { ParentRequestList } from './ParentRequestList';

export function FamilySection(): ReactNode {
  const isParent = useCurrentUser().role === 'parent';
  const navigation = useAppNavigation();
  const { records: links, status } = useParentLinks();
  const { records: players } = useViewablePlayers();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const LinkSheet = isParent ? LinkChildSheet : LinkParentSheet;
  return (
    <Section title="Family">
      <QueryState status={status} shimmerHeights={[128]}>
        {!isParent && <ParentRequestList />}
        <ListGroup>
          {links
            .filter(link => isParent || link.status === 'active')
            .map(link => (
              <ParentLinkRow key={link.id} link={link} />
            ))}
          <ListRow
            icon="plus"
            title={isParent ? 'Link a child' : 'Link a parent'}
            onPress={() => setIsSheetOpen(true)}
          />
          {players.map(({ id, displayName }) => (
            <ListRow
              key={id}
              icon="eye"
              title={`Who can see ${isParent ? `${getFirstName(displayName)}'s` : 'my'} data`}
              onPress={() => navigation.navigate('Viewers', { playerId: id })}
            />
          ))}
        </ListGroup>
        {isSheetOpen && <LinkSheet onClose={() => setIsSheetOpen(false)} />}
      </QueryState>
    </Section>
  );
}
