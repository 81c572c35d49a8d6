import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatNumber } from '../../domain/common/format';
import { listDailyTotals } from '../../domain/nutrition/hydration';
import { formatVolume } from '../../domain/nutrition/labels';
import { useWeekDrinks } from '../../hooks/nutrition/useDrinkLogs';
import type { PlanOwner } from '../../hooks/nutrition/usePlanSources';
import { colors, spacing } from '../../theme';
import { AppText, Card, Column, QueryState, Row, Section } from '../ui';

const MAX_BAR_HEIGHT = 84;
const MIN_AXIS_ML = 1500;

/** Each bar carries its value. There is no target line, so no past day reads as a failure. */
export function DrinkWeekChart({ owner }: { owner: PlanOwner }): ReactNode {
  const { records, status } = useWeekDrinks(owner);
  const days = listDailyTotals(records, owner.today);
  const axisMl = Math.max(MIN_AXIS_ML, ...days.map(({ totalMl }) => totalMl ?? 0));
  return (
    <Section title="Past week">
      <QueryState status={status} shimmerHeights={[180]}>
        <Card>
          <AppText variant="caption" color="textMuted">
            {records.length > 0 ? 'Litres logged each day' : 'Logged drinks will show here.'}
          </AppText>
          <Row gap="none" align="flex-end">
            {days.map(({ date, totalMl }) => (
              <Column
                key={date}
                accessible
                role="img"
                aria-label={`${formatDate(date)}: ${totalMl ? formatVolume(totalMl) : 'nothing logged'}`}
                isFlexible
                gap="none"
                align="center"
              >
                <AppText variant="captionStrong" color="textSecondary" maxFontSizeMultiplier={1.4}>
                  {totalMl ? formatNumber(totalMl / 1000, 2) : '–'}
                </AppText>
                <View
                  style={[
                    styles.bar,
                    date === owner.today && styles.todayBar,
                    { height: (MAX_BAR_HEIGHT * (totalMl ?? 0)) / axisMl },
                  ]}
                />
                <View style={styles.axis} />
                <AppText variant="micro" color="textMuted" maxFontSizeMultiplier={1.4}>
                  {formatDate(date).slice(0, 3)}
                </AppText>
              </Column>
            ))}
          </Row>
        </Card>
      </QueryState>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: 22,
    marginTop: spacing.xs,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.slate,
  },
  todayBar: { backgroundColor: colors.water },
  axis: {
    alignSelf: 'stretch',
    height: 1,
    marginBottom: spacing.xs,
    backgroundColor: colors.borderStrong,
  },
});
