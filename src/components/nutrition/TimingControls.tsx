import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMinute } from '../../domain/nutrition/minutes';
import { listDayAdjustments } from '../../domain/nutrition/planInput';
import type { NutritionPlan } from '../../domain/nutrition/planTypes';
import type { AdjustmentRecord } from '../../domain/nutrition/schemas';
import {
  findDelayAction,
  findFinishAction,
  isTimingChange,
  type TimingAction,
} from '../../domain/nutrition/timing';
import { useNutritionWrites } from '../../hooks/nutrition/useNutritionWrites';
import { useTapWrite } from '../../hooks/nutrition/useTapWrite';
import { radii, spacing, tones } from '../../theme';
import { AppText, Button, ErrorBanner, Row, Touchable } from '../ui';

interface Props {
  plan: NutritionPlan;
  adjustments: readonly AdjustmentRecord[];
  nowMinute: number;
}

function findLastChange({
  plan,
  adjustments,
}: Props): { record: AdjustmentRecord; text: string } | undefined {
  return listDayAdjustments(adjustments, plan.day.date)
    .flatMap(record => {
      const change = record.adjustment;
      if (!isTimingChange(change) || !plan.day.sessions.some(({ id }) => id === change.sessionId)) {
        return [];
      }
      const label = plan.blocks.find(({ session }) => session.id === change.sessionId)?.label;
      const verb = change.kind === 'start' ? 'starts' : 'finished';
      return { record, text: `${label ?? 'Play'} ${verb} at ${formatMinute(change.minute)}` };
    })
    .at(-1);
}

export function TimingControls(props: Props): ReactNode {
  const { plan, nowMinute } = props;
  const { saveAdjustment, deleteAdjustment } = useNutritionWrites();
  const { runWrite, errorMessage } = useTapWrite();
  const delayAction = findDelayAction(plan.blocks, nowMinute);
  const finishAction = findFinishAction(plan.blocks, nowMinute);
  const lastChange = findLastChange(props);

  const renderAction = (label: string, { block, change }: TimingAction): ReactNode => {
    const blockLabel = block.label.toLowerCase();
    const detail =
      change.kind === 'start'
        ? `Move ${blockLabel} to ${formatMinute(change.minute)}`
        : `Tap when ${blockLabel} ends`;
    return (
      <Touchable
        aria-label={`${label}: ${detail}`}
        onPress={() => runWrite('timing', () => saveAdjustment(plan.day.date, change))}
        style={styles.action}
      >
        <AppText variant="bodyStrong" color="accent" isCentered>
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {detail}
        </AppText>
      </Touchable>
    );
  };

  return (
    <>
      {(delayAction || finishAction) && (
        <Row isWrapping align="stretch">
          {delayAction && renderAction('Delayed', delayAction)}
          {finishAction && renderAction('Just finished', finishAction)}
        </Row>
      )}
      {lastChange && (
        <Row justify="space-between" style={styles.lastChange}>
          <AppText variant="caption" color="textSecondary" aria-live="polite">
            {lastChange.text}
          </AppText>
          <Button
            variant="text"
            label="Undo"
            onPress={() => runWrite('timing', () => deleteAdjustment(lastChange.record))}
          />
        </Row>
      )}
      <ErrorBanner message={errorMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    flexShrink: 1,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: tones.neutral.background,
  },
  lastChange: { marginVertical: -spacing.sm },
});
