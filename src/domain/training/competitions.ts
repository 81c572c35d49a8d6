import { countDaysBetween, type DateKey } from '../common/dates';
import { formatDate } from '../common/format';
import type { Competition } from './schemas';

type CompetitionDates = Pick<Competition, 'startDate' | 'endDate'>;

function getCompetitionEndDate({ startDate, endDate }: CompetitionDates): DateKey {
  return endDate ?? startDate;
}

export function isCompetitionDay(competition: CompetitionDates, date: DateKey): boolean {
  return competition.startDate <= date && date <= getCompetitionEndDate(competition);
}

/** Returns the `sourceId` of one day of a competition. */
export function getCompetitionDayId(competitionId: string, date: DateKey): string {
  return `${competitionId}_${date}`;
}

/** Lists the competitions that have not ended, soonest first. */
export function listUpcomingCompetitions<Item extends CompetitionDates>(
  competitions: readonly Item[],
  today: DateKey,
): Item[] {
  return competitions
    .filter(competition => getCompetitionEndDate(competition) >= today)
    .sort((left, right) => countDaysBetween(right.startDate, left.startDate));
}

export function formatCompetitionDates({ startDate, endDate }: CompetitionDates): string {
  return endDate && endDate !== startDate
    ? `${formatDate(startDate)} to ${formatDate(endDate)}`
    : formatDate(startDate);
}

/** Examples: "On now", "Tomorrow", "In 12 days". */
export function formatCountdown(competition: CompetitionDates, today: DateKey): string {
  const dayCount = countDaysBetween(today, competition.startDate);
  if (dayCount <= 0) {
    return isCompetitionDay(competition, today) ? 'On now' : 'Finished';
  }
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}
