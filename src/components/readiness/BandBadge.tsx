import type { ReactNode } from 'react';
import { BAND_LABELS } from '../../domain/readiness/labels';
import type { Band } from '../../domain/readiness/schemas';
import { Badge } from '../ui';

export function BandBadge({ band }: { band: Band | null }): ReactNode {
  return band ? <Badge tone={band} label={BAND_LABELS[band]} /> : <Badge label="Not logged" />;
}
