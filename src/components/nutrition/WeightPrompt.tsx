import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { weightFormSchema } from '../../domain/nutrition/forms';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useUpdateUser } from '../../hooks/common/useUser';
import { AppText, Card, Column, FormField, FormTextField, SubmitButton } from '../ui';
import { WeightUnitField } from './WeightUnitField';

export function WeightPrompt(): ReactNode {
  const form = useSchemaForm(weightFormSchema, { unit: 'kg', weight: '' }, useUpdateUser());
  const unit = useWatch({ control: form.control, name: 'unit' });
  return (
    <Card tint="accent">
      <Column gap="xs">
        <AppText variant="title">Enter your weight</AppText>
        <AppText color="textSecondary">
          It only sets the size of your portions and drinks. A rough number is fine.
        </AppText>
      </Column>
      <FormField control={form.control} name="unit">
        {field => <WeightUnitField {...field} />}
      </FormField>
      <FormTextField
        control={form.control}
        name="weight"
        label="Weight"
        unit={unit}
        inputMode="decimal"
        onSubmitEditing={() => form.submitForm()}
      />
      <SubmitButton form={form} label="Build my plan" />
    </Card>
  );
}
