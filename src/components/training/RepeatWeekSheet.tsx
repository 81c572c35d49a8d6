import { type ReactNode, useState } from 'react';
import { formatCount } from '../../domain/common/format';
import {
  type PlanTarget,
  repeatPlans,
  savePlansCallable,
  type StaffPlan,
} from '../../domain/training/staffPlans';
import { useAction } from '../../hooks/common/useAction';
import { useCallable } from '../../hooks/common/useCallable';
import { Button, ChoiceField, ErrorBanner, Sheet, useToast } from '../ui';

const WEEK_COUNT_OPTIONS = [1, 2, 4, 8].map(value => ({
  value,
  label: formatCount(value, 'week'),
}));

interface Props {
  target: PlanTarget;
  plans: readonly StaffPlan[];
  onClose(): void;
}

export function RepeatWeekSheet({ target, plans, onClose }: Props): ReactNode {
  const savePlans = useCallable(savePlansCallable);
  const showToast = useToast();
  const [weekCount, setWeekCount] = useState(1);
  const repeat = useAction(async () => {
    await savePlans({ target, plans: repeatPlans(plans, weekCount) });
    showToast(`Repeated for ${formatCount(weekCount, 'week')}`);
    onClose();
  });
  return (
    <Sheet title="Repeat this week" onClose={onClose}>
      <ChoiceField
        label={`Copy ${formatCount(plans.length, 'session')} to the next`}
        layout="fill"
        options={WEEK_COUNT_OPTIONS}
        value={weekCount}
        onChange={setWeekCount}
      />
      <ErrorBanner message={repeat.errorMessage} />
      <Button label="Repeat" isPending={repeat.isPending} onPress={repeat.runAction} />
    </Sheet>
  );
}
