import { type ReactNode, useDeferredValue, useState } from 'react';
import { getFirstName } from '../../domain/common/format';
import {
  findCompetition,
  findMatchesAnswer,
  type PlanSources,
} from '../../domain/nutrition/planInput';
import type { NutritionPlan, PlanStep } from '../../domain/nutrition/planTypes';
import type { PlanOwner } from '../../hooks/nutrition/usePlanSources';
import { Banner, Section } from '../ui';
import { DaySetupCard } from './DaySetupCard';
import { ExclusionsCard } from './ExclusionsCard';
import { KeyFigures } from './KeyFigures';
import { NextStepCard } from './NextStepCard';
import { PlanTimeline } from './PlanTimeline';
import { RemindersCard } from './RemindersCard';
import { SwapSheet } from './SwapSheet';

interface Props {
  owner: PlanOwner;
  sources: PlanSources;
  plan: NutritionPlan;
  isExample: boolean;
  onSelectDish(step: PlanStep, dishName: string): unknown;
}

export function PlanPanel({ owner, sources, plan, isExample, onSelectDish }: Props): ReactNode {
  const { date } = plan.day;
  const { exclusions } = plan.profile;
  const [swappedStep, setSwappedStep] = useState<PlanStep | null>(null);
  const isMatchCountUnknown =
    findCompetition(sources.schedule, date) !== null &&
    !findMatchesAnswer(sources.adjustments, date);
  // The position is fixed at mount, so that the card does not move away as it is answered.
  const [isSetupFirst] = useState(isMatchCountUnknown);
  // Everything below the key figures is off screen at first, so it renders after the first paint.
  const deferredPlan = useDeferredValue<NutritionPlan | null>(plan, null);
  const onSwap = owner.isEditable ? setSwappedStep : undefined;
  const setupCard = owner.isEditable && !isExample && (
    <DaySetupCard plan={plan} sources={sources} />
  );

  return (
    <>
      {isSetupFirst && setupCard}
      {isMatchCountUnknown && !owner.isEditable && !isExample && (
        <Banner
          icon="trophy"
          message={`${getFirstName(owner.displayName)} hasn’t said how many matches there are, so this plan may grow.`}
        />
      )}
      {date === owner.today && !isExample && (
        <NextStepCard owner={owner} plan={plan} adjustments={sources.adjustments} onSwap={onSwap} />
      )}
      {!exclusions && <ExclusionsCard owner={owner} exclusions={null} />}
      <KeyFigures plan={plan} />
      {deferredPlan && (
        <>
          {!isSetupFirst && setupCard}
          <Section title="The whole day">
            {exclusions && <ExclusionsCard owner={owner} exclusions={exclusions} />}
            <PlanTimeline plan={deferredPlan} onSwap={onSwap} />
          </Section>
          <Banner
            icon="food"
            message="Portions are a starting point. It’s fine to eat more when hungry."
          />
          {owner.isEditable && <RemindersCard />}
        </>
      )}
      {swappedStep && exclusions && (
        <SwapSheet
          step={swappedStep}
          exclusions={exclusions}
          onSelect={onSelectDish}
          onClose={() => setSwappedStep(null)}
        />
      )}
    </>
  );
}
