import { useState } from 'react';
import { buildAssessmentDeletion, buildAssessmentSave } from '../../db/groupAssessments';
import { generateScopedId } from '../../db/ids';
import { getUserMessage } from '../../domain/common/errors';
import type { GroupAssessment } from '../../domain/groupAssessments/schemas';
import type { AppRoutes } from '../../routes';
import type { Preference } from '../../store/preferencesSlice';
import { useAccount } from '../common/useAccount';
import { useToday } from '../common/useClock';
import { usePreference } from '../common/usePreference';
import { useEnqueueWrite } from '../common/useWriteQueue';

export type AssessmentTarget = AppRoutes['GroupAssessmentEditor'];
/** The id is part of the draft, so that saving a restored draft again creates no duplicate. */
type AssessmentDraft = Pick<GroupAssessment, 'id' | 'date' | 'scores'>;

const draftsPreference: Preference<Record<string, AssessmentDraft | undefined>> = {
  name: 'groupAssessmentDrafts',
  defaultValue: {},
};

function getDraftKey({ groupId, template, assessment }: AssessmentTarget): string {
  return assessment?.id ?? `${groupId}:${template}`;
}

export function useHasAssessmentDraft(): (target: AssessmentTarget) => boolean {
  const [drafts] = usePreference(draftsPreference);
  return target => drafts[getDraftKey(target)] !== undefined;
}

export interface AssessmentEditor {
  draft: AssessmentDraft;
  hasChanges: boolean;
  /** Set while the latest change is in memory only. */
  storageErrorMessage: string | null;
  updateDraft(changes: Partial<AssessmentDraft>): void;
  saveDraft(): Promise<void>;
  discardDraft(): Promise<void>;
  /** Discards the draft and deletes the saved assessment, if there is one. */
  deleteAssessment(): Promise<void>;
}

/** Writes each change to the device, so that the draft survives leaving the screen and a restart. */
export function useAssessmentDraft(target: AssessmentTarget): AssessmentEditor {
  const { groupId, template, assessment } = target;
  const { userId } = useAccount();
  const today = useToday();
  const enqueueWrite = useEnqueueWrite();
  const [drafts, setDrafts] = usePreference(draftsPreference);
  const [newId] = useState(() => generateScopedId(groupId));
  const [storageErrorMessage, setStorageErrorMessage] = useState<string | null>(null);
  const storedDraft = drafts[getDraftKey(target)];
  const { id = newId, date = today, scores = {} } = storedDraft ?? assessment ?? {};
  const draft = { id, date, scores };
  const storeDraft = (value?: AssessmentDraft): Promise<void> =>
    setDrafts({ ...drafts, [getDraftKey(target)]: value });

  return {
    draft,
    hasChanges: storedDraft !== undefined,
    storageErrorMessage,
    updateDraft(changes) {
      storeDraft({ ...draft, ...changes })
        .then(() => null, getUserMessage)
        .then(setStorageErrorMessage);
    },
    async saveDraft() {
      const updatedAt = Math.max(Date.now(), (assessment?.updatedAt ?? 0) + 1);
      await enqueueWrite(
        buildAssessmentSave(userId, { ...draft, groupId, template, updatedAt }, assessment),
      );
      await storeDraft();
    },
    discardDraft: () => storeDraft(),
    async deleteAssessment() {
      if (assessment) {
        await enqueueWrite(buildAssessmentDeletion(assessment));
      }
      await storeDraft();
    },
  };
}
