import { useEffect, useEffectEvent } from 'react';
import { buildEmailVerificationQuery, buildNoticeDismissal } from '../../db/emailVerifications';
import type { PasswordNotice } from '../../domain/account/emailVerification';
import { useAccount } from '../common/useAccount';
import { useRecord } from '../common/useRecords';
import { useServices } from '../common/useServices';

export function usePasswordNotice(): {
  notice: PasswordNotice | null;
  dismissNotice(): Promise<void>;
} {
  const { userId, writeQueue } = useAccount();
  const { record } = useRecord(buildEmailVerificationQuery(userId));
  return {
    notice: record?.notice ?? null,
    dismissNotice: () => writeQueue.enqueueWrite(buildNoticeDismissal(userId)),
  };
}

/** Signs out, and erases the cache, when the address's owner revokes this unverified session. */
export function useRevocationSignOut(onSignOut: () => void): void {
  const { userId, endSession } = useAccount();
  const { auth } = useServices().backend;
  const { status } = useRecord(buildEmailVerificationQuery(userId));
  const handleRefusal = useEffectEvent(() => {
    if (auth.currentUser?.uid === userId && !auth.currentUser.emailVerified) {
      void endSession('signedOut').then(onSignOut);
    }
  });
  useEffect(() => {
    if (status === 'refused') {
      handleRefusal();
    }
  }, [status]);
}
