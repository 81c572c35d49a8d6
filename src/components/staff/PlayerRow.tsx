import { memo, type ReactNode } from 'react';
import type { PlayerSummary } from '../../domain/players/summary';
import { getDayStatus } from '../../domain/readiness/dayStatus';
import { formatRating } from '../../domain/staff/ratingPower';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useNow } from '../../hooks/common/useClock';
import type { Tone } from '../../theme';
import { BandBadge } from '../readiness/BandBadge';
import { Avatar, ListRow } from '../ui';

interface Props {
  player: PlayerSummary;
  tone?: Tone;
  subtitle?: string;
  trailing?: ReactNode;
}

/** A row that opens the player's profile. */
export function PlayerRow({ player, tone, subtitle, trailing }: Props): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<Avatar displayName={player.displayName} tone={tone} />}
      title={player.displayName}
      subtitle={subtitle}
      trailing={trailing}
      onPress={() => navigation.navigate('PlayerProfile', { playerId: player.id })}
    />
  );
}

function PlayerBandRowContent({ player }: Pick<Props, 'player'>): ReactNode {
  const { band } = getDayStatus(player, useNow());
  const ratingText = player.rating === null ? 'Unrated' : `Rating ${formatRating(player.rating)}`;
  return (
    <PlayerRow
      player={player}
      subtitle={player.unresolvedInjuries.length > 0 ? `${ratingText} · Injury` : ratingText}
      trailing={<BandBadge band={band} />}
    />
  );
}

export const PlayerBandRow = memo(PlayerBandRowContent);
