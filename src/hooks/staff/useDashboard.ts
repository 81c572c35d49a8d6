import { useMemo } from 'react';
import { buildDashboard, type Dashboard } from '../../domain/staff/dashboard';
import { useNow } from '../common/useClock';
import type { QueryStatus } from '../common/useRecords';
import { useRosters } from './useRosters';

export function useDashboard(groupId: string | null): {
  dashboard: Dashboard;
  status: QueryStatus;
} {
  const { players, rosters, status } = useRosters(groupId);
  const nowMs = useNow();
  return {
    dashboard: useMemo(() => buildDashboard(players, rosters, nowMs), [players, rosters, nowMs]),
    status,
  };
}
