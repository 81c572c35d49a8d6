import type { ReactNode } from 'react';
import { CredentialsScreen } from '../screens/account/CredentialsScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { SignInCodeScreen } from '../screens/account/SignInCodeScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import { Stack, STACK_PROPS } from './stack';

export function SignedOutNavigator(): ReactNode {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={CredentialsScreen} />
      <Stack.Screen name="SignUp" component={CredentialsScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
