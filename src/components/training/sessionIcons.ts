import type { SessionType } from '../../domain/training/schemas';
import type { IconSource } from '../ui';

export const SESSION_ICONS: Record<SessionType, IconSource> = {
  court: 'ball',
  gym: 'dumbbell',
  match: 'trophy',
  recovery: 'heart',
};
