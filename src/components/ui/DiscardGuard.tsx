import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { ConfirmationPrompt } from './Sheet';

interface Props {
  hasChanges: boolean;
  /** Closes the screen without asking. Set it after a save instead of calling `goBack`. */
  isFinished?: boolean;
}

/** Asks before a screen with unsaved input is closed. */
export function DiscardGuard({ hasChanges, isFinished = false }: Props): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);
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
