import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { radii, spacing, type Tone, tones } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Column, Row } from './Layout';
import type { LabelledAction } from './Section';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconSource;
  action?: LabelledAction;
}

export function Banner({ message, title, tone = 'neutral', icon, action }: Props): ReactNode {
  const { foreground, background } = tones[tone];
  const defaultIcon = tone === 'red' || tone === 'amber' ? 'warning' : 'info';
  return (
    <Row
      role={tone === 'red' ? 'alert' : undefined}
      gap="md"
      align="flex-start"
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Icon icon={icon ?? defaultIcon} size={20} color={foreground} />
      <Column isFlexible gap="xs">
        {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
        <AppText color={title ? 'textSecondary' : 'text'}>{message}</AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" color={tone === 'neutral' ? 'accent' : foreground}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

/** Renders the failure of an action, or nothing. */
export function ErrorBanner({ message }: { message: string | null | undefined }): ReactNode {
  // VoiceOver and TalkBack do not announce a view because it has role="alert".
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return message ? <Banner tone="red" message={message} /> : null;
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.control },
  action: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
