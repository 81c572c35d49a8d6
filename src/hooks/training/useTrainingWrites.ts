import { useState } from 'react';
import {
  buildCompetitionCreation,
  buildCompetitionDeletion,
  buildCompetitionUpdate,
} from '../../db/competitions';
import { generateScopedId } from '../../db/ids';
import {
  buildSessionCompletion,
  buildSessionCreation,
  buildSessionDeletion,
  buildSessionSkip,
  buildSessionUpdate,
} from '../../db/sessions';
import type { CompetitionFormOutput, SessionFormOutput } from '../../domain/training/forms';
import type { Competition, Session, SessionDetails } from '../../domain/training/schemas';
import { useAccount } from '../common/useAccount';
import { useEnqueueWrite } from '../common/useWriteQueue';

interface TrainingWrites {
  saveSession(values: SessionFormOutput, existingSession?: Session): Promise<void>;
  completeSession(sourceId: string, details: SessionDetails): Promise<void>;
  skipSession(sourceId: string, details: SessionDetails): Promise<void>;
  deleteSession(session: Session): Promise<void>;
  saveCompetition(values: CompetitionFormOutput, existingId?: string): Promise<void>;
  deleteCompetition(competition: Competition): Promise<void>;
}

/** One component instance creates at most one record, because the new id is fixed at mount. */
export function useTrainingWrites(): TrainingWrites {
  const { userId } = useAccount();
  const enqueueWrite = useEnqueueWrite();
  const [newId] = useState(() => generateScopedId(userId));
  return {
    saveSession: (values, existingSession) =>
      enqueueWrite(
        existingSession
          ? buildSessionUpdate(existingSession, values, values.planned)
          : buildSessionCreation(userId, newId, values, values.planned),
      ),
    completeSession: (sourceId, details) =>
      enqueueWrite(buildSessionCompletion(userId, sourceId, details)),
    skipSession: (sourceId, details) => enqueueWrite(buildSessionSkip(userId, sourceId, details)),
    deleteSession: session => enqueueWrite(buildSessionDeletion(session)),
    saveCompetition: (values, existingId) =>
      enqueueWrite(
        existingId
          ? buildCompetitionUpdate(existingId, values)
          : buildCompetitionCreation(userId, newId, values),
      ),
    deleteCompetition: competition => enqueueWrite(buildCompetitionDeletion(competition)),
  };
}
