import { type ReactNode, useMemo, useState } from 'react';
import { shiftDate } from '../../domain/common/dates';
import { buildNutritionPlan } from '../../domain/nutrition/plan';
import { getScheduledPlan } from '../../domain/nutrition/planCache';
import {
  buildExampleInput,
  type DishSwap,
  type PlanSources,
} from '../../domain/nutrition/planInput';
import type { PlanStep } from '../../domain/nutrition/planTypes';
import { useNutritionWrites } from '../../hooks/nutrition/useNutritionWrites';
import type { PlanOwner } from '../../hooks/nutrition/usePlanSources';
import type { NutritionPanel } from '../../routes/nutrition';
import { type DaySelection, DaySelector } from './DaySelector';
import { PackingPanel } from './PackingPanel';
import { PlanPanel } from './PlanPanel';

interface Props {
  owner: PlanOwner;
  sources: PlanSources;
  panel: Exclude<NutritionPanel, 'drinks'>;
  initialDayOffset?: number;
}

/** The plan and the packing list, which share the selected day. */
export function DayPanels({ owner, sources, panel, initialDayOffset = 0 }: Props): ReactNode {
  const { saveAdjustment } = useNutritionWrites();
  const [selection, setSelection] = useState<DaySelection>({ dayOffset: initialDayOffset });
  const [exampleSwaps, setExampleSwaps] = useState<DishSwap[]>([]);
  const { dayOffset, exampleDayType } = selection;
  const date = shiftDate(owner.today, dayOffset);
  const scheduledPlan = getScheduledPlan(sources, date);
  const examplePlan = useMemo(
    () =>
      exampleDayType &&
      buildNutritionPlan(buildExampleInput(scheduledPlan, exampleDayType, exampleSwaps)),
    [scheduledPlan, exampleDayType, exampleSwaps],
  );
  const plan = examplePlan ?? scheduledPlan;
  const selectDish = ({ planDate, key: stepKey }: PlanStep, dishName: string): unknown =>
    examplePlan
      ? setExampleSwaps([...exampleSwaps, { planDate, stepKey, dishName }])
      : saveAdjustment(planDate, { kind: 'swap', stepKey, dishName });

  return (
    <>
      <DaySelector
        selection={selection}
        scheduledDayType={scheduledPlan.dayType}
        onChange={setSelection}
      />
      {panel === 'plan' && (
        <PlanPanel
          key={date}
          owner={owner}
          sources={sources}
          plan={plan}
          isExample={plan !== scheduledPlan}
          onSelectDish={selectDish}
        />
      )}
      {panel === 'packing' && <PackingPanel owner={owner} plan={plan} />}
    </>
  );
}
