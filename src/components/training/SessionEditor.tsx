import type { ReactNode } from 'react';
import {
  createSessionFormSchema,
  type SessionFormInput,
  type SessionFormOutput,
} from '../../domain/training/forms';
import { SESSION_TYPE_LABELS } from '../../domain/training/schemas';
import { useToday } from '../../hooks/common/useClock';
import {
  ChoiceField,
  DateField,
  type Deletion,
  EditorScreen,
  FormField,
  TimeField,
  toChoiceOptions,
} from '../ui';
import { EffortFields } from './EffortFields';

const TYPE_OPTIONS = toChoiceOptions(SESSION_TYPE_LABELS);
const PLANNED_OPTIONS = [
  { value: false, label: 'I did it' },
  { value: true, label: "It's planned" },
];

interface Props {
  title: string;
  defaultValues: SessionFormInput;
  canChoosePlanned: boolean;
  /** A session that completes a plan stays on the plan's date. */
  isDateFixed?: boolean;
  onSave(values: SessionFormOutput): Promise<unknown>;
  deletion?: Deletion;
}

export function SessionEditor({ canChoosePlanned, isDateFixed, ...editorProps }: Props): ReactNode {
  const today = useToday();
  return (
    <EditorScreen
      {...editorProps}
      schema={createSessionFormSchema(today)}
      saveLabel="Save session"
      savedMessage="Session saved"
    >
      {({ control, setValue }) => (
        <>
          {canChoosePlanned && (
            <FormField control={control} name="planned">
              {field => (
                <ChoiceField
                  {...field}
                  label="Done or planned"
                  isLabelHidden
                  layout="fill"
                  options={PLANNED_OPTIONS}
                />
              )}
            </FormField>
          )}
          <FormField control={control} name="type">
            {field => <ChoiceField {...field} label="Type" layout="fill" options={TYPE_OPTIONS} />}
          </FormField>
          {!isDateFixed && (
            <FormField control={control} name="date">
              {field => (
                <DateField
                  {...field}
                  label="Date"
                  onChange={date => {
                    if (canChoosePlanned && date > today) {
                      setValue('planned', true);
                    }
                    field.onChange(date);
                  }}
                />
              )}
            </FormField>
          )}
          <FormField control={control} name="startTime">
            {field => (
              <TimeField
                {...field}
                label="Start time"
                hint="Optional. It sets the times in the food and drink plan."
                onClear={() => field.onChange(null)}
              />
            )}
          </FormField>
          <EffortFields control={control} />
        </>
      )}
    </EditorScreen>
  );
}
