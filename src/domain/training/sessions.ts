import { formatDuration } from '../common/format';
import type { FieldsOf } from '../common/records';
import { computeSessionLoad } from './load';
import { type Session, type SessionDetails, sessionDetailsSchema } from './schemas';

export const EFFORT_LABELS = [
  'Very easy',
  'Easy',
  'Comfortable',
  'A bit hard',
  'Quite hard',
  'Hard',
  'Very hard',
  'Really tough',
  'Nearly all-out',
  'All-out',
];

type SessionFields = Omit<FieldsOf<Session>, 'updatedAt'>;

export function buildSessionFields(
  playerId: string,
  details: SessionDetails,
  origin: Pick<SessionFields, 'planned'> & Partial<Pick<SessionFields, 'sourceId' | 'plannedBy'>>,
): SessionFields {
  const { planned, sourceId = null, plannedBy = null } = origin;
  return {
    ...sessionDetailsSchema.parse(details),
    playerId,
    load: computeSessionLoad(details),
    planned,
    sourceId,
    plannedBy,
    isStaffPlanned: plannedBy !== null,
  };
}

/** Derives the id of the logged session from its source, so that a second "Done" edits the first. */
export function getCompletionId(sourceId: string): string {
  return `${sourceId}_done`;
}

/** Example: "16:00 · 1 h 30 min · effort 6". */
export function formatSessionDetails({ startTime, durationMin, rpe }: SessionDetails): string {
  return [startTime, formatDuration(durationMin), `effort ${rpe}`].filter(Boolean).join(' · ');
}

/** Orders by date and start time. A session without a time follows those with one. */
export function compareSessions(left: SessionDetails, right: SessionDetails): number {
  const [leftKey, rightKey] = [left, right].map(
    ({ date, startTime }) => date + (startTime ?? '24:00'),
  );
  return Number(leftKey > rightKey) - Number(leftKey < rightKey);
}
