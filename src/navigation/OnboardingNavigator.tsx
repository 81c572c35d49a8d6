import type { ReactElement, ReactNode } from 'react';
import { getNextOnboardingStep } from '../domain/account/profile';
import type { User } from '../domain/account/user';
import { useOnboardingDraft } from '../hooks/account/useOnboardingDraft';
import { useUpdateUser } from '../hooks/common/useUser';
import { AcademyOnboardingStep } from '../screens/academy/AcademyOnboardingStep';
import { AccountMenuScreen } from '../screens/account/AccountMenuScreen';
import { GuardianApprovalStep } from '../screens/account/GuardianApprovalStep';
import { OnboardingDetailsScreen } from '../screens/account/OnboardingDetailsScreen';
import { RoleChoiceScreen } from '../screens/account/RoleChoiceScreen';
import { HealthOnboardingStep } from '../screens/health/HealthOnboardingStep';
import { renderFeatureScreens, Stack, STACK_PROPS } from './stack';

/** Derives the step from stored state alone, so an interrupted onboarding resumes. */
export function OnboardingNavigator({ user }: { user: User | null }): ReactNode {
  const { draft } = useOnboardingDraft();
  const updateUser = useUpdateUser();

  function renderStepScreens(): ReactElement {
    if (user) {
      const finishStep = (): Promise<void> =>
        updateUser({ onboardingStep: getNextOnboardingStep(user) });
      return user.onboardingStep === 'academy' ? (
        <Stack.Screen name="AcademyStep">
          {() => <AcademyOnboardingStep onDone={finishStep} />}
        </Stack.Screen>
      ) : (
        <Stack.Screen name="HealthStep">
          {() => <HealthOnboardingStep onDone={finishStep} />}
        </Stack.Screen>
      );
    }
    return draft?.isAwaitingApproval ? (
      <Stack.Screen name="GuardianStep">
        {() => <GuardianApprovalStep profile={draft.profile} />}
      </Stack.Screen>
    ) : (
      <>
        <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />
        <Stack.Screen name="OnboardingDetails" component={OnboardingDetailsScreen} />
      </>
    );
  }

  return (
    // navigationKey discards the screens that are open above a step when that step ends.
    <Stack.Navigator {...STACK_PROPS}>
      {renderStepScreens()}
      <Stack.Group navigationKey={`${user?.onboardingStep}:${draft?.isAwaitingApproval}`}>
        <Stack.Screen name="AccountMenu" component={AccountMenuScreen} />
        {renderFeatureScreens('screens')}
        {renderFeatureScreens('fullScreens')}
      </Stack.Group>
    </Stack.Navigator>
  );
}
