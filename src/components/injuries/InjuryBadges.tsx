import type { ReactNode } from 'react';
import {
  INJURY_STATUS_LABELS,
  type InjurySeverity,
  type InjuryStatus,
} from '../../domain/injuries/alerts';
import type { Tone } from '../../theme';
import { Badge } from '../ui';

export const SEVERITY_TONES: Record<InjurySeverity, Tone> = {
  low: 'neutral',
  medium: 'amber',
  high: 'red',
};

const STATUS_TONES: Record<InjuryStatus, Tone> = {
  open: 'red',
  monitoring: 'amber',
  resolved: 'green',
};

export function InjuryStatusBadge({ status }: { status: InjuryStatus }): ReactNode {
  return <Badge tone={STATUS_TONES[status]} label={INJURY_STATUS_LABELS[status]} />;
}
