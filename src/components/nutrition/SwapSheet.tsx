import { type ReactNode, useMemo } from 'react';
import { listDishOptions } from '../../domain/nutrition/dishes';
import { formatFuel, formatServings } from '../../domain/nutrition/labels';
import type { PlanStep } from '../../domain/nutrition/planTypes';
import type { Exclusions } from '../../domain/nutrition/schemas';
import { useAction } from '../../hooks/common/useAction';
import { AppText, Badge, ErrorBanner, ListGroup, ListRow, Sheet } from '../ui';

interface Props {
  step: PlanStep;
  exclusions: Exclusions;
  onSelect(step: PlanStep, dishName: string): unknown;
  onClose(): void;
}

export function SwapSheet({ step, exclusions, onSelect, onClose }: Props): ReactNode {
  const dishes = useMemo(() => listDishOptions(step, exclusions), [step, exclusions]);
  const { runAction, errorMessage } = useAction(async (dishName: string) => {
    await onSelect(step, dishName);
    onClose();
  });
  return (
    <Sheet title="Swap for…" onClose={onClose}>
      <AppText color="textSecondary">
        {step.fuel && dishes.length > 1
          ? `Each gives about ${formatFuel(step.fuel)}.`
          : 'Nothing else on our food list fits this step.'}
      </AppText>
      <ErrorBanner message={errorMessage} />
      <ListGroup>
        {dishes.map(dish => (
          <ListRow
            key={dish.name}
            title={dish.name}
            subtitle={formatServings(dish)}
            trailing={dish.name === step.dish?.name && <Badge label="In the plan" tone="green" />}
            onPress={dish.name === step.dish?.name ? undefined : () => runAction(dish.name)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
