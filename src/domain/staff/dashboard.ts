import { countDaysBetween } from '../common/dates';
import { groupByKey } from '../common/records';
import { compareInjuries } from '../injuries/alerts';
import type { PlayerSummary } from '../players/summary';
import { getDayStatus } from '../readiness/dayStatus';
import type { Band, DayStatus } from '../readiness/schemas';
import { formatLoadRatio } from '../readiness/signals';
import { listUpcomingCompetitions } from '../training/competitions';
import type { GroupRoster } from './roster';

export interface PlayerDay {
  player: PlayerSummary;
  /** The player's own today. */
  day: DayStatus;
}

export interface PlayerInjury extends PlayerDay {
  injury: PlayerSummary['unresolvedInjuries'][number];
}

/** The key competitions that share a name and a first day. */
export interface KeyEvent {
  key: string;
  competition: PlayerSummary['keyCompetitions'][number];
  entrants: PlayerDay[];
}

/** The entry type of each list. */
export interface DashboardEntries {
  injuries: PlayerInjury;
  redBand: PlayerDay;
  flags: PlayerDay;
  notLogged: PlayerDay;
  keyEvents: KeyEvent;
  rosters: GroupRoster;
}
export type DashboardListName = keyof DashboardEntries;
export type DashboardLists = { [Name in DashboardListName]: readonly DashboardEntries[Name][] };

/** Each list of players has its most urgent entry first. */
export interface Dashboard extends DashboardLists {
  players: readonly PlayerSummary[];
  bandCounts: Record<Band, number>;
  /** The players with an open alert, a red band or a flag that is not provisional. */
  urgentPlayers: PlayerSummary[];
}

const PROVISIONAL_URGENCY = 1;
const OVERTRAINING_URGENCIES = { none: 0, elevated: 2, high: 8 };
const INJURY_RISK_URGENCY = 4;

function getFlagUrgency(day: DayStatus): number {
  const riskUrgency = day.isRiskProvisional ? PROVISIONAL_URGENCY : INJURY_RISK_URGENCY;
  return OVERTRAINING_URGENCIES[day.overtrainingStatus] + (day.hasInjuryRisk ? riskUrgency : 0);
}

/** A provisional flag is no signal, so `evidence` has no sentence for it. */
export function listFlagReasons({ evidence, isRiskProvisional, loadRatio }: DayStatus): string[] {
  return isRiskProvisional && loadRatio !== null
    ? [
        ...evidence,
        `Load ratio ${formatLoadRatio(loadRatio)} only looks high because logging began under 4 weeks ago`,
      ]
    : evidence;
}

function listKeyEvents(playerDays: readonly PlayerDay[]): KeyEvent[] {
  const entries = playerDays.flatMap(entrant =>
    listUpcomingCompetitions(entrant.player.keyCompetitions, entrant.day.date).map(competition => ({
      competition,
      entrant,
    })),
  );
  const entriesByEvent = groupByKey(
    entries,
    ({ competition }) => `${competition.startDate}:${competition.name.toLowerCase()}`,
  );
  return [...entriesByEvent]
    .map(([key, eventEntries]) => ({
      key,
      competition: eventEntries[0].competition,
      entrants: [...new Set(eventEntries.map(({ entrant }) => entrant))],
    }))
    .sort((left, right) =>
      countDaysBetween(right.competition.startDate, left.competition.startDate),
    );
}

/** Entries of equal urgency keep the order of `players`. */
export function buildDashboard(
  players: readonly PlayerSummary[],
  rosters: readonly GroupRoster[],
  nowMs: number,
): Dashboard {
  const playerDays = players.map(player => ({ player, day: getDayStatus(player, nowMs) }));
  const daysByBand = groupByKey(playerDays, ({ day }) => day.band);
  const listBand = (band: Band | null): PlayerDay[] => daysByBand.get(band) ?? [];
  const injuries = playerDays
    .flatMap(entry => entry.player.unresolvedInjuries.map(injury => ({ ...entry, injury })))
    .sort((left, right) => compareInjuries(left.injury, right.injury));
  const redBand = listBand('red').sort(
    (left, right) => (left.day.score ?? 0) - (right.day.score ?? 0),
  );
  const flags = playerDays
    .filter(({ day }) => getFlagUrgency(day) > 0)
    .sort(
      (left, right) =>
        getFlagUrgency(right.day) - getFlagUrgency(left.day) ||
        (right.day.loadRatio ?? 0) - (left.day.loadRatio ?? 0),
    );
  const urgentEntries = [
    ...injuries.filter(({ injury }) => injury.status === 'open'),
    ...redBand,
    ...flags.filter(({ day }) => getFlagUrgency(day) > PROVISIONAL_URGENCY),
  ];
  return {
    players,
    rosters,
    injuries,
    redBand,
    flags,
    notLogged: listBand(null),
    keyEvents: listKeyEvents(playerDays),
    bandCounts: {
      green: listBand('green').length,
      amber: listBand('amber').length,
      red: redBand.length,
    },
    urgentPlayers: [...new Set(urgentEntries.map(({ player }) => player))],
  };
}
