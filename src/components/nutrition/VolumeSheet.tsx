import type { ReactNode } from 'react';
import type { drinkFormSchema } from '../../domain/nutrition/forms';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { FormTextField, Sheet, SubmitButton } from '../ui';

interface Props {
  title: string;
  fieldLabel: string;
  saveLabel: string;
  schema: typeof drinkFormSchema;
  initialVolumeMl?: number;
  onSave(volumeMl: number): Promise<void>;
  onClose(): void;
}

export function VolumeSheet({
  title,
  fieldLabel,
  saveLabel,
  schema,
  initialVolumeMl,
  onSave,
  onClose,
}: Props): ReactNode {
  const form = useSchemaForm(schema, { volumeMl: String(initialVolumeMl ?? '') }, ({ volumeMl }) =>
    onSave(volumeMl).then(onClose),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="volumeMl"
        label={fieldLabel}
        unit="ml"
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => form.submitForm()}
      />
      <SubmitButton form={form} label={saveLabel} />
    </Sheet>
  );
}
