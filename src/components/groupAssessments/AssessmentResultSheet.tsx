import type { ReactNode } from 'react';
import { ASSESSMENT_TEMPLATES } from '../../data/assessmentTemplates';
import { formatDate } from '../../domain/common/format';
import { type GroupAssessment, MAX_ITEM_SCORE } from '../../domain/groupAssessments/schemas';
import { computeItemMean, formatMeanScore } from '../../domain/groupAssessments/scores';
import type { PlayerSummary } from '../../domain/players/summary';
import { useAccount } from '../../hooks/common/useAccount';
import { AppText, Button, Card, Column, ListGroup, ProgressBar, Row, Sheet } from '../ui';
import { ScoreRow } from './ScoreRow';

interface Props {
  assessment: GroupAssessment;
  players: readonly PlayerSummary[];
  onEdit(): void;
  onClose(): void;
}

export function AssessmentResultSheet({ assessment, players, onEdit, onClose }: Props): ReactNode {
  const { template, date, scores, coachId } = assessment;
  const { name, items } = ASSESSMENT_TEMPLATES[template];
  const { userId } = useAccount();
  return (
    <Sheet title={`${name} · ${formatDate(date)}`} onClose={onClose}>
      <Card>
        <AppText variant="overline" color="textMuted">
          {`Group average out of ${MAX_ITEM_SCORE}`}
        </AppText>
        {items.map(({ id, label }) => {
          const mean = computeItemMean(scores, id);
          return (
            <Column key={id} accessible gap="xs">
              <Row justify="space-between">
                <AppText color="textSecondary">{label}</AppText>
                <AppText variant="bodyStrong">{formatMeanScore(mean)}</AppText>
              </Row>
              <ProgressBar fraction={(mean ?? 0) / MAX_ITEM_SCORE} />
            </Column>
          );
        })}
      </Card>
      {coachId === userId && (
        <Button variant="secondary" icon="edit" label="Edit scores" onPress={onEdit} />
      )}
      <ListGroup>
        {players.map(({ id, displayName }) => (
          <ScoreRow key={id} title={displayName} template={template} scores={scores[id]} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
