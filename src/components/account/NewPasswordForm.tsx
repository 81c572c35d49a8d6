import type { ReactNode } from 'react';
import { newPasswordFormSchema } from '../../domain/account/credentials';
import { useAuthActions } from '../../hooks/account/useSignIn';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { SubmitButton, useToast } from '../ui';
import { PasswordField } from './CredentialFields';

/** Requires a recent sign-in. */
export function NewPasswordForm({ onSaved }: { onSaved(): unknown }): ReactNode {
  const { changePassword } = useAuthActions();
  const showToast = useToast();
  const form = useSchemaForm(newPasswordFormSchema, { password: '' }, async ({ password }) => {
    await changePassword(password);
    showToast('Password saved');
    await onSaved();
  });
  return (
    <>
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label="New password"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Save password" />
    </>
  );
}
