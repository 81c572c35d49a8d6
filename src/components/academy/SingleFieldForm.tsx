import type { ReactNode } from 'react';
import type { AcademyNameForm, CodeForm } from '../../hooks/academy/useAcademyForms';
import { Button, FormField, TextField } from '../ui';

// These forms have one field, so the server's refusal is shown beside it like a validation error.

export function CodeField({
  form,
  label,
  hint,
}: {
  form: CodeForm;
  label: string;
  hint: string;
}): ReactNode {
  return (
    <FormField control={form.control} name="code">
      {field => (
        <TextField
          {...field}
          label={label}
          hint={hint}
          errorMessage={field.errorMessage ?? form.errorMessage ?? undefined}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => form.submitForm()}
        />
      )}
    </FormField>
  );
}

export function InviteCodeField({ form }: { form: CodeForm }): ReactNode {
  return (
    <CodeField
      form={form}
      label="Invite code"
      hint="Six letters and numbers, from a coach or the director."
    />
  );
}

export function AcademyNameField({ form }: { form: AcademyNameForm }): ReactNode {
  return (
    <FormField control={form.control} name="name">
      {field => (
        <TextField
          {...field}
          label="Academy name"
          errorMessage={field.errorMessage ?? form.errorMessage ?? undefined}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={() => form.submitForm()}
        />
      )}
    </FormField>
  );
}

export function SingleFieldSubmitButton({
  form,
  label,
}: {
  form: CodeForm | AcademyNameForm;
  label: string;
}): ReactNode {
  return <Button label={label} isPending={form.isPending} onPress={form.submitForm} />;
}
