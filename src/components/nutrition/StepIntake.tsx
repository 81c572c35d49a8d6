import type { ReactNode } from 'react';
import {
  formatChangeoverDrink,
  formatFuel,
  formatServing,
  formatStepDrink,
  NO_DISH_MESSAGE,
} from '../../domain/nutrition/labels';
import type { NutritionPlan, PlanStep } from '../../domain/nutrition/planTypes';
import { AppText, Column, Icon, IconButton, Row } from '../ui';

interface Props {
  plan: NutritionPlan;
  step: PlanStep;
  onSwap?(step: PlanStep): void;
}

/** What to eat and drink at one step. */
export function StepIntake({ plan, step, onSwap }: Props): ReactNode {
  const { dish, fuel, fluidMl, kind, block } = step;
  return (
    <Column gap="sm">
      {fuel && (
        <Row align="flex-start" gap="none">
          <Column isFlexible gap="none">
            <AppText variant="bodyStrong">{dish?.name ?? formatFuel(fuel)}</AppText>
            {dish && (
              <>
                <AppText color="textSecondary">
                  {dish.servings.map(formatServing).join('\n')}
                </AppText>
                <AppText variant="caption" color="textMuted">
                  {formatFuel(fuel)}
                </AppText>
              </>
            )}
            {!dish && plan.profile.exclusions && (
              <AppText variant="caption" color="amber">
                {NO_DISH_MESSAGE}
              </AppText>
            )}
          </Column>
          {dish && onSwap && (
            <IconButton
              icon="swap"
              color="accent"
              label={`Swap ${dish.name}, ${step.title}`}
              onPress={() => onSwap(step)}
            />
          )}
        </Row>
      )}
      {fluidMl > 0 && (
        <Row align="flex-start" gap="xs">
          <Icon icon="drop" size={18} color="water" />
          <AppText variant="captionStrong" color="water">
            {kind === 'play'
              ? `${formatChangeoverDrink(plan, block?.session.type === 'match')}\nIn all: ${formatStepDrink(step, plan)}`
              : formatStepDrink(step, plan)}
          </AppText>
        </Row>
      )}
    </Column>
  );
}
