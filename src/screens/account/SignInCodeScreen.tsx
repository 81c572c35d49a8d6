import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { CodeField } from '../../components/account/CodeField';
import { PasswordField } from '../../components/account/CredentialFields';
import { IntroCard } from '../../components/account/IntroCard';
import { FormField, Screen, SubmitButton } from '../../components/ui';
import { codeSignInSchema, SIGN_IN_CODE_LIFETIME_MIN } from '../../domain/account/signInCode';
import { useAuthActions } from '../../hooks/account/useSignIn';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import type { AppRoutes, ScreenProps } from '../../routes';

function SignInCodeForm({ email, purpose, code }: AppRoutes['SignInCode']): ReactNode {
  const { requestCode, submitCode, hasRequestedCode } = useAuthActions();
  const isReset = purpose === 'passwordReset';
  const form = useSchemaForm(
    codeSignInSchema,
    { email, code: code ?? '', newPassword: isReset ? '' : null },
    submitCode,
  );
  // A link that this device did not request needs a tap, because it could open a stranger's account.
  const submitRequestedLink = useEffectEvent(async () => {
    if (code && !isReset && (await hasRequestedCode(email))) {
      await form.submitForm();
    }
  });
  useEffect(() => {
    void submitRequestedLink();
  }, []);

  return (
    <Screen
      title={isReset ? 'Reset password' : 'Enter your code'}
      footer={<SubmitButton form={form} label={isReset ? 'Save and sign in' : 'Continue'} />}
    >
      <IntroCard
        icon="mail"
        title={code ? 'Is this your email?' : 'Check your email'}
        email={email}
        message={
          code
            ? "Go on only if it is. We've filled in the code from the link."
            : `Type the code, or tap the link in the email. It works for ${SIGN_IN_CODE_LIFETIME_MIN} minutes. Not there? Look in spam.`
        }
      />
      <FormField control={form.control} name="code">
        {field => (
          <CodeField
            {...field}
            onSubmit={form.submitForm}
            onResend={() => requestCode({ email, purpose })}
          />
        )}
      </FormField>
      {isReset && (
        <PasswordField
          isNew
          control={form.control}
          name="newPassword"
          label="New password"
          onSubmitEditing={form.submitForm}
        />
      )}
    </Screen>
  );
}

/** A link replaces the parameters of the open screen, and the key then resets the form. */
export function SignInCodeScreen({ route: { params } }: ScreenProps<'SignInCode'>): ReactNode {
  return <SignInCodeForm key={JSON.stringify(params)} {...params} />;
}
