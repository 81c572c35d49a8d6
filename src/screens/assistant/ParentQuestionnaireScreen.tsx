import type { ReactNode } from 'react';
import { AppText, Card, ChoiceField, EditorScreen, FormField } from '../../components/ui';
import { FREQUENCY_LABELS, PARENT_QUESTIONS } from '../../data/parentQuestionnaire';
import { parentAssessmentFormSchema } from '../../domain/assistant/parentAssessment';
import { useNewParentAssessment } from '../../hooks/assistant/useParentAssessments';
import type { ScreenProps } from '../../routes';

const ANSWER_OPTIONS = FREQUENCY_LABELS.map((label, index) => ({
  value: index + 1,
  label: String(index + 1),
  accessibilityLabel: `${index + 1}, ${label}`,
}));

export function ParentQuestionnaireScreen({
  navigation,
}: ScreenProps<'ParentQuestionnaire'>): ReactNode {
  const { assessmentId, saveAnswers } = useNewParentAssessment();
  return (
    <EditorScreen
      title="How often is this true?"
      subtitle="Only you will see your answers"
      schema={parentAssessmentFormSchema}
      defaultValues={{ answers: PARENT_QUESTIONS.map(() => null) }}
      saveLabel="See my results"
      savedMessage="Answers saved"
      onSave={({ answers }) => saveAnswers(answers)}
      onFinish={() => navigation.replace('ParentAssessmentResult', { assessmentId })}
    >
      {({ control }) =>
        PARENT_QUESTIONS.map(({ text }, index) => (
          <Card key={text}>
            <AppText variant="bodyStrong">{`${index + 1}. ${text}`}</AppText>
            <FormField control={control} name={`answers.${index}`}>
              {field => (
                <ChoiceField
                  {...field}
                  label={text}
                  isLabelHidden
                  layout="grid"
                  options={ANSWER_OPTIONS}
                  hint={
                    field.value ? FREQUENCY_LABELS[field.value - 1] : '1 is never and 5 is always'
                  }
                />
              )}
            </FormField>
          </Card>
        ))
      }
    </EditorScreen>
  );
}
