import type { ReactNode } from 'react';
import type { DateKey } from '../../domain/common/dates';
import { computeFluidRate } from '../../domain/nutrition/fluid';
import { formatVolume } from '../../domain/nutrition/labels';
import type { NutritionProfile } from '../../domain/nutrition/planTypes';
import { formatRehydrationAdvice, type SweatTestResult } from '../../domain/nutrition/sweatTest';
import { AppText, Card, Column, ListGroup, ListRow } from '../ui';

interface Props {
  result: SweatTestResult;
  /** Already includes the saved `result`. */
  profile: NutritionProfile;
  date: DateKey;
}

export function SweatTestSummary({ result, profile, date }: Props): ReactNode {
  const { isHotDay, rateMlPerHour } = result;
  const { mlPerHour } = computeFluidRate(profile, { date, isHotDay });
  const limitNote =
    mlPerHour < rateMlPerHour ? ' That’s the safe limit, so the rest comes after play.' : '';
  return (
    <>
      <Card tint="water">
        <Column gap="none">
          <AppText variant="overline" color="water">
            You sweat about
          </AppText>
          <AppText variant="display">{formatVolume(rateMlPerHour)}</AppText>
          <AppText color="textSecondary">{`an hour in ${isHotDay ? 'hot' : 'mild'} weather`}</AppText>
        </Column>
      </Card>
      <ListGroup>
        <ListRow
          icon="drop"
          tone="water"
          title="After this session"
          subtitle={formatRehydrationAdvice(result, mlPerHour)}
        />
        <ListRow
          icon="calendar"
          tone="green"
          title="For the next six months"
          subtitle={`Your plan uses ${formatVolume(mlPerHour)} an hour in this weather.${limitNote}`}
        />
      </ListGroup>
    </>
  );
}
