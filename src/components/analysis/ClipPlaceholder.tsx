import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlayableClipResult } from '../../hooks/analysis/usePlayableClip';
import { spacing } from '../../theme';
import { Banner, Shimmer } from '../ui';

/** The loading or error state of a clip. */
export function ClipPlaceholder({ result }: { result: PlayableClipResult }): ReactNode {
  return (
    <View style={styles.container}>
      {result.errorMessage ? (
        <Banner
          tone="amber"
          message={result.errorMessage}
          action={{ label: 'Try again', onPress: result.retryLoad }}
        />
      ) : (
        <Shimmer heights={[260, 96]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.base } });
