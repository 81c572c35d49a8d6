import { type ReactNode, useState } from 'react';
import { EmailField, PasswordField } from '../../components/account/CredentialFields';
import { Logo } from '../../components/account/Logo';
import { AppText, Button, Column, ErrorBanner, Screen } from '../../components/ui';
import { emailSchema, signInFormSchema, signUpFormSchema } from '../../domain/account/credentials';
import type { CodeRequest } from '../../domain/account/signInCode';
import { useAuthActions } from '../../hooks/account/useSignIn';
import { useAction } from '../../hooks/common/useAction';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import type { ScreenProps } from '../../routes';

export function CredentialsScreen({ route }: ScreenProps<'SignIn' | 'SignUp'>): ReactNode {
  const isSignUp = route.name === 'SignUp';
  const title = isSignUp ? 'Create account' : 'Sign in';
  const navigation = useAppNavigation();
  const { signUp, signIn, requestCode } = useAuthActions();
  const [method, setMethod] = useState<'password' | CodeRequest['purpose']>('password');
  const form = useSchemaForm(
    isSignUp ? signUpFormSchema : signInFormSchema,
    { email: '', password: '' },
    isSignUp ? signUp : signIn,
  );
  const codeRequest = useAction(async (purpose: CodeRequest['purpose']) => {
    setMethod(purpose);
    form.clearErrors('password');
    if (await form.trigger('email', { shouldFocus: true })) {
      const request = { email: emailSchema.parse(form.getValues('email')), purpose };
      await requestCode(request);
      navigation.navigate('SignInCode', request);
    }
  });

  function submitPassword(): Promise<boolean> {
    setMethod('password');
    return form.submitForm();
  }

  return (
    <Screen title={title}>
      <Column align="center">
        <Logo size={56} />
        <AppText variant="title" isCentered>
          {isSignUp ? 'Welcome to Rallyform' : 'Welcome back'}
        </AppText>
      </Column>
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        isNew={isSignUp}
        onSubmitEditing={submitPassword}
      />
      <ErrorBanner message={(method === 'password' ? form : codeRequest).errorMessage} />
      <Column gap="sm">
        <Button label={title} isPending={form.isPending} onPress={submitPassword} />
        <Button
          variant="secondary"
          icon="mail"
          label="Email me a code instead"
          isPending={codeRequest.isPending && method === 'signIn'}
          onPress={() => codeRequest.runAction('signIn')}
        />
        {!isSignUp && (
          <Button
            variant="text"
            label="Forgot your password?"
            isPending={codeRequest.isPending && method === 'passwordReset'}
            onPress={() => codeRequest.runAction('passwordReset')}
          />
        )}
      </Column>
    </Screen>
  );
}
