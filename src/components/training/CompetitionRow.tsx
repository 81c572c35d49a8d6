import type { ReactNode } from 'react';
import type { DateKey } from '../../domain/common/dates';
import { formatCompetitionDates, formatCountdown } from '../../domain/training/competitions';
import type { Competition } from '../../domain/training/schemas';
import { ListRow } from '../ui';

interface Props {
  competition: Pick<Competition, 'name' | 'startDate' | 'endDate' | 'key'>;
  today: DateKey;
  onPress?(): void;
}

export function CompetitionRow({ competition, today, onPress }: Props): ReactNode {
  return (
    <ListRow
      icon={competition.key ? 'star' : 'flag'}
      tone={competition.key ? 'amber' : 'neutral'}
      title={competition.name}
      subtitle={`${formatCountdown(competition, today)}${competition.key ? ' · Key event' : ''}\n${formatCompetitionDates(competition)}`}
      onPress={onPress}
    />
  );
}
