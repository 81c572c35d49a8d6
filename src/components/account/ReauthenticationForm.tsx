import { type ReactNode, useState } from 'react';
import { codeFormSchema, passwordFormSchema } from '../../domain/account/credentials';
import { useAccountEmail } from '../../hooks/account/useAccountEmail';
import { useAuthActions } from '../../hooks/account/useSignIn';
import { useAction } from '../../hooks/common/useAction';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { AppText, Button, ErrorBanner, FormField, Shimmer } from '../ui';
import { CodeField } from './CodeField';
import { PasswordField } from './CredentialFields';

interface Props {
  submitLabel: string;
  isDestructive?: boolean;
  onReauthenticated(): unknown;
}

function CredentialForm({
  email,
  submitLabel,
  isDestructive,
  onReauthenticated,
}: Props & { email: string }): ReactNode {
  const { reauthenticate, requestCode, submitCode } = useAuthActions();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const passwordForm = useSchemaForm(passwordFormSchema, { password: '' }, ({ password }) =>
    reauthenticate({ email, password }).then(onReauthenticated),
  );
  const codeForm = useSchemaForm(codeFormSchema, { code: '' }, ({ code }) =>
    submitCode({ email, code }).then(onReauthenticated),
  );
  const sendCode = (): Promise<void> => requestCode({ email, purpose: 'reauthentication' });
  const codeRequest = useAction(() => sendCode().then(() => setIsCodeSent(true)));
  const form = isCodeSent ? codeForm : passwordForm;

  return (
    <>
      <AppText color="textSecondary">
        {isCodeSent
          ? `To show it's you, type the code we sent to ${email}.`
          : `To show it's you, type the password for ${email}.`}
      </AppText>
      {isCodeSent ? (
        <FormField control={codeForm.control} name="code">
          {field => <CodeField {...field} onSubmit={form.submitForm} onResend={sendCode} />}
        </FormField>
      ) : (
        <PasswordField
          control={passwordForm.control}
          name="password"
          label="Current password"
          onSubmitEditing={form.submitForm}
        />
      )}
      <ErrorBanner message={form.errorMessage} />
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={submitLabel}
        isPending={form.isPending}
        onPress={form.submitForm}
      />
      {!isCodeSent && (
        <Button
          variant="text"
          label="Email me a code instead"
          isPending={codeRequest.isPending}
          onPress={codeRequest.runAction}
        />
      )}
      <ErrorBanner message={codeRequest.errorMessage} />
    </>
  );
}

/** Renews the sign-in, by password or by mailed code, before a sensitive action. */
export function ReauthenticationForm(props: Props): ReactNode {
  const email = useAccountEmail();
  return email ? <CredentialForm {...props} email={email} /> : <Shimmer heights={[160]} />;
}
