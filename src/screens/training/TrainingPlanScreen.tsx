import { type ReactNode, useState } from 'react';
import { DayList, SessionRow } from '../../components/training/DayList';
import { RepeatWeekSheet } from '../../components/training/RepeatWeekSheet';
import { WeekOutlook } from '../../components/training/WeekOutlook';
import { WeekSwitcher } from '../../components/training/WeekSwitcher';
import { AppText, Button, EmptyState, QueryState, Screen } from '../../components/ui';
import { getWeekStart } from '../../domain/common/dates';
import { formatNumber } from '../../domain/common/format';
import type { StaffPlan } from '../../domain/training/staffPlans';
import { computeTrainingTotals } from '../../domain/training/weekTotals';
import { useToday } from '../../hooks/common/useClock';
import { useStaffPlans } from '../../hooks/training/useStaffPlans';
import type { ScreenProps } from '../../routes';

export function TrainingPlanScreen({ route, navigation }: ScreenProps<'TrainingPlan'>): ReactNode {
  const { name, ...target } = route.params;
  const today = useToday();
  const [weekStart, setWeekStart] = useState(getWeekStart(today));
  const [isRepeatOpen, setIsRepeatOpen] = useState(false);
  const { records: plans, status } = useStaffPlans(target, weekStart);
  const { courtHours, gymMinutes, load } = computeTrainingTotals(plans);
  const openEditor = (plan?: StaffPlan): void =>
    navigation.navigate('PlanEditor', {
      ...target,
      date: weekStart === getWeekStart(today) ? today : weekStart,
      plan,
    });

  return (
    <Screen
      title="Training plan"
      subtitle={name}
      footer={<Button icon="plus" label="Plan a session" onPress={openEditor} />}
    >
      <WeekSwitcher weekStart={weekStart} today={today} onChange={setWeekStart} />
      <QueryState status={status}>
        {'playerId' in target && (
          <WeekOutlook playerId={target.playerId} weekStart={weekStart} today={today} />
        )}
        {plans.length === 0 ? (
          <EmptyState
            icon="calendar"
            title="Nothing planned this week"
            message="Players see what you plan in their Training tab and mark it done there."
          />
        ) : (
          <>
            <AppText color="textSecondary" isCentered>
              {`Your plan: ${formatNumber(courtHours, 1)} h court · ${gymMinutes} min gym · load ${formatNumber(load)}`}
            </AppText>
            <DayList
              sessions={plans}
              today={today}
              renderSession={plan => (
                <SessionRow key={plan.planId} session={plan} onPress={() => openEditor(plan)} />
              )}
            />
            <Button
              variant="secondary"
              icon="refresh"
              label="Repeat this week"
              onPress={() => setIsRepeatOpen(true)}
            />
          </>
        )}
      </QueryState>
      {isRepeatOpen && (
        <RepeatWeekSheet target={target} plans={plans} onClose={() => setIsRepeatOpen(false)} />
      )}
    </Screen>
  );
}
