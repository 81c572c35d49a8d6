import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Layout';

export interface LabelledAction {
  label: string;
  onPress(): unknown;
}

interface Props {
  title: string;
  action?: LabelledAction;
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Column gap="md">
      <Row justify="space-between" style={styles.header}>
        <AppText role="heading" variant="overline" color="textMuted">
          {title}
        </AppText>
        {action && (
          <View style={styles.action}>
            <Button variant="text" {...action} />
          </View>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.xs, paddingTop: spacing.sm },
  action: { maxWidth: '60%', marginVertical: -spacing.md },
});
