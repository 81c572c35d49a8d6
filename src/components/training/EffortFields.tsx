import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import type { SessionFormInput, SessionFormOutput } from '../../domain/training/forms';
import { EFFORT_LABELS } from '../../domain/training/sessions';
import { ChoiceField, FormField, FormTextField } from '../ui';

const EFFORT_OPTIONS = EFFORT_LABELS.map((label, index) => ({
  value: index + 1,
  label: String(index + 1),
  accessibilityLabel: `${index + 1}, ${label}`,
}));

export function EffortFields({
  control,
}: {
  control: Control<SessionFormInput, unknown, SessionFormOutput>;
}): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="durationMin"
        label="How long"
        unit="minutes"
        inputMode="numeric"
      />
      <FormField control={control} name="rpe">
        {field => (
          <ChoiceField
            {...field}
            label="How hard (effort, or RPE)"
            layout="grid"
            options={EFFORT_OPTIONS}
            hint={
              field.value ? EFFORT_LABELS[field.value - 1] : '1 is very easy and 10 is all-out.'
            }
          />
        )}
      </FormField>
    </>
  );
}
