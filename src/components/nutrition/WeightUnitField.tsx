import type { ReactNode } from 'react';
import type { WeightUnit } from '../../domain/nutrition/forms';
import { ChoiceField, toChoiceOptions } from '../ui';

const UNIT_OPTIONS = toChoiceOptions<WeightUnit>({ kg: 'kg', lb: 'lb' });

interface Props {
  value: WeightUnit;
  onChange(unit: WeightUnit): void;
}

export function WeightUnitField(props: Props): ReactNode {
  return <ChoiceField label="The scale shows" layout="fill" options={UNIT_OPTIONS} {...props} />;
}
