import { ASSESSMENT_TEMPLATES } from '../../data/assessmentTemplates';
import { computeMean } from '../common/statistics';
import type { GroupAssessment, ItemScores, TemplateId } from './schemas';

type PlayerScores = GroupAssessment['scores'];

/** The item that the next tap on the keypad scores. */
export interface ScoreCursor {
  playerId: string;
  itemIndex: number;
}

export function filterScores(
  scores: PlayerScores,
  isIncluded: (playerId: string) => boolean,
): PlayerScores {
  return Object.fromEntries(Object.entries(scores).filter(([playerId]) => isIncluded(playerId)));
}

/** Returns the mean of the players' means, so that a partly scored player counts as much as any. */
export function computeMeanScore(playerScores: readonly ItemScores[]): number | null {
  return computeMean(playerScores.flatMap(scores => computeMean(Object.values(scores)) ?? []));
}

export function computeItemMean(scores: PlayerScores, itemId: string): number | null {
  return computeMean(Object.values(scores).flatMap(itemScores => itemScores[itemId] ?? []));
}

export function formatMeanScore(mean: number | null): string {
  return mean === null ? 'Not scored' : mean.toFixed(1);
}

/** Example: "Forehand 7, Serve 5". */
export function formatItemScores(template: TemplateId, scores: ItemScores): string {
  return ASSESSMENT_TEMPLATES[template].items
    .filter(({ id }) => id in scores)
    .map(({ id, label }) => `${label} ${scores[id]}`.replace(/ /g, '\u00A0'))
    .join(', ');
}

/** Returns the first unscored item of the first player of `playerIds` who has one. */
export function findUnscoredItem(
  template: TemplateId,
  scores: PlayerScores,
  playerIds: readonly string[],
): ScoreCursor | null {
  for (const playerId of playerIds) {
    const itemIndex = ASSESSMENT_TEMPLATES[template].items.findIndex(
      ({ id }) => scores[playerId]?.[id] === undefined,
    );
    if (itemIndex >= 0) {
      return { playerId, itemIndex };
    }
  }
  return null;
}

/**
 * Returns the next unscored item of the cursor's player, or else of `laterPlayerIds`. `scores`
 * precedes the tap. A correction never leaves the player, so that its result stays visible.
 */
export function advanceCursor(
  template: TemplateId,
  scores: PlayerScores,
  { playerId, itemIndex }: ScoreCursor,
  laterPlayerIds: readonly string[],
): ScoreCursor | null {
  const { items } = ASSESSMENT_TEMPLATES[template];
  const isScored = (index: number): boolean => scores[playerId]?.[items[index].id] !== undefined;
  const nextIndex = items.findIndex((_, index) => index > itemIndex && !isScored(index));
  if (nextIndex >= 0) {
    return { playerId, itemIndex: nextIndex };
  }
  return isScored(itemIndex)
    ? { playerId, itemIndex }
    : findUnscoredItem(template, scores, laterPlayerIds);
}
