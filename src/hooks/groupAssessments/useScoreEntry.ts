import { useState } from 'react';
import { ASSESSMENT_TEMPLATES } from '../../data/assessmentTemplates';
import type { TemplateId } from '../../domain/groupAssessments/schemas';
import {
  advanceCursor,
  filterScores,
  findUnscoredItem,
  type ScoreCursor,
} from '../../domain/groupAssessments/scores';
import type { GroupRoster } from '../../domain/staff/roster';
import { useGroupAttendance } from '../attendance/useAttendance';
import type { AssessmentEditor } from './useAssessmentDraft';

interface ScoreEntry {
  /** Null after the last player. */
  cursor: ScoreCursor | null;
  /** Marked absent or excused on the draft's date. The cursor passes over them. */
  absentIds: ReadonlySet<string>;
  moveCursor(cursor: ScoreCursor): void;
  enterScore(score: number): void;
  skipPlayer(): void;
  clearPlayer(playerId: string): void;
}

/** Moves through the items and players, so that each score takes one tap. */
export function useScoreEntry(
  { group, players }: GroupRoster,
  template: TemplateId,
  { draft: { date, scores }, updateDraft }: AssessmentEditor,
): ScoreEntry {
  const absentIds = new Set(
    useGroupAttendance(group.id, date)
      .records.filter(({ status }) => status === 'absent' || status === 'excused')
      .map(({ playerId }) => playerId),
  );
  const listPlayersAfter = (playerId?: string): string[] =>
    players
      .slice(players.findIndex(({ id }) => id === playerId) + 1)
      .map(({ id }) => id)
      .filter(id => !absentIds.has(id));
  const [movedCursor, moveCursor] = useState<ScoreCursor | null>();
  const cursor =
    movedCursor === undefined
      ? findUnscoredItem(template, scores, listPlayersAfter())
      : movedCursor;

  return {
    cursor,
    absentIds,
    moveCursor,
    enterScore(score) {
      if (cursor) {
        const { playerId, itemIndex } = cursor;
        const itemId = ASSESSMENT_TEMPLATES[template].items[itemIndex].id;
        updateDraft({
          scores: { ...scores, [playerId]: { ...scores[playerId], [itemId]: score } },
        });
        moveCursor(advanceCursor(template, scores, cursor, listPlayersAfter(playerId)));
      }
    },
    skipPlayer: () =>
      moveCursor(findUnscoredItem(template, scores, listPlayersAfter(cursor?.playerId))),
    clearPlayer(playerId) {
      updateDraft({ scores: filterScores(scores, id => id !== playerId) });
      moveCursor({ playerId, itemIndex: 0 });
    },
  };
}
