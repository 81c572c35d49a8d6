import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

interface Props {
  /** The picture and its timeline. */
  stage: ReactNode;
  /** The share of the height that `stage` takes in portrait. Without it, `children` take what they need. */
  stageFraction?: number;
  children: ReactNode;
}

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}

/** Puts the controls under the stage, or beside it in landscape. Rotation remounts neither. */
export function PlayerLayout({ stage, stageFraction, children }: Props): ReactNode {
  const isLandscape = useIsLandscape();
  const portraitControls = stageFraction
    ? [styles.controlsWithPanel, { flex: 1 / stageFraction - 1 }]
    : styles.fittedControls;
  return (
    <View style={[styles.container, isLandscape && styles.landscape]}>
      <View style={styles.stage}>{stage}</View>
      <View style={isLandscape ? styles.sideControls : portraitControls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  landscape: { flexDirection: 'row' },
  stage: { flex: 1 },
  controlsWithPanel: { minHeight: 290 },
  fittedControls: { maxHeight: '67%' },
  sideControls: { width: 340, justifyContent: 'flex-end' },
});
