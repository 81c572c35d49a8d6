import type { ReactNode } from 'react';
import { listTrainingPatterns, type TrainingPattern } from '../../domain/readiness/patterns';
import { usePlayerSummary, usePlayerToday } from '../../hooks/common/usePlayers';
import { useRecentBiometricDays } from '../../hooks/readiness/useRecentHistory';
import { useSchedule } from '../../hooks/training/useSchedule';
import { type IconSource, ListGroup, ListRow, Section } from '../ui';

const ICONS: Record<TrainingPattern['code'], IconSource> = {
  weeklyHours: 'clock',
  noRestDay: 'calendar',
  monotony: 'swap',
  habitualShortSleep: 'moon',
};

/** Renders nothing unless the player has a standing pattern. */
export function TrainingPatternNotes({ playerId }: { playerId: string }): ReactNode {
  const today = usePlayerToday(playerId);
  const birthYear = usePlayerSummary(playerId).record?.birthYear ?? null;
  const { sessions } = useSchedule(playerId, today);
  const biometricDays = useRecentBiometricDays(playerId).records;
  const patterns = listTrainingPatterns({ birthYear, sessions, biometricDays }, today);
  if (patterns.length === 0) {
    return null;
  }
  return (
    <Section title="Habits to look at">
      <ListGroup>
        {patterns.map(({ code, title, detail }) => (
          <ListRow key={code} icon={ICONS[code]} title={title} subtitle={detail} />
        ))}
      </ListGroup>
    </Section>
  );
}
