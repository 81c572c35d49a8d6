import type { ReactNode } from 'react';
import { ASSESSMENT_TEMPLATES } from '../../data/assessmentTemplates';
import { formatRelativeDate } from '../../domain/common/format';
import { useToday } from '../../hooks/common/useClock';
import { usePlayerAssessments } from '../../hooks/groupAssessments/useAssessments';
import { PagedSection } from '../staff/PagedSection';
import { ListGroup } from '../ui';
import { ScoreRow } from './ScoreRow';

export function PlayerAssessmentsSection({ playerId }: { playerId: string }): ReactNode {
  const today = useToday();
  const assessments = usePlayerAssessments(playerId);
  return (
    <PagedSection
      title="Group assessments"
      result={assessments}
      emptyMessage="Not assessed yet. Choose Assess under their group in the Roster."
    >
      <ListGroup>
        {assessments.records.map(({ id, template, date, scores }) => (
          <ScoreRow
            key={id}
            title={`${ASSESSMENT_TEMPLATES[template].name} · ${formatRelativeDate(date, today)}`}
            template={template}
            scores={scores}
          />
        ))}
      </ListGroup>
    </PagedSection>
  );
}
