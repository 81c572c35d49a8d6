import type { ReactNode } from 'react';
import { STROKE_LABELS, type StrokeType } from '../../domain/video/schemas';
import { ChoiceField, toChoiceOptions } from '../ui';

export const STROKE_OPTIONS = toChoiceOptions(STROKE_LABELS);

interface Props {
  value: StrokeType;
  onChange(strokeType: StrokeType): unknown;
}

export function StrokeField(props: Props): ReactNode {
  return <ChoiceField label="Stroke" layout="fill" options={STROKE_OPTIONS} {...props} />;
}
