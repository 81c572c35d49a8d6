import type { ReactNode } from 'react';
import type { DateKey } from '../../domain/common/dates';
import { formatDate, formatNumber } from '../../domain/common/format';
import { buildWeekTargets, computeBaseLoad } from '../../domain/training/periodization';
import type { Competition } from '../../domain/training/schemas';
import { useAccount } from '../../hooks/common/useAccount';
import { useToday } from '../../hooks/common/useClock';
import { useSchedule } from '../../hooks/training/useSchedule';
import { AppText, Banner, Card, Column, ProgressBar, Row, SwitchRow } from '../ui';

interface Props {
  startDate: DateKey;
  value: Competition['peakPlan'];
  onChange(value: Competition['peakPlan']): void;
}

export function PeakPlanField({ startDate, value, onChange }: Props): ReactNode {
  const today = useToday();
  const schedule = useSchedule(useAccount().userId, today);
  const baseLoad = value?.baseLoad ?? computeBaseLoad(schedule, today, schedule.firstSessionDate);
  const targets = buildWeekTargets({ startDate, peakPlan: value });
  const maxLoad = Math.max(1, ...targets.map(({ load }) => load));

  if (!value && startDate <= today) {
    return null;
  }
  if (baseLoad === 0) {
    return (
      <Banner message="Log a few sessions first. Then Rallyform can plan your weeks so that you peak for this event." />
    );
  }
  return (
    <Card>
      <SwitchRow
        label="Peak for this event"
        hint={`Weekly targets build from your usual load of ${formatNumber(baseLoad)}, then ease off for the last two weeks.`}
        value={value !== null}
        onChange={isOn => onChange(isOn ? { startDate: today, baseLoad } : null)}
      />
      {targets.map(({ weekStart, phase, load }) => (
        <Column key={weekStart} gap="xs">
          <Row justify="space-between" isWrapping>
            <AppText
              variant="caption"
              color="textSecondary"
            >{`From ${formatDate(weekStart)} · ${phase === 'build' ? 'build up' : 'ease off'}`}</AppText>
            <AppText variant="captionStrong">{formatNumber(load)}</AppText>
          </Row>
          <ProgressBar fraction={load / maxLoad} color={phase === 'build' ? 'accent' : 'water'} />
        </Column>
      ))}
    </Card>
  );
}
