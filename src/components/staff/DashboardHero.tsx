import type { ReactNode } from 'react';
import { formatCount, formatNumber, getFirstName } from '../../domain/common/format';
import type { Dashboard } from '../../domain/staff/dashboard';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { AppText, Button, Card, Column } from '../ui';
import { DistributionBar } from './DistributionBar';

function formatHeadline(urgentCount: number, notLoggedCount: number): string {
  if (urgentCount === 0) {
    return notLoggedCount === 0 ? 'Nothing urgent today' : 'Nothing urgent so far';
  }
  return `${formatCount(urgentCount, 'player needs', 'players need')} attention`;
}

export function DashboardHero({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const navigation = useAppNavigation();
  const { players, urgentPlayers, notLogged, bandCounts } = dashboard;
  const firstPlayer = urgentPlayers.at(0);
  return (
    <Card tint={firstPlayer ? 'coral' : 'accent'}>
      <Column gap="xs">
        <AppText variant="title">{formatHeadline(urgentPlayers.length, notLogged.length)}</AppText>
        <AppText color="textSecondary">
          {`${formatNumber(players.length - notLogged.length)} of ${formatCount(players.length, 'player')} logged today`}
        </AppText>
      </Column>
      <DistributionBar
        segments={[
          { label: 'green', count: bandCounts.green, color: 'green' },
          { label: 'amber', count: bandCounts.amber, color: 'amber' },
          { label: 'red', count: bandCounts.red, color: 'red' },
          { label: 'not logged', count: notLogged.length, color: 'slate' },
        ]}
      />
      {firstPlayer && (
        <Button
          label={`Start with ${getFirstName(firstPlayer.displayName)}`}
          onPress={() => navigation.navigate('PlayerProfile', { playerId: firstPlayer.id })}
        />
      )}
    </Card>
  );
}
