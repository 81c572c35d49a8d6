import type { ReactNode } from 'react';
import { listDates, shiftDate } from '../../domain/common/dates';
import { getScheduledPlan } from '../../domain/nutrition/planCache';
import { listPlanReminders } from '../../domain/nutrition/reminders';
import { useCurrentUser } from '../../hooks/common/useUser';
import { useRemindersSwitch } from '../../hooks/nutrition/useNutritionPreferences';
import { usePlanSources } from '../../hooks/nutrition/usePlanSources';
import { useScheduledReminders } from '../../hooks/reminders/useScheduledReminders';

const GROUP_NAME = 'nutrition';
const FUTURE_DAY_COUNT = 2;

function EnabledReminders({ playerId }: { playerId: string }): null {
  const { owner, sources, status } = usePlanSources(playerId);
  const dates = listDates(owner.today, shiftDate(owner.today, FUTURE_DAY_COUNT));
  const reminders = sources
    ? dates.flatMap(date => listPlanReminders(getScheduledPlan(sources, date)))
    : [];
  useScheduledReminders(GROUP_NAME, status === 'ready' ? reminders : null);
  return null;
}

function DisabledReminders(): null {
  useScheduledReminders(GROUP_NAME, []);
  return null;
}

/** Keeps the phone's reminders equal to the plan. It builds no plan while they are switched off. */
export function NutritionRemindersTask(): ReactNode {
  const { id, role } = useCurrentUser();
  const [isEnabled] = useRemindersSwitch();
  if (role !== 'player') {
    return null;
  }
  return isEnabled ? <EnabledReminders playerId={id} /> : <DisabledReminders />;
}
