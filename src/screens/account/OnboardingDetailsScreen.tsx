import type { ReactNode } from 'react';
import { ProfileFields } from '../../components/account/ProfileFields';
import { Button, DiscardGuard, Screen, SubmitButton } from '../../components/ui';
import { createProfileFormSchema, toProfileFormValues } from '../../domain/account/profile';
import { ROLE_LABELS } from '../../domain/account/user';
import { useOnboardingDraft } from '../../hooks/account/useOnboardingDraft';
import { useToday } from '../../hooks/common/useClock';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import type { ScreenProps } from '../../routes';

export function OnboardingDetailsScreen({
  route,
  navigation,
}: ScreenProps<'OnboardingDetails'>): ReactNode {
  const { role } = route.params;
  const { draft, submitProfile } = useOnboardingDraft();
  const form = useSchemaForm(
    createProfileFormSchema(role, useToday()),
    toProfileFormValues(draft?.profile),
    details => submitProfile({ ...details, role }),
  );
  return (
    <Screen
      title="About you"
      subtitle={`${ROLE_LABELS[role]} account`}
      footer={<SubmitButton form={form} label="Continue" />}
    >
      <ProfileFields role={role} control={form.control} />
      <Button
        variant="text"
        label="How we look after your data"
        onPress={() => navigation.navigate('Privacy')}
      />
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}
