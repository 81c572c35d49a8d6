import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { NutritionPanel } from '../../routes/nutrition';
import { colors } from '../../theme';
import { AppText, Row, toChoiceOptions, Touchable } from '../ui';

const PANEL_OPTIONS = toChoiceOptions<NutritionPanel>({
  plan: 'Plan',
  drinks: 'Drinks',
  packing: 'Packing',
});

interface Props {
  panel: NutritionPanel;
  onChange(panel: NutritionPanel): void;
}

export function PanelTabs({ panel, onChange }: Props): ReactNode {
  return (
    <Row role="tablist" gap="none" align="stretch">
      {PANEL_OPTIONS.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === panel}
          onPress={() => onChange(value)}
          style={[styles.tab, value === panel && styles.selected]}
        >
          <AppText variant="bodyStrong" color={value === panel ? 'text' : 'textMuted'}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.borderStrong,
  },
  selected: { borderBottomColor: colors.accent },
});
