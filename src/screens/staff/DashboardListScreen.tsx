import type { ReactNode } from 'react';
import { DASHBOARD_LISTS } from '../../components/staff/dashboardLists';
import { RowList } from '../../components/staff/RowList';
import { EmptyState, QueryState, Screen } from '../../components/ui';
import type { DashboardListName, DashboardLists } from '../../domain/staff/dashboard';
import { useDashboard } from '../../hooks/staff/useDashboard';
import type { ScreenProps } from '../../routes';

function renderList<Name extends DashboardListName>(
  listName: Name,
  lists: DashboardLists,
): ReactNode {
  return (
    <RowList
      items={lists[listName]}
      renderRow={DASHBOARD_LISTS[listName].renderRow}
      ListEmptyComponent={
        <EmptyState icon="check" title="All clear" message="Nothing is left on this list." />
      }
    />
  );
}

export function DashboardListScreen({ route }: ScreenProps<'DashboardList'>): ReactNode {
  const { listName, groupId } = route.params;
  const { dashboard, status } = useDashboard(groupId);
  return (
    <Screen
      title={DASHBOARD_LISTS[listName].title}
      subtitle={groupId ? dashboard.rosters.at(0)?.group.name : 'All groups'}
      isScrollable={false}
    >
      <QueryState status={status}>{renderList(listName, dashboard)}</QueryState>
    </Screen>
  );
}
