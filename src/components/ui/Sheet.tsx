import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/common/useAction';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { ErrorBanner } from './Banner';
import { Button, IconButton } from './Button';
import { Row } from './Layout';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row justify="space-between" style={styles.header}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmationProps extends Omit<Props, 'children'> {
  /** Says what the action changes or removes. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the failure when it rejects. */
  onConfirm(): unknown;
}

export function ConfirmationPrompt({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmationProps): ReactNode {
  const { runAction, isPending, errorMessage } = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      <ErrorBanner message={errorMessage} />
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        isPending={isPending}
        onPress={runAction}
      />
      <Button variant="secondary" label={cancelLabel} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingLeft: spacing.base, paddingRight: spacing.sm, paddingTop: spacing.md },
  content: { gap: spacing.md, padding: spacing.base, paddingTop: spacing.sm },
});
