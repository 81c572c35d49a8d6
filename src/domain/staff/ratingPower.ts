import { computeSum } from '../common/statistics';

const LINEUP_SIZE = 6;

export interface RatingPower {
  /** The sum of the `topCount` highest ratings. */
  topSum: number;
  /** Six, or fewer when fewer players are rated. */
  topCount: number;
  mean: number;
  min: number;
  max: number;
  ratedCount: number;
}

/** Leaves out unrated players, and returns null if no player is rated. */
export function computeRatingPower(
  players: readonly { rating: number | null }[],
): RatingPower | null {
  const ratings = players.flatMap(({ rating }) => rating ?? []).sort((left, right) => right - left);
  if (ratings.length === 0) {
    return null;
  }
  const topRatings = ratings.slice(0, LINEUP_SIZE);
  return {
    topSum: computeSum(topRatings),
    topCount: topRatings.length,
    mean: computeSum(ratings) / ratings.length,
    min: ratings[ratings.length - 1],
    max: ratings[0],
    ratedCount: ratings.length,
  };
}

export function formatRating(rating: number): string {
  return rating.toFixed(2);
}

export function formatRatingRange({ min, max }: Pick<RatingPower, 'min' | 'max'>): string {
  return min === max ? formatRating(min) : `${formatRating(min)} to ${formatRating(max)}`;
}
