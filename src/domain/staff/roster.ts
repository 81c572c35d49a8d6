import type { Group } from '../academy/groups';
import type { Member } from '../academy/membership';
import { filterByName } from '../academy/names';
import type { PlayerSummary } from '../players/summary';

export interface GroupRoster {
  group: Group;
  /** In name order. */
  players: PlayerSummary[];
}

export type RosterItem = { key: string } & (
  | ({ kind: 'group' } & GroupRoster)
  | { kind: 'player'; player: PlayerSummary }
  | { kind: 'ungroupedHeader' }
  | { kind: 'ungroupedPlayer'; player: Member }
);

export function buildGroupRosters(
  groups: readonly Group[],
  sortedPlayers: readonly PlayerSummary[],
): GroupRoster[] {
  const rosters = new Map<string, GroupRoster>(
    groups.map(group => [group.id, { group, players: [] }]),
  );
  for (const player of sortedPlayers) {
    player.groupIds.forEach(groupId => rosters.get(groupId)?.players.push(player));
  }
  return [...rosters.values()];
}

/** Flattens the roster for a list. A group whose own name matches keeps all its players. */
export function listRosterItems(
  rosters: readonly GroupRoster[],
  ungroupedPlayers: readonly Member[],
  searchText: string,
): RosterItem[] {
  const items: RosterItem[] = [];
  for (const roster of rosters) {
    const { group } = roster;
    const isGroupMatch = filterByName([{ displayName: group.name }], searchText).length > 0;
    const players = isGroupMatch ? roster.players : filterByName(roster.players, searchText);
    if (isGroupMatch || players.length > 0) {
      items.push({ kind: 'group', key: group.id, ...roster });
    }
    players.forEach(player =>
      items.push({ kind: 'player', key: `${group.id}:${player.id}`, player }),
    );
  }
  const players = filterByName(ungroupedPlayers, searchText);
  if (players.length > 0) {
    items.push({ kind: 'ungroupedHeader', key: ':ungrouped' });
  }
  players.forEach(player => items.push({ kind: 'ungroupedPlayer', key: `:${player.id}`, player }));
  return items;
}
