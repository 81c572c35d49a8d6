import { createProfileCallable, type NewProfile } from '../../domain/account/profile';
import type { Preference } from '../../store/preferencesSlice';
import { useCallable } from '../common/useCallable';
import { getDeviceTimeZone } from '../common/useClock';
import { usePreference } from '../common/usePreference';

interface OnboardingDraft {
  profile: NewProfile;
  isAwaitingApproval: boolean;
}

/** Stays on the device, because the server stores none of a child's details before the approval. */
const DRAFT_PREFERENCE: Preference<OnboardingDraft | null> = {
  name: 'onboardingDraft',
  defaultValue: null,
};

export function useOnboardingDraft(): {
  draft: OnboardingDraft | null;
  /** Creates the user, or stores a draft that awaits a guardian's approval. */
  submitProfile(profile: NewProfile): Promise<void>;
  editDraft(): Promise<void>;
} {
  const [draft, setDraft] = usePreference(DRAFT_PREFERENCE);
  const createProfile = useCallable(createProfileCallable);
  return {
    draft,
    async submitProfile(profile) {
      const result = await createProfile({ ...profile, timeZone: getDeviceTimeZone() });
      if (result.isApprovalRequired) {
        await setDraft({ profile, isAwaitingApproval: true });
      }
    },
    editDraft: () => setDraft(draft && { ...draft, isAwaitingApproval: false }),
  };
}
