import { type ReactNode, useState } from 'react';
import { AssessmentResultSheet } from '../../components/groupAssessments/AssessmentResultSheet';
import { MeanScore } from '../../components/groupAssessments/ScoreRow';
import { GroupGuard } from '../../components/staff/GroupGuard';
import { PagedSection } from '../../components/staff/PagedSection';
import { Badge, type IconSource, ListGroup, ListRow, Screen, Section } from '../../components/ui';
import { ASSESSMENT_TEMPLATES } from '../../data/assessmentTemplates';
import { formatCount, formatRelativeDate } from '../../domain/common/format';
import { TEMPLATE_IDS, type TemplateId } from '../../domain/groupAssessments/schemas';
import type { GroupRoster } from '../../domain/staff/roster';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useToday } from '../../hooks/common/useClock';
import { useHasAssessmentDraft } from '../../hooks/groupAssessments/useAssessmentDraft';
import { useGroupAssessments } from '../../hooks/groupAssessments/useAssessments';
import type { ScreenProps } from '../../routes';

const TEMPLATE_ICONS: Record<TemplateId, IconSource> = {
  technique: 'ball',
  physical: 'dumbbell',
  matchPlay: 'trophy',
};

function AssessmentOverview({ group: { id: groupId, name }, players }: GroupRoster): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const hasDraft = useHasAssessmentDraft();
  const assessments = useGroupAssessments(groupId);
  const [openId, setOpenId] = useState<string | null>(null);
  const openAssessment = assessments.records.find(({ id }) => id === openId);

  return (
    <Screen title="Group assessments" subtitle={name}>
      <Section title="Start one">
        <ListGroup>
          {TEMPLATE_IDS.map(template => (
            <ListRow
              key={template}
              icon={TEMPLATE_ICONS[template]}
              tone="green"
              title={ASSESSMENT_TEMPLATES[template].name}
              subtitle={ASSESSMENT_TEMPLATES[template].items.map(({ label }) => label).join(', ')}
              trailing={hasDraft({ groupId, template }) && <Badge tone="amber" label="Draft" />}
              onPress={() => navigation.navigate('GroupAssessmentEditor', { groupId, template })}
            />
          ))}
        </ListGroup>
      </Section>
      <PagedSection
        title="Results"
        result={assessments}
        emptyMessage="No results yet. Pick a template above and score each player from 1 to 10."
      >
        <ListGroup>
          {assessments.records.map(assessment => {
            const { id, template, date } = assessment;
            const playerScores = Object.values(assessment.scores);
            return (
              <ListRow
                key={id}
                icon={TEMPLATE_ICONS[template]}
                title={ASSESSMENT_TEMPLATES[template].name}
                subtitle={`${formatRelativeDate(date, today)} · ${formatCount(playerScores.length, 'player')}`}
                trailing={
                  hasDraft({ groupId, template, assessment }) ? (
                    <Badge tone="amber" label="Unsaved changes" />
                  ) : (
                    <MeanScore playerScores={playerScores} />
                  )
                }
                onPress={() => setOpenId(id)}
              />
            );
          })}
        </ListGroup>
      </PagedSection>
      {openAssessment && (
        <AssessmentResultSheet
          assessment={openAssessment}
          players={players}
          onEdit={() => {
            setOpenId(null);
            navigation.navigate('GroupAssessmentEditor', {
              groupId,
              template: openAssessment.template,
              assessment: openAssessment,
            });
          }}
          onClose={() => setOpenId(null)}
        />
      )}
    </Screen>
  );
}

export function GroupAssessmentsScreen({ route }: ScreenProps<'GroupAssessments'>): ReactNode {
  return (
    <GroupGuard groupId={route.params.groupId}>
      {roster => <AssessmentOverview {...roster} />}
    </GroupGuard>
  );
}
