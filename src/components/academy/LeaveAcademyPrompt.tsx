import type { ReactNode } from 'react';
import { leaveAcademyCallable } from '../../domain/academy/membership';
import { useCallable } from '../../hooks/common/useCallable';
import { ConfirmationPrompt } from '../ui';

const LEAVE_LABELS = { title: 'Leave the academy?', confirmLabel: 'Leave' };

const PROMPTS = {
  player: {
    ...LEAVE_LABELS,
    message:
      'Your coaches stop seeing your data at once, and their upcoming sessions leave your plan. You keep your history, videos and family links.',
  },
  parent: { ...LEAVE_LABELS, message: 'You stay linked to your children.' },
  coach: {
    ...LEAVE_LABELS,
    message:
      'You lose access to your groups and players at once. The groups stay with the director.',
  },
  director: {
    title: 'Close the academy?',
    confirmLabel: 'Close academy',
    message:
      'There is no coach to hand it to. Closing deletes its groups and invite code, and works only when you are its last member.',
  },
  request: {
    title: 'Withdraw your request?',
    confirmLabel: 'Withdraw',
    message: 'You can enter an invite code again at any time.',
  },
};

interface Props {
  kind: keyof typeof PROMPTS;
  onClose(): void;
}

export function LeaveAcademyPrompt({ kind, onClose }: Props): ReactNode {
  const leaveAcademy = useCallable(leaveAcademyCallable);
  return (
    <ConfirmationPrompt {...PROMPTS[kind]} onConfirm={() => leaveAcademy({})} onClose={onClose} />
  );
}
