import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/ui';
import { formatList } from '../../domain/common/format';
import { colors, spacing } from '../../theme';

/** Replaces the whole app, so it uses no provider. */
export function MissingConfigurationScreen({ missingKeys }: { missingKeys: string[] }): ReactNode {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="warning"
        tone="amber"
        title="This build has no Firebase project"
        message={`Set ${formatList(missingKeys)} in firebase.config.json, then build Rallyform again.`}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
