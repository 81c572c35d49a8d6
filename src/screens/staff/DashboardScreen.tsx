import { type ReactNode, useState } from 'react';
import { AcademyGate } from '../../components/academy/AcademyGate';
import { PendingCoachBanner } from '../../components/academy/PendingCoachBanner';
import { AttendanceSection } from '../../components/attendance/AttendanceSection';
import { DashboardHero } from '../../components/staff/DashboardHero';
import { DashboardSection } from '../../components/staff/DashboardSection';
import { GroupFilter } from '../../components/staff/GroupFilter';
import { NoPlayersState } from '../../components/staff/NoPlayersState';
import { RatingPowerSection } from '../../components/staff/RatingPowerSection';
import { QueryState, Screen } from '../../components/ui';
import { formatDate } from '../../domain/common/format';
import { useAcademy } from '../../hooks/academy/useAcademy';
import { useGroups } from '../../hooks/academy/useGroups';
import { useToday } from '../../hooks/common/useClock';
import { useDashboard } from '../../hooks/staff/useDashboard';

function DashboardContent(): ReactNode {
  const { records: groups } = useGroups();
  const [requestedGroupId, setRequestedGroupId] = useState<string | null>(null);
  const selectedGroup = groups.find(({ id }) => id === requestedGroupId);
  const groupId = selectedGroup?.id ?? null;
  const { dashboard, status } = useDashboard(groupId);
  const { players, rosters } = dashboard;
  const sectionProps = { lists: dashboard, groupId };
  return (
    <QueryState status={status}>
      {groups.length > 1 && (
        <GroupFilter groups={groups} selectedGroup={selectedGroup} onChange={setRequestedGroupId} />
      )}
      {players.length > 0 && <DashboardHero dashboard={dashboard} />}
      <PendingCoachBanner />
      {players.length === 0 ? (
        <NoPlayersState groupId={rosters.at(0)?.group.id} />
      ) : (
        <>
          <DashboardSection listName="injuries" {...sectionProps} />
          <DashboardSection listName="redBand" {...sectionProps} />
          <DashboardSection listName="flags" {...sectionProps} />
          <DashboardSection listName="notLogged" {...sectionProps} />
          <AttendanceSection rosters={rosters} />
          <DashboardSection listName="keyEvents" {...sectionProps} />
          <RatingPowerSection players={players} />
          {rosters.length > 1 && <DashboardSection listName="rosters" {...sectionProps} />}
        </>
      )}
    </QueryState>
  );
}

export function DashboardScreen(): ReactNode {
  const today = useToday();
  const { record: academy } = useAcademy();
  return (
    <Screen
      title="Dashboard"
      subtitle={[formatDate(today), academy?.name].filter(Boolean).join(' · ')}
    >
      <AcademyGate>
        <DashboardContent />
      </AcademyGate>
    </Screen>
  );
}
