import type { ReactNode } from 'react';
import { formatDuration } from '../../domain/common/format';
import type { NutritionPlan, PlanStep } from '../../domain/nutrition/planTypes';
import type { AdjustmentRecord } from '../../domain/nutrition/schemas';
import { findNextStep } from '../../domain/nutrition/timing';
import { type PlanOwner, usePlayerMinute } from '../../hooks/nutrition/usePlanSources';
import { AppText, Card, Column } from '../ui';
import { StepIntake } from './StepIntake';
import { TimingControls } from './TimingControls';

interface Props {
  owner: PlanOwner;
  plan: NutritionPlan;
  adjustments: readonly AdjustmentRecord[];
  onSwap?(step: PlanStep): void;
}

function formatDueTime({ time, timeLabel, minute }: PlanStep, nowMinute: number): string {
  if (!time) {
    return `Next · ${timeLabel}`;
  }
  return minute <= nowMinute ? 'Now' : `${time} · in ${formatDuration(minute - nowMinute)}`;
}

export function NextStepCard({ owner, plan, adjustments, onSwap }: Props): ReactNode {
  const nowMinute = usePlayerMinute(owner);
  const step = findNextStep(plan, nowMinute);
  return (
    <Card tint="accent" testID="next-step">
      <Column gap="xs">
        <AppText variant="overline" color="accent">
          {step ? formatDueTime(step, nowMinute) : 'No more steps'}
        </AppText>
        <AppText variant="title">{step?.title ?? 'That’s all for today'}</AppText>
      </Column>
      {step ? (
        <StepIntake plan={plan} step={step} onSwap={onSwap} />
      ) : (
        <AppText color="textSecondary">It’s a good time to pack for tomorrow.</AppText>
      )}
      {owner.isEditable && (
        <TimingControls plan={plan} adjustments={adjustments} nowMinute={nowMinute} />
      )}
    </Card>
  );
}
