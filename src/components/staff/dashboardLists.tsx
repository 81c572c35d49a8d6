import type { ReactNode } from 'react';
import { formatCount, formatRelativeDate } from '../../domain/common/format';
import { SEVERITY_LABELS } from '../../domain/injuries/alerts';
import { RECOMMENDATION_LABELS } from '../../domain/readiness/labels';
import type { DashboardEntries, DashboardListName, KeyEvent } from '../../domain/staff/dashboard';
import {
  computeRatingPower,
  formatRating,
  formatRatingRange,
} from '../../domain/staff/ratingPower';
import type { GroupRoster } from '../../domain/staff/roster';
import { formatCompetitionDates, formatCountdown } from '../../domain/training/competitions';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { InjuryStatusBadge, SEVERITY_TONES } from '../injuries/InjuryBadges';
import { AppText, Badge, Column, ListRow } from '../ui';
import { FlagRow } from './FlagRow';
import { PlayerRow } from './PlayerRow';

function KeyEventRow({ event: { competition, entrants } }: { event: KeyEvent }): ReactNode {
  const navigation = useAppNavigation();
  const [{ player, day }] = entrants;
  return (
    <ListRow
      icon="star"
      tone="amber"
      title={competition.name}
      subtitle={`${formatCountdown(competition, day.date)} · ${entrants.length === 1 ? player.displayName : formatCount(entrants.length, 'player')}`}
      onPress={() =>
        entrants.length === 1
          ? navigation.navigate('PlayerProfile', { playerId: player.id })
          : navigation.navigate('PlayerList', {
              title: competition.name,
              subtitle: formatCompetitionDates(competition),
              playerIds: entrants.map(entrant => entrant.player.id),
            })
      }
    />
  );
}

function GroupPowerRow({ group, players }: GroupRoster): ReactNode {
  const power = computeRatingPower(players);
  if (!power) {
    return <ListRow title={group.name} subtitle="No rated players" />;
  }
  return (
    <ListRow
      title={group.name}
      subtitle={`Mean ${formatRating(power.mean)} · ${formatRatingRange(power)}`}
      trailing={
        <Column gap="none" align="flex-end">
          <AppText variant="subheading">{formatRating(power.topSum)}</AppText>
          <AppText variant="caption" color="textMuted">{`Top ${power.topCount}`}</AppText>
        </Column>
      }
    />
  );
}

export const DASHBOARD_LISTS: {
  [Name in DashboardListName]: {
    title: string;
    renderRow(entry: DashboardEntries[Name]): ReactNode;
  };
} = {
  injuries: {
    title: 'Injury alerts',
    renderRow: ({ player, day, injury }) => (
      <PlayerRow
        player={player}
        tone={SEVERITY_TONES[injury.severity]}
        subtitle={`${injury.bodyArea}\n${SEVERITY_LABELS[injury.severity]} · ${formatRelativeDate(injury.date, day.date)}`}
        trailing={<InjuryStatusBadge status={injury.status} />}
      />
    ),
  },
  redBand: {
    title: 'Red band today',
    renderRow: ({ player, day }) => (
      <PlayerRow
        player={player}
        tone="red"
        subtitle={day.recommendation ? RECOMMENDATION_LABELS[day.recommendation] : undefined}
        trailing={<Badge tone="red" label={`Score ${day.score}`} />}
      />
    ),
  },
  flags: { title: 'Load and recovery flags', renderRow: entry => <FlagRow {...entry} /> },
  notLogged: {
    title: 'Not logged today',
    renderRow: ({ player }) => <PlayerRow player={player} />,
  },
  keyEvents: { title: 'Key competitions', renderRow: event => <KeyEventRow event={event} /> },
  rosters: { title: 'Rating power by group', renderRow: roster => <GroupPowerRow {...roster} /> },
};
