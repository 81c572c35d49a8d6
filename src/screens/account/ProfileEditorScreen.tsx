import { type ReactNode, useMemo, useState } from 'react';
import { GuardianApprovalForm } from '../../components/account/GuardianApprovalForm';
import { ProfileFields } from '../../components/account/ProfileFields';
import { Banner, EditorScreen, FormTextField, Sheet } from '../../components/ui';
import {
  changeBirthYearCallable,
  createProfileFormSchema,
  getChangedDetails,
  type ProfileDetails,
  toProfileFormValues,
} from '../../domain/account/profile';
import { toDateKey } from '../../domain/common/dates';
import { AppError } from '../../domain/common/errors';
import { formatDate } from '../../domain/common/format';
import { useGuardianApproval } from '../../hooks/account/useGuardianApproval';
import { useCallable } from '../../hooks/common/useCallable';
import { useToday } from '../../hooks/common/useClock';
import { useCurrentUser, useUpdateUser } from '../../hooks/common/useUser';

function ApprovalBanner(): ReactNode {
  const approval = useGuardianApproval();
  if (!approval) {
    return null;
  }
  const date = toDateKey(approval.approvedAt);
  return (
    <Banner
      icon="shield"
      tone="green"
      message={`Approved by ${approval.guardianEmail} on ${formatDate(date)} ${date.slice(0, 4)}.`}
    />
  );
}

export function ProfileEditorScreen(): ReactNode {
  const [initialUser] = useState(useCurrentUser());
  const today = useToday();
  const updateUser = useUpdateUser();
  const changeBirthYear = useCallable(changeBirthYearCallable);
  const [isApprovalOpen, setIsApprovalOpen] = useState(false);
  const schema = useMemo(
    () => createProfileFormSchema(initialUser.role, today),
    [initialUser.role, today],
  );

  async function saveDetails(details: ProfileDetails): Promise<void> {
    const { birthYear, ...changes } = getChangedDetails(initialUser, details);
    if (birthYear && (await changeBirthYear({ birthYear })).isApprovalRequired) {
      setIsApprovalOpen(true);
      throw new AppError('refused', `birthYear ${birthYear} requires a guardian approval`, {
        userMessage: 'Not saved yet. A parent or guardian has to approve this birth year.',
      });
    }
    await updateUser(changes);
  }

  return (
    <EditorScreen
      title="Your details"
      schema={schema}
      defaultValues={toProfileFormValues(initialUser)}
      saveLabel="Save details"
      savedMessage="Details saved"
      onSave={saveDetails}
    >
      {form => (
        <>
          <ProfileFields role={initialUser.role} control={form.control} />
          {initialUser.role === 'player' && (
            <>
              <FormTextField
                control={form.control}
                name="weightKg"
                label="Weight (optional)"
                hint="Sizes your food and drink plan. Your parents and coaches can see it."
                unit="kg"
                inputMode="decimal"
              />
              <ApprovalBanner />
            </>
          )}
          {isApprovalOpen && (
            <Sheet title="Ask a parent" onClose={() => setIsApprovalOpen(false)}>
              <GuardianApprovalForm
                displayName={form.getValues('displayName')}
                onApproved={() => {
                  setIsApprovalOpen(false);
                  return form.submitForm();
                }}
              />
            </Sheet>
          )}
        </>
      )}
    </EditorScreen>
  );
}
