import type { ReactNode } from 'react';
import {
  formatBottles,
  formatChangeoverDrink,
  formatFuel,
  formatVolume,
} from '../../domain/nutrition/labels';
import type { NutritionPlan, PlanStep } from '../../domain/nutrition/planTypes';
import { AppText, Card, Column, IconBadge, Row } from '../ui';
import { STEP_STYLES } from './stepStyles';

interface FigureProps {
  kind: PlanStep['kind'];
  label: string;
  value: string;
  detail?: string;
  reason?: string;
}

function Figure({ kind, label, value, detail, reason }: FigureProps): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <IconBadge {...STEP_STYLES[kind]} />
      <Column isFlexible gap="none">
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText variant="subheading">{value}</AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
        {reason ? (
          <AppText variant="caption" color="amber">
            {reason}
          </AppText>
        ) : null}
      </Column>
    </Row>
  );
}

export function KeyFigures({ plan }: { plan: NutritionPlan }): ReactNode {
  const { dayType, fluidRate, profile } = plan;
  if (dayType === 'rest') {
    return (
      <Card testID="key-figures">
        <Figure
          kind="meal"
          label="Food"
          value="Normal meals and snacks"
          detail="Bodies repair and grow on rest days, so don’t skip any."
        />
        <Figure
          kind="drink"
          label="Drink"
          value={`${formatVolume(plan.drinkTargetMl)} over the day`}
          detail={formatBottles(plan.drinkTargetMl, profile.bottleMl)}
        />
      </Card>
    );
  }
  return (
    <Card testID="key-figures">
      {dayType === 'matchday' && (
        <Figure
          kind="meal"
          label="Before a match"
          value={formatFuel({ carbohydrateG: plan.preMatchCarbohydrateG, proteinG: 0 })}
        />
      )}
      <Figure
        kind="drink"
        label="During play"
        value={fluidRate.label}
        detail={`${formatChangeoverDrink(plan, dayType === 'matchday')}\nAbout ${formatBottles(fluidRate.mlPerHour, profile.bottleMl)} an hour`}
        reason={fluidRate.reasons.join(' ')}
      />
      <Figure
        kind="recovery"
        label="Within 60 minutes after"
        value={formatFuel({
          carbohydrateG: plan.recoveryCarbohydrateG,
          proteinG: plan.recoveryProteinG,
        })}
      />
    </Card>
  );
}
