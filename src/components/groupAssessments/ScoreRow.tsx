import { memo, type ReactNode } from 'react';
import type { ItemScores, TemplateId } from '../../domain/groupAssessments/schemas';
import {
  computeMeanScore,
  formatItemScores,
  formatMeanScore,
} from '../../domain/groupAssessments/scores';
import { AppText, Badge, ListRow } from '../ui';

interface Props {
  title: string;
  template: TemplateId;
  scores: ItemScores | undefined;
  /** Shown when there are no `scores`. */
  emptyLabel?: string;
  onPress?(): void;
}

export function MeanScore({ playerScores }: { playerScores: ItemScores[] }): ReactNode {
  return <AppText variant="subheading">{formatMeanScore(computeMeanScore(playerScores))}</AppText>;
}

export function ScoreRow({
  title,
  template,
  scores,
  emptyLabel = 'Not scored',
  onPress,
}: Props): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={scores && formatItemScores(template, scores)}
      trailing={scores ? <MeanScore playerScores={[scores]} /> : <Badge label={emptyLabel} />}
      onPress={onPress}
    />
  );
}

interface SelectableProps extends Omit<Props, 'onPress'> {
  playerId: string;
  onSelect(playerId: string): void;
}

function SelectableScoreRowContent({ playerId, onSelect, ...props }: SelectableProps): ReactNode {
  return <ScoreRow {...props} onPress={() => onSelect(playerId)} />;
}

/** Memoized, so that entering a score renders one row of the group. */
export const SelectableScoreRow = memo(SelectableScoreRowContent);
