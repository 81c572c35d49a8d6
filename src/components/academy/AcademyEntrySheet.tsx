import type { ReactNode } from 'react';
import { useCurrentUser } from '../../hooks/common/useUser';
import { AcademyNameSheet } from './AcademyNameSheet';
import { JoinAcademySheet } from './JoinAcademySheet';

/** A director creates an academy. Every other role joins one. */
export function AcademyEntrySheet({ onClose }: { onClose(): void }): ReactNode {
  return useCurrentUser().role === 'director' ? (
    <AcademyNameSheet currentName={null} onClose={onClose} />
  ) : (
    <JoinAcademySheet onClose={onClose} />
  );
}
