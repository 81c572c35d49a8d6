import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../domain/common/format';
import type { NutritionPlan, PlanStep } from '../../domain/nutrition/planTypes';
import { colors, radii, spacing, tones } from '../../theme';
import { AppText, Card, Column, Icon, Row } from '../ui';
import { StepIntake } from './StepIntake';
import { STEP_STYLES } from './stepStyles';

interface Props {
  plan: NutritionPlan;
  onSwap?(step: PlanStep): void;
}

function formatStepTitle({ kind, title, block }: PlanStep): string {
  return kind === 'play' && block
    ? `${title} · ${formatDuration(block.endMinute - block.startMinute)}`
    : title;
}

function TimelineRow({ plan, step, onSwap }: Props & { step: PlanStep }): ReactNode {
  const { icon, tone } = STEP_STYLES[step.kind];
  const { foreground, background } = tones[tone];
  return (
    <Row
      role="listitem"
      align="stretch"
      gap="md"
      testID={`step-${step.planDate === plan.day.date ? step.key : 'eveningBefore'}`}
    >
      <Column align="center" gap="none">
        <View style={[styles.marker, { backgroundColor: background }]}>
          <Icon icon={icon} size={18} color={foreground} />
        </View>
        {step !== plan.steps.at(-1) && <View style={styles.connector} />}
      </Column>
      <Column isFlexible gap="xs" style={styles.content}>
        <AppText variant="bodyStrong">
          <AppText variant="bodyStrong" color={foreground}>{`${step.timeLabel}  `}</AppText>
          {formatStepTitle(step)}
        </AppText>
        {step.note ? (
          <AppText variant="caption" color="textMuted">
            {step.note}
          </AppText>
        ) : null}
        {(step.fuel || step.fluidMl > 0) && (
          <Card
            style={[
              styles.card,
              step.dish && onSwap && styles.swappableCard,
              step.kind === 'play' && styles.playCard,
            ]}
          >
            <StepIntake plan={plan} step={step} onSwap={onSwap} />
          </Card>
        )}
      </Column>
    </Row>
  );
}

export const PlanTimeline = memo(function Timeline({ plan, onSwap }: Props): ReactNode {
  return (
    <View role="list" testID="plan-timeline">
      {plan.steps.map(step => (
        <TimelineRow key={step.planDate + step.key} plan={plan} step={step} onSwap={onSwap} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.borderStrong },
  content: { paddingTop: spacing.xs, paddingBottom: spacing.base },
  card: { marginTop: spacing.xs, padding: spacing.md },
  swappableCard: { paddingRight: spacing.xs },
  playCard: { backgroundColor: tones.water.background },
});
