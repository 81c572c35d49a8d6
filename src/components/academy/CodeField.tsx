import type { ReactNode } from 'react';
import type { CodeForm } from '../../hooks/academy/useAcademyForms';
import { FormTextField } from '../ui';

interface Props {
  form: CodeForm;
  label: string;
  hint: string;
}

export function CodeField({ form, label, hint }: Props): ReactNode {
  return (
    <FormTextField
      control={form.control}
      name="code"
      label={label}
      hint={hint}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={() => form.submitForm()}
    />
  );
}
