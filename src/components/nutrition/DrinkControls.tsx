import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { toTimeOfDay } from '../../domain/common/dates';
import { drinkFormSchema } from '../../domain/nutrition/forms';
import { formatVolume } from '../../domain/nutrition/labels';
import type { DrinkLog } from '../../domain/nutrition/schemas';
import { useNutritionWrites } from '../../hooks/nutrition/useNutritionWrites';
import { useTapWrite } from '../../hooks/nutrition/useTapWrite';
import { radii, spacing, tones } from '../../theme';
import { AppText, Button, Column, ErrorBanner, Row, Touchable } from '../ui';
import { VolumeSheet } from './VolumeSheet';

interface Props {
  bottleMl: number;
  lastDrink?: DrinkLog;
}

export function DrinkControls({ bottleMl, lastDrink }: Props): ReactNode {
  const { logDrink, deleteDrink } = useNutritionWrites();
  const { runWrite, errorMessage } = useTapWrite();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const volumesByLabel = { 'A few sips': 100, 'A glass': 250, 'My bottle': bottleMl };
  return (
    <Column gap="sm">
      <Row isWrapping align="stretch">
        {Object.entries(volumesByLabel).map(([label, volumeMl]) => (
          <Touchable
            key={label}
            aria-label={`Add ${formatVolume(volumeMl)}: ${label}`}
            onPress={() => runWrite(label, () => logDrink(volumeMl))}
            style={styles.amount}
          >
            <AppText variant="subheading" color="water">{`+${formatVolume(volumeMl)}`}</AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <Row isWrapping justify="space-between" gap="none">
        <Button variant="text" label="Other amount" onPress={() => setIsSheetOpen(true)} />
        {lastDrink && (
          <Button
            variant="text"
            label={`Undo ${formatVolume(lastDrink.volumeMl)} at ${toTimeOfDay(lastDrink.updatedAt)}`}
            onPress={() => runWrite('undo', () => deleteDrink(lastDrink))}
          />
        )}
      </Row>
      <ErrorBanner message={errorMessage} />
      {isSheetOpen && (
        <VolumeSheet
          title="Log a drink"
          fieldLabel="How much"
          saveLabel="Log drink"
          schema={drinkFormSchema}
          onSave={logDrink}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  amount: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: tones.water.background,
  },
});
