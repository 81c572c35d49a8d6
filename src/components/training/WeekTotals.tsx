import type { ReactNode } from 'react';
import { formatNumber } from '../../domain/common/format';
import type { Session } from '../../domain/training/schemas';
import { computeTrainingTotals } from '../../domain/training/weekTotals';
import { Row, StatTile } from '../ui';

const TILES = [
  { name: 'courtHours', label: 'Court', unit: 'h' },
  { name: 'load', label: 'Load', unit: 'points' },
  { name: 'gymMinutes', label: 'Gym', unit: 'min' },
  { name: 'gymIntensity', label: 'Gym effort', unit: 'of 10' },
] as const;

/** Shows what was done in a week against what was planned. */
export function WeekTotals({ sessions }: { sessions: readonly Session[] }): ReactNode {
  const done = computeTrainingTotals(sessions.filter(session => !session.planned));
  const planned = computeTrainingTotals(sessions.filter(session => session.planned));
  return (
    <Row isWrapping align="stretch">
      {TILES.map(({ name, label, unit }) => {
        const doneValue = done[name];
        const plannedValue = planned[name];
        return (
          <StatTile
            key={name}
            testID={`week-${name}`}
            label={label}
            value={doneValue === null ? '–' : formatNumber(doneValue, 1)}
            unit={doneValue === null ? undefined : unit}
            caption={plannedValue ? `${formatNumber(plannedValue, 1)} ${unit} planned` : undefined}
          />
        );
      })}
    </Row>
  );
}
