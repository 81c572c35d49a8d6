import type { ReactNode } from 'react';
import type { Role } from '../../domain/account/user';
import { useJoinForm } from '../../hooks/academy/useAcademyForms';
import { useCurrentUser } from '../../hooks/common/useUser';
import { AppText, Sheet, useToast } from '../ui';
import { InviteCodeField, SingleFieldSubmitButton } from './SingleFieldForm';

/** Says what joining or creating an academy changes for each role. */
export const MEMBERSHIP_EXPLANATIONS: Record<Role, string> = {
  player:
    "Once you're in a group, its coaches and the director can see your readiness, health data, training and videos. Until then they see only your name.",
  coach: 'The director approves each coach. After that you can create groups and add players.',
  parent:
    "Joining adds you to the academy's list of parents. To see your child, you need the family code from their app.",
  director:
    'You get an invite code for your coaches and players, and you approve each coach who uses it.',
};

export function formatJoinResult(role: Role, academyName: string): string {
  return role === 'coach' ? `Request sent to ${academyName}` : `You joined ${academyName}`;
}

export function JoinAcademySheet({ onClose }: { onClose(): void }): ReactNode {
  const { role } = useCurrentUser();
  const showToast = useToast();
  const form = useJoinForm(academyName => {
    showToast(formatJoinResult(role, academyName));
    onClose();
  });
  return (
    <Sheet title="Join an academy" onClose={onClose}>
      <AppText color="textSecondary">{MEMBERSHIP_EXPLANATIONS[role]}</AppText>
      <InviteCodeField form={form} />
      <SingleFieldSubmitButton form={form} label="Join academy" />
    </Sheet>
  );
}
