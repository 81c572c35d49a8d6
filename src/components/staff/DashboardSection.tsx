import { Fragment, type ReactNode } from 'react';
import { formatNumber } from '../../domain/common/format';
import type { DashboardListName, DashboardLists } from '../../domain/staff/dashboard';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { ListGroup, Section } from '../ui';
import { DASHBOARD_LISTS } from './dashboardLists';

/** Keeps the dashboard's render time independent of the number of players. */
const PREVIEW_ROW_COUNT = 5;

interface Props<Name> {
  listName: Name;
  lists: DashboardLists;
  groupId: string | null;
}

export function DashboardSection<Name extends DashboardListName>({
  listName,
  lists,
  groupId,
}: Props<Name>): ReactNode {
  const navigation = useAppNavigation();
  const { title, renderRow } = DASHBOARD_LISTS[listName];
  const entries = lists[listName];
  if (entries.length === 0) {
    return null;
  }
  const openListAction = {
    label: `See all ${formatNumber(entries.length)}`,
    onPress: () => navigation.navigate('DashboardList', { listName, groupId }),
  };
  return (
    <Section title={title} action={entries.length > PREVIEW_ROW_COUNT ? openListAction : undefined}>
      <ListGroup>
        {entries.slice(0, PREVIEW_ROW_COUNT).map((entry, index) => (
          <Fragment key={index}>{renderRow(entry)}</Fragment>
        ))}
      </ListGroup>
    </Section>
  );
}
