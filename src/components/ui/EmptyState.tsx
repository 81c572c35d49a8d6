import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { IconBadge } from './Badge';
import { Button } from './Button';
import type { IconSource } from './Icon';
import { Column } from './Layout';
import type { LabelledAction } from './Section';

interface Props {
  icon: IconSource;
  title: string;
  message: string;
  tone?: Tone;
  action?: LabelledAction;
}

export function EmptyState({ icon, title, message, tone = 'green', action }: Props): ReactNode {
  return (
    <Column align="center" style={styles.container}>
      <IconBadge icon={icon} tone={tone} />
      <Column gap="xs" style={styles.text}>
        <AppText variant="subheading" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </Column>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.base, paddingVertical: spacing.xl },
  text: { alignSelf: 'stretch' },
});
