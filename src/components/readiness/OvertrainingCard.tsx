import type { ReactNode } from 'react';
import { formatCount } from '../../domain/common/format';
import { OVERTRAINING_LABELS } from '../../domain/readiness/labels';
import type { DayStatus, OvertrainingStatus } from '../../domain/readiness/schemas';
import { formatLoadRatio } from '../../domain/readiness/signals';
import { listUnansweredPlay, type Schedule } from '../../domain/training/schedule';
import type { Tone } from '../../theme';
import { AppText, Card, Column, IconBadge, Row } from '../ui';
import { IconLine } from './IconLine';

const TONES = { none: 'green', elevated: 'amber', high: 'red' } satisfies Record<
  OvertrainingStatus,
  Tone
>;

interface Props {
  day: Pick<
    DayStatus,
    'date' | 'overtrainingStatus' | 'loadRatio' | 'hasInjuryRisk' | 'isRiskProvisional'
  >;
  evidence: string[];
  schedule: Schedule;
  onPress(): void;
}

function describeLoadRatio({ day, schedule }: Pick<Props, 'day' | 'schedule'>): string {
  const unansweredCount = listUnansweredPlay(schedule, day.date).length;
  const isRatioInEvidence = day.hasInjuryRisk && !day.isRiskProvisional;
  return [
    day.loadRatio === null
      ? 'No training logged in the last 4 weeks.'
      : !isRatioInEvidence && `Load is ${formatLoadRatio(day.loadRatio)} times a usual week.`,
    day.isRiskProvisional && 'That only looks high because logging began under 4 weeks ago.',
    unansweredCount > 0 &&
      `${formatCount(unansweredCount, 'unanswered session counts', 'unanswered sessions count')} as rest.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The overtraining status with the load ratio and one sentence of evidence per signal. */
export function OvertrainingCard({ day, evidence, schedule, onPress }: Props): ReactNode {
  if (day.loadRatio === null && evidence.length === 0) {
    return null;
  }
  const tone = TONES[day.overtrainingStatus];
  const ratioText = describeLoadRatio({ day, schedule });
  return (
    <Card testID="overtraining" onPress={onPress}>
      <Row gap="md">
        <IconBadge icon={evidence.length > 0 ? 'warning' : 'shield'} tone={tone} />
        <Column isFlexible gap="none">
          <AppText variant="bodyStrong">{OVERTRAINING_LABELS[day.overtrainingStatus]}</AppText>
          {ratioText ? (
            <AppText variant="caption" color="textMuted">
              {ratioText}
            </AppText>
          ) : null}
        </Column>
      </Row>
      {evidence.length > 0 && (
        <Column gap="sm">
          {evidence.map(sentence => (
            <IconLine key={sentence} icon="pulse" color={tone} text={sentence} />
          ))}
          <AppText variant="caption" color="textMuted">
            These are reasons to talk and take care. They do not diagnose or predict an injury.
          </AppText>
        </Column>
      )}
    </Card>
  );
}
