import { type ReactNode, useState } from 'react';
import { useParentLinks } from '../../hooks/academy/useParentLinks';
import { EmptyState, ListGroup, QueryState } from '../ui';
import { LinkChildSheet } from './LinkChildSheet';
import { ParentLinkRow } from './ParentLinkRow';

/** What a parent sees until a child has accepted their link. */
export function NoChildState(): ReactNode {
  const { records: links, status } = useParentLinks();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <QueryState status={status}>
      {links.length === 0 ? (
        <EmptyState
          icon="people"
          title="Follow your child's week"
          message="Enter the family code from your child's app to see their readiness, sessions and competitions."
          action={{ label: 'Link a child', onPress: openSheet }}
        />
      ) : (
        <>
          <EmptyState
            icon="clock"
            tone="amber"
            title="Nearly there"
            message="Ask your child to open Rallyform and tap Accept."
            action={{ label: 'Link another child', onPress: openSheet }}
          />
          <ListGroup>
            {links.map(link => (
              <ParentLinkRow key={link.id} link={link} />
            ))}
          </ListGroup>
        </>
      )}
      {isSheetOpen && <LinkChildSheet onClose={() => setIsSheetOpen(false)} />}
    </QueryState>
  );
}
