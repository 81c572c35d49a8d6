import type { ReactNode } from 'react';
import { PeakPlanField } from '../../components/training/PeakPlanField';
import {
  Card,
  DateField,
  EditorScreen,
  FormField,
  FormTextField,
  SwitchRow,
} from '../../components/ui';
import { shiftDate } from '../../domain/common/dates';
import { competitionFormSchema } from '../../domain/training/forms';
import { MAX_COMPETITION_DAYS } from '../../domain/training/schemas';
import { useToday } from '../../hooks/common/useClock';
import { useTrainingWrites } from '../../hooks/training/useTrainingWrites';
import type { ScreenProps } from '../../routes';

const MAX_LEAD_DAY_COUNT = 730;

export function CompetitionEditorScreen({ route }: ScreenProps<'CompetitionEditor'>): ReactNode {
  const { competition } = route.params;
  const today = useToday();
  const { saveCompetition, deleteCompetition } = useTrainingWrites();
  return (
    <EditorScreen
      title={competition ? 'Edit competition' : 'Add competition'}
      schema={competitionFormSchema}
      defaultValues={
        competition ?? { name: '', startDate: today, endDate: null, key: false, peakPlan: null }
      }
      saveLabel="Save competition"
      savedMessage="Competition saved"
      onSave={values => saveCompetition(values, competition?.id)}
      deletion={
        competition && {
          label: 'Delete competition',
          message: 'The competition and its weekly targets are removed. Sessions you logged stay.',
          onDelete: () => deleteCompetition(competition),
        }
      }
    >
      {({ control, watch }) => (
        <>
          <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
          <FormField control={control} name="startDate">
            {field => (
              <DateField
                {...field}
                label="First day"
                minDate={shiftDate(today, -MAX_COMPETITION_DAYS)}
                maxDate={shiftDate(today, MAX_LEAD_DAY_COUNT)}
              />
            )}
          </FormField>
          <FormField control={control} name="endDate">
            {field => (
              <DateField
                {...field}
                label="Last day"
                hint="Optional, for events longer than a day."
                minDate={watch('startDate')}
                onClear={() => field.onChange(null)}
              />
            )}
          </FormField>
          <Card>
            <FormField control={control} name="key">
              {field => (
                <SwitchRow
                  {...field}
                  label="Key event"
                  hint="One that matters most. It shows on Today and on your coach's dashboard."
                />
              )}
            </FormField>
          </Card>
          {watch('key') && (
            <FormField control={control} name="peakPlan">
              {field => <PeakPlanField {...field} startDate={watch('startDate')} />}
            </FormField>
          )}
        </>
      )}
    </EditorScreen>
  );
}
