import { type ReactNode, useState } from 'react';
import type { DateKey } from '../../domain/common/dates';
import { formatDate } from '../../domain/common/format';
import { getSweatTestExpiry } from '../../domain/nutrition/fluid';
import { bottleFormSchema } from '../../domain/nutrition/forms';
import { formatVolume } from '../../domain/nutrition/labels';
import type { NutritionSettings } from '../../domain/nutrition/planTypes';
import type { SweatTest } from '../../domain/nutrition/schemas';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useNutritionWrites } from '../../hooks/nutrition/useNutritionWrites';
import type { PlanOwner } from '../../hooks/nutrition/usePlanSources';
import { ConfirmationPrompt, IconButton, ListGroup, ListRow } from '../ui';
import { VolumeSheet } from './VolumeSheet';

interface Props {
  owner: PlanOwner;
  settings: NutritionSettings;
  hasWeight: boolean;
}

function formatSweatTest(test: SweatTest, today: DateKey): string {
  const expiryDate = getSweatTestExpiry(test);
  const validity = today <= expiryDate ? `used until ${formatDate(expiryDate)}` : 'too old to use';
  return `${formatVolume(test.rateMlPerHour)} an hour, ${validity}`;
}

export function HydrationSettings({
  owner: { isEditable, today },
  settings,
  hasWeight,
}: Props): ReactNode {
  const navigation = useAppNavigation();
  const { saveSetting, deleteSweatTest } = useNutritionWrites();
  const [isBottleSheetOpen, setIsBottleSheetOpen] = useState(false);
  const [removedTest, setRemovedTest] = useState<SweatTest | null>(null);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="drop"
          tone="water"
          title="Bottle size"
          subtitle={formatVolume(settings.bottleMl)}
          onPress={isEditable ? () => setIsBottleSheetOpen(true) : undefined}
        />
        {settings.sweatTests.map(test => {
          const title = `Sweat rate in ${test.isHotDay ? 'hot' : 'mild'} weather`;
          return (
            <ListRow
              key={title}
              icon={test.isHotDay ? 'sun' : 'pulse'}
              tone={test.isHotDay ? 'amber' : 'water'}
              title={title}
              subtitle={formatSweatTest(test, today)}
              control={
                isEditable && (
                  <IconButton
                    icon="trash"
                    color="textMuted"
                    label={`Remove ${title.toLowerCase()}`}
                    onPress={() => setRemovedTest(test)}
                  />
                )
              }
            />
          );
        })}
        {isEditable && hasWeight && (
          <ListRow
            icon="gauge"
            title="Do a sweat test"
            subtitle="Optional: find how much you need in play"
            onPress={() => navigation.navigate('SweatTest')}
          />
        )}
      </ListGroup>
      {isBottleSheetOpen && (
        <VolumeSheet
          title="Your bottle"
          fieldLabel="Bottle size"
          saveLabel="Save bottle"
          schema={bottleFormSchema}
          initialVolumeMl={settings.bottleMl}
          onSave={volumeMl => saveSetting({ kind: 'bottle', volumeMl })}
          onClose={() => setIsBottleSheetOpen(false)}
        />
      )}
      {removedTest && (
        <ConfirmationPrompt
          title="Remove this sweat rate?"
          message="Your plan goes back to the usual amount for that weather."
          confirmLabel="Remove"
          onConfirm={() => deleteSweatTest(removedTest)}
          onClose={() => setRemovedTest(null)}
        />
      )}
    </>
  );
}
