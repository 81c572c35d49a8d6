import type { ReactNode } from 'react';
import { type AcademyNameForm, useAcademyNameForm } from '../../hooks/academy/useAcademyForms';
import { FormTextField, Sheet, SubmitButton } from '../ui';

export function AcademyNameField({ form }: { form: AcademyNameForm }): ReactNode {
  return (
    <FormTextField
      control={form.control}
      name="name"
      label="Academy name"
      autoCapitalize="words"
      returnKeyType="done"
      onSubmitEditing={() => form.submitForm()}
    />
  );
}

interface Props {
  /** Null creates the academy. */
  currentName: string | null;
  onClose(): void;
}

export function AcademyNameSheet({ currentName, onClose }: Props): ReactNode {
  const form = useAcademyNameForm(currentName, onClose);
  return (
    <Sheet title={currentName ? 'Rename academy' : 'Create your academy'} onClose={onClose}>
      <AcademyNameField form={form} />
      <SubmitButton form={form} label={currentName ? 'Save name' : 'Create academy'} />
    </Sheet>
  );
}
