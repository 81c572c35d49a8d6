import { type ReactNode, useState } from 'react';
import { DayPanels } from '../../components/nutrition/DayPanels';
import { DrinksPanel } from '../../components/nutrition/DrinksPanel';
import { PanelTabs } from '../../components/nutrition/PanelTabs';
import { WeightPrompt } from '../../components/nutrition/WeightPrompt';
import { EmptyState, QueryState, Screen } from '../../components/ui';
import { getFirstName } from '../../domain/common/format';
import { getScheduledPlan } from '../../domain/nutrition/planCache';
import { usePlanSources } from '../../hooks/nutrition/usePlanSources';
import type { ScreenProps } from '../../routes';

export function NutritionScreen({ route }: ScreenProps<'Nutrition'>): ReactNode {
  const { playerId, dayOffset } = route.params;
  const [panel, setPanel] = useState(route.params.panel ?? 'plan');
  const { owner, sources, status } = usePlanSources(playerId);
  const { isEditable, displayName, today } = owner;

  function renderPanel(): ReactNode {
    if (panel === 'drinks') {
      return <DrinksPanel owner={owner} plan={sources && getScheduledPlan(sources, today)} />;
    }
    if (sources) {
      return (
        <DayPanels owner={owner} sources={sources} panel={panel} initialDayOffset={dayOffset} />
      );
    }
    return isEditable ? (
      <WeightPrompt />
    ) : (
      <EmptyState
        icon="food"
        title="No food plan yet"
        message={`Portions follow body weight. ${getFirstName(displayName)} can add it under Food and drink in their app.`}
      />
    );
  }

  return (
    <Screen title="Food and drink" subtitle={isEditable ? undefined : displayName}>
      <PanelTabs panel={panel} onChange={setPanel} />
      <QueryState status={status} shimmerHeights={[44, 200, 180]}>
        {renderPanel()}
      </QueryState>
    </Screen>
  );
}
