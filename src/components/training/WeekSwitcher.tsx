import { format } from 'date-fns';
import type { ReactNode } from 'react';
import {
  countDaysBetween,
  type DateKey,
  getWeekStart,
  shiftDate,
  toLocalDate,
} from '../../domain/common/dates';
import { AppText, Column, IconButton, Row } from '../ui';

const NEAR_WEEK_LABELS: Record<number, string> = {
  [-1]: 'Last week',
  0: 'This week',
  1: 'Next week',
};

interface Props {
  weekStart: DateKey;
  today: DateKey;
  onChange(weekStart: DateKey): void;
}

export function WeekSwitcher({ weekStart, today, onChange }: Props): ReactNode {
  const weekOffset = countDaysBetween(getWeekStart(today), weekStart) / 7;
  const distantLabel = weekOffset < 0 ? `${-weekOffset} weeks ago` : `In ${weekOffset} weeks`;
  return (
    <Row>
      <IconButton
        icon="back"
        label="Previous week"
        onPress={() => onChange(shiftDate(weekStart, -7))}
      />
      <Column isFlexible gap="none">
        <AppText variant="subheading" isCentered>
          {NEAR_WEEK_LABELS[weekOffset] ?? distantLabel}
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered>
          {[weekStart, shiftDate(weekStart, 6)]
            .map(date => format(toLocalDate(date), 'd MMM'))
            .join(' to ')}
        </AppText>
      </Column>
      <IconButton
        icon="forward"
        label="Next week"
        onPress={() => onChange(shiftDate(weekStart, 7))}
      />
    </Row>
  );
}
