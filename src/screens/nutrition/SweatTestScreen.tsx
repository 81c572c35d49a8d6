import { type ReactNode, useState } from 'react';
import { SweatTestFields } from '../../components/nutrition/SweatTestFields';
import { SweatTestSummary } from '../../components/nutrition/SweatTestSummary';
import { Button, DiscardGuard, QueryState, Screen, SubmitButton } from '../../components/ui';
import { getScheduledPlan } from '../../domain/nutrition/planCache';
import type { NutritionPlan } from '../../domain/nutrition/planTypes';
import { createSweatTestSchema, type SweatTestResult } from '../../domain/nutrition/sweatTest';
import { useAccount } from '../../hooks/common/useAccount';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useNutritionWrites } from '../../hooks/nutrition/useNutritionWrites';
import { usePlanSources } from '../../hooks/nutrition/usePlanSources';

const TITLE = 'Sweat test';

function SweatTestEditor({ plan: { profile, day } }: { plan: NutritionPlan }): ReactNode {
  const navigation = useAppNavigation();
  const { saveSetting } = useNutritionWrites();
  const [savedResult, setSavedResult] = useState<SweatTestResult | null>(null);
  const form = useSchemaForm(
    createSweatTestSchema(profile.weightKg),
    {
      unit: 'kg',
      weightBefore: '',
      weightAfter: '',
      drinkMl: '',
      durationMin: '',
      isHotDay: day.isHotDay,
    },
    async result => {
      const { isHotDay, rateMlPerHour } = result;
      await saveSetting({ kind: 'sweatTest', date: day.date, isHotDay, rateMlPerHour });
      setSavedResult(result);
    },
  );
  return (
    <Screen
      title={TITLE}
      footer={
        savedResult ? (
          <Button label="Done" onPress={navigation.goBack} />
        ) : (
          <SubmitButton form={form} label="Work out my rate" />
        )
      }
    >
      {savedResult ? (
        <SweatTestSummary result={savedResult} profile={profile} date={day.date} />
      ) : (
        <SweatTestFields control={form.control} />
      )}
      <DiscardGuard hasChanges={form.formState.isDirty && !savedResult} />
    </Screen>
  );
}

export function SweatTestScreen(): ReactNode {
  const { owner, sources, status } = usePlanSources(useAccount().userId);
  return sources ? (
    <SweatTestEditor plan={getScheduledPlan(sources, owner.today)} />
  ) : (
    <Screen title={TITLE}>
      <QueryState status={status} />
    </Screen>
  );
}
