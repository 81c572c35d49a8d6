import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { SweatTestInput, SweatTestResult } from '../../domain/nutrition/sweatTest';
import { Banner, ChoiceField, FormField, FormTextField } from '../ui';
import { WeightUnitField } from './WeightUnitField';

const WEATHER_OPTIONS = [
  { value: false, label: 'Mild' },
  { value: true, label: 'Hot' },
];

export function SweatTestFields({
  control,
}: {
  control: Control<SweatTestInput, unknown, SweatTestResult>;
}): ReactNode {
  const unit = useWatch({ control, name: 'unit' });
  return (
    <>
      <Banner
        tone="water"
        icon="drop"
        message="With an adult, note your weight before and after play, in dry clothes. The difference is just water. We keep only the sweat rate, never the two weights."
      />
      <FormField control={control} name="unit">
        {field => <WeightUnitField {...field} />}
      </FormField>
      <FormTextField
        control={control}
        name="weightBefore"
        label="Weight before"
        unit={unit}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="weightAfter"
        label="Weight after"
        unit={unit}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="drinkMl"
        label="Drink in between"
        hint="Enter 0 if you drank nothing."
        unit="ml"
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="durationMin"
        label="Time played"
        unit="min"
        inputMode="numeric"
      />
      <FormField control={control} name="isHotDay">
        {field => (
          <ChoiceField label="The weather was" layout="fill" options={WEATHER_OPTIONS} {...field} />
        )}
      </FormField>
    </>
  );
}
