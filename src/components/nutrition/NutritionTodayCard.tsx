import type { ReactNode } from 'react';
import { shiftDate } from '../../domain/common/dates';
import { getFirstName } from '../../domain/common/format';
import { computeSum } from '../../domain/common/statistics';
import { DAY_TYPE_LABELS, formatStepSummary, formatVolume } from '../../domain/nutrition/labels';
import { getScheduledPlan } from '../../domain/nutrition/planCache';
import {
  findCompetition,
  findMatchesAnswer,
  type PlanSources,
} from '../../domain/nutrition/planInput';
import { findNextStep } from '../../domain/nutrition/timing';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useTodayDrinks } from '../../hooks/nutrition/useDrinkLogs';
import {
  type PlanOwner,
  usePlanSources,
  usePlayerMinute,
} from '../../hooks/nutrition/usePlanSources';
import { Badge, ListGroup, ListRow, QueryState, Section } from '../ui';
import { STEP_STYLES } from './stepStyles';

function NextStepRow({
  owner,
  sources,
}: {
  owner: PlanOwner;
  sources: PlanSources | null;
}): ReactNode {
  const { playerId, today } = owner;
  const navigation = useAppNavigation();
  const nowMinute = usePlayerMinute(owner);
  const openPlan = (): void => navigation.navigate('Nutrition', { playerId });
  if (!sources) {
    const subtitle = owner.isEditable
      ? 'Add your weight to get one'
      : `${getFirstName(owner.displayName)} hasn’t added a weight`;
    return <ListRow icon="food" title="No food plan yet" subtitle={subtitle} onPress={openPlan} />;
  }
  const competition = findCompetition(sources.schedule, today);
  if (competition && owner.isEditable && !findMatchesAnswer(sources.adjustments, today)) {
    return (
      <ListRow
        icon="trophy"
        tone="amber"
        title="How many matches today?"
        subtitle={competition.name}
        onPress={openPlan}
      />
    );
  }
  const plan = getScheduledPlan(sources, today);
  const step = findNextStep(plan, nowMinute);
  if (!step) {
    const { dayType } = getScheduledPlan(sources, shiftDate(today, 1));
    return (
      <ListRow
        icon="moon"
        title="Tomorrow’s food plan"
        subtitle={DAY_TYPE_LABELS[dayType]}
        onPress={() => navigation.navigate('Nutrition', { playerId, dayOffset: 1 })}
      />
    );
  }
  return (
    <ListRow
      {...STEP_STYLES[step.kind]}
      title={step.title}
      subtitle={formatStepSummary(step, plan)}
      trailing={<Badge label={step.timeLabel} />}
      onPress={openPlan}
    />
  );
}

function DrinksRow({ owner }: { owner: PlanOwner }): ReactNode {
  const navigation = useAppNavigation();
  const { records, status } = useTodayDrinks(owner);
  const totalMl = computeSum(records.map(({ volumeMl }) => volumeMl));
  const subtitle = totalMl > 0 ? `${formatVolume(totalMl)} logged today` : 'None logged today';
  return (
    <ListRow
      icon="drop"
      tone="water"
      title={owner.isEditable ? 'Log a drink' : 'Drinks'}
      subtitle={status === 'ready' ? subtitle : undefined}
      onPress={() =>
        navigation.navigate('Nutrition', { playerId: owner.playerId, panel: 'drinks' })
      }
    />
  );
}

/** The next step of the plan and the day's drinks, under their own section heading. */
export function NutritionTodayCard({ playerId }: { playerId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { owner, sources, status } = usePlanSources(playerId);
  return (
    <Section
      title="Food and drink"
      action={{ label: 'Open plan', onPress: () => navigation.navigate('Nutrition', { playerId }) }}
    >
      <QueryState status={status} shimmerHeights={[130]}>
        <ListGroup>
          <NextStepRow owner={owner} sources={sources} />
          <DrinksRow owner={owner} />
        </ListGroup>
      </QueryState>
    </Section>
  );
}
