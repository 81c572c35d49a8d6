import { buildGuardianApprovalQuery } from '../../db/guardianApprovals';
import {
  type GuardianApprovalFields,
  requestGuardianCodeCallable,
  verifyGuardianCodeCallable,
} from '../../domain/account/guardianApproval';
import type { Preference } from '../../store/preferencesSlice';
import { useAccount } from '../common/useAccount';
import { useCallable } from '../common/useCallable';
import { usePreference } from '../common/usePreference';
import { useRecord } from '../common/useRecords';

/** Persisted, because a guardian can take hours to answer. */
const PENDING_EMAIL_PREFERENCE: Preference<string | null> = {
  name: 'pendingGuardianEmail',
  defaultValue: null,
};

export function useGuardianApproval(): GuardianApprovalFields['approval'] {
  return useRecord(buildGuardianApprovalQuery(useAccount().userId)).record?.approval ?? null;
}

export function useGuardianCode(displayName: string): {
  /** The address that was last sent a code. */
  pendingEmail: string | null;
  requestCode(guardianEmail: string): Promise<void>;
  verifyCode(input: { guardianEmail: string; code: string }): Promise<unknown>;
  clearPendingEmail(): Promise<void>;
} {
  const [pendingEmail, setPendingEmail] = usePreference(PENDING_EMAIL_PREFERENCE);
  const requestGuardianCode = useCallable(requestGuardianCodeCallable);
  return {
    pendingEmail,
    async requestCode(guardianEmail) {
      await requestGuardianCode({ guardianEmail, displayName });
      await setPendingEmail(guardianEmail);
    },
    verifyCode: useCallable(verifyGuardianCodeCallable),
    clearPendingEmail: () => setPendingEmail(null),
  };
}
