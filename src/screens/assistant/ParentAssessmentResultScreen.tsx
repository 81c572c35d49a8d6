import { type ReactNode, useState } from 'react';
import { AreaScoreBars } from '../../components/assistant/AreaScoreBars';
import { GuidanceCard } from '../../components/assistant/GuidanceCard';
import {
  AppText,
  Card,
  ConfirmationPrompt,
  IconButton,
  QueryState,
  Screen,
  Section,
} from '../../components/ui';
import { toDateKey } from '../../domain/common/dates';
import { formatDate } from '../../domain/common/format';
import { useParentAssessment } from '../../hooks/assistant/useParentAssessments';
import type { ScreenProps } from '../../routes';

export function ParentAssessmentResultScreen({
  route,
  navigation,
}: ScreenProps<'ParentAssessmentResult'>): ReactNode {
  const {
    record: assessment,
    status,
    deleteAssessment,
  } = useParentAssessment(route.params.assessmentId);
  const [isDeletePromptOpen, setIsDeletePromptOpen] = useState(false);
  return (
    <Screen
      title="Your results"
      subtitle={assessment ? formatDate(toDateKey(assessment.createdAt)) : undefined}
      headerAction={
        assessment && (
          <IconButton
            icon="trash"
            color="red"
            label="Delete assessment"
            onPress={() => setIsDeletePromptOpen(true)}
          />
        )
      }
    >
      {assessment ? (
        <>
          <Card tint="accent">
            <AreaScoreBars areaScores={assessment.areaScores} />
            <AppText variant="caption" color="textSecondary">
              Higher is more supportive. These questions are for reflection. They aren't a validated
              test, and there is no pass mark.
            </AppText>
          </Card>
          <Section title="Guidance from the AI assistant">
            <GuidanceCard assessment={assessment} />
          </Section>
        </>
      ) : (
        <QueryState status={status === 'ready' ? 'refused' : status} />
      )}
      {isDeletePromptOpen && (
        <ConfirmationPrompt
          title="Delete this assessment?"
          message="Your answers, scores and guidance are removed for good."
          confirmLabel="Delete"
          onConfirm={() => deleteAssessment().then(navigation.goBack)}
          onClose={() => setIsDeletePromptOpen(false)}
        />
      )}
    </Screen>
  );
}
