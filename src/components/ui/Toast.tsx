import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing, tones } from '../../theme';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 2000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 148;

const ToastContext = createContext<(message: string) => void>(() => {});

/** Returns the function that shows a brief confirmation. Failures belong in an `ErrorBanner`. */
export function useToast(): (message: string) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);
  useEffect(() => {
    const timer = toast ? setTimeout(() => setToast(null), TOAST_DURATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <AppText variant="bodyStrong" isCentered>
            {toast.message}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: tones.green.background,
    pointerEvents: 'none',
  },
});
