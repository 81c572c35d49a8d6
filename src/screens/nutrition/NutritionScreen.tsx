import type { ReactNode } from 'react';
import { NutritionPanels } from '../../components/nutrition/NutritionPanels';
import { WeightPrompt } from '../../components/nutrition/WeightPrompt';
import { EmptyState, QueryState, Screen } from '../../components/ui';
import { getFirstName } from '../../domain/common/format';
import { usePlanSources } from '../../hooks/nutrition/usePlanSources';
import type { ScreenProps } from '../../routes';

export function NutritionScreen({ route }: ScreenProps<'Nutrition'>): ReactNode {
  const { playerId, panel, dayOffset } = route.params;
  const { owner, sources, status } = usePlanSources(playerId);
  const { isEditable, displayName } = owner;
  return (
    <Screen title="Food and drink" subtitle={isEditable ? undefined : displayName}>
      <QueryState status={status} shimmerHeights={[44, 200, 180]}>
        {sources && (
          <NutritionPanels
            owner={owner}
            sources={sources}
            initialPanel={panel}
            initialDayOffset={dayOffset}
          />
        )}
        {!sources && isEditable && <WeightPrompt />}
        {!sources && !isEditable && (
          <EmptyState
            icon="food"
            title="No food plan yet"
            message={`Portions follow body weight. ${getFirstName(displayName)} can add it under Food and drink in their app.`}
          />
        )}
      </QueryState>
    </Screen>
  );
}
