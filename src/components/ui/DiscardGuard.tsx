import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { ConfirmationPrompt } from './Sheet';

interface Props {
  hasChanges: boolean;
  /** Closes the screen without asking. Set it after a save instead of calling `goBack`. */
  isFinished?: boolean;
  /** Replaces `goBack` as the way to leave a finished screen. */
  onFinish?(): void;
}

/** Asks before a screen with unsaved input is closed. */
export function DiscardGuard({ hasChanges, isFinished = false, onFinish }: Props): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));
  const leaveScreen = useEffectEvent(onFinish ?? navigation.goBack);
  useEffect(() => {
    if (isFinished) {
      leaveScreen();
    }
  }, [isFinished]);
  return (
    blockedAction && (
      <ConfirmationPrompt
        title="Leave without saving?"
        message="What you entered here will be lost."
        confirmLabel="Leave"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
