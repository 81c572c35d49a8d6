import type { ReactNode } from 'react';
import { SessionEditor } from '../../components/training/SessionEditor';
import { toSessionFormInput } from '../../domain/training/forms';
import { deletePlanCallable, savePlansCallable } from '../../domain/training/staffPlans';
import { useCallable } from '../../hooks/common/useCallable';
import { usePlanId } from '../../hooks/training/useStaffPlans';
import type { ScreenProps } from '../../routes';

export function PlanEditorScreen({ route }: ScreenProps<'PlanEditor'>): ReactNode {
  const { date, plan, ...target } = route.params;
  const planId = usePlanId(plan?.planId);
  const savePlans = useCallable(savePlansCallable);
  const deletePlan = useCallable(deletePlanCallable);
  return (
    <SessionEditor
      title={plan ? 'Edit planned session' : 'Plan a session'}
      defaultValues={toSessionFormInput(plan ?? { date }, true)}
      canChoosePlanned={false}
      onSave={values => savePlans({ target, plans: [{ ...values, planId }] })}
      deletion={
        plan && {
          label: 'Delete session',
          message: `It leaves the plan of ${'groupId' in target ? 'every player in the group' : 'this player'}. Sessions already logged stay.`,
          onDelete: () => deletePlan({ target, planId }),
        }
      }
    />
  );
}
