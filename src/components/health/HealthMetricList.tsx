import type { ReactNode } from 'react';
import { HEALTH_METRICS, type HealthMetric } from '../../domain/health/samples';
import { type IconSource, ListGroup, ListRow } from '../ui';

const FLAME_ICON = {
  path: 'M12 3c.5 3.5 6 6 6 12a6 6 0 0 1-12 0c0-2 .8-3.6 2-5 .4 1.3 1 2 2 2.5-.5-3.5 0-7 2-9.5z',
};
const FOOTPRINTS_ICON = {
  path: 'M5.5 13C4 9 4.5 3 7.5 3s3 6 2 10zM5.5 16v.5a2 2 0 0 0 4 0V16zM18.5 15.5c1.5-4 1-10-2-10s-3 6-2 10zM14.5 18.5v.5a2 2 0 0 0 4 0v-.5z',
};

const METRIC_DETAILS: Record<HealthMetric, { title: string; purpose: string; icon: IconSource }> = {
  sleep: { title: 'Sleep', purpose: 'How long you slept', icon: 'moon' },
  hrv: { title: 'Heart rate variability', purpose: 'How well you recovered (HRV)', icon: 'pulse' },
  restingHr: { title: 'Resting heart rate', purpose: 'Can rise when you need rest', icon: 'heart' },
  vo2Max: { title: 'VO2 max', purpose: 'Your fitness over the months', icon: 'chart' },
  activeKcal: { title: 'Active calories', purpose: 'The energy you use moving', icon: FLAME_ICON },
  steps: { title: 'Steps', purpose: 'How much you were on your feet', icon: FOOTPRINTS_ICON },
};

export interface MetricState {
  text: string;
  isReceived: boolean;
}

interface Props {
  /** Replaces each metric's purpose with its state. */
  getMetricState?(metric: HealthMetric): MetricState;
}

export function HealthMetricList({ getMetricState }: Props): ReactNode {
  return (
    <ListGroup>
      {HEALTH_METRICS.map(metric => {
        const { title, purpose, icon } = METRIC_DETAILS[metric];
        const state = getMetricState?.(metric);
        return (
          <ListRow
            key={metric}
            icon={icon}
            tone={state?.isReceived ? 'green' : 'neutral'}
            title={title}
            subtitle={state?.text ?? purpose}
          />
        );
      })}
    </ListGroup>
  );
}
