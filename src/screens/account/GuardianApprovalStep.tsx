import type { ReactNode } from 'react';
import { AccountMenuButton } from '../../components/account/AccountMenuButton';
import { GuardianApprovalForm } from '../../components/account/GuardianApprovalForm';
import { Button, Screen } from '../../components/ui';
import type { NewProfile } from '../../domain/account/profile';
import { useOnboardingDraft } from '../../hooks/account/useOnboardingDraft';

export function GuardianApprovalStep({ profile }: { profile: NewProfile }): ReactNode {
  const { submitProfile, editDraft } = useOnboardingDraft();
  return (
    <Screen title="Ask a parent" headerAction={<AccountMenuButton />}>
      <GuardianApprovalForm
        displayName={profile.displayName}
        onApproved={() => submitProfile(profile)}
      />
      <Button variant="text" label="Change my details" onPress={editDraft} />
    </Screen>
  );
}
