import type { Role } from '../../src/domain/account/user';

export const DEMO_ACADEMY = { id: 'harbour', name: 'Harbour Tennis Academy', directorId: 'elena' };

export const DEMO_GROUPS = [
  { id: 'performance', name: 'Performance U16', coachIds: ['marcus'] },
  { id: 'development', name: 'Development U14', coachIds: ['marcus', 'priya'] },
  { id: 'futures', name: 'Futures U11', coachIds: ['priya'] },
] as const;

export type DemoGroupId = (typeof DEMO_GROUPS)[number]['id'];

/**
 * The story that a demo player's data tells.
 * - `steady`: a regular week and good recovery.
 * - `tired`, `exhausted`: a regular week with an amber or red log today.
 * - `loadSpike`: a load ratio above 1.5 with normal recovery.
 * - `overreaching`: that spike with falling heart and wellness values.
 * - `newcomer`: ten days of history, so any flag is provisional.
 * - `notLogged`: like `steady`, without a log today.
 */
export type DemoScenario =
  'steady' | 'tired' | 'exhausted' | 'loadSpike' | 'overreaching' | 'newcomer' | 'notLogged';

export interface DemoPerson {
  id: string;
  role: Role;
  displayName: string;
  isAcademyMember: boolean;
  /** Lists the account in the preview panel. */
  panelLabel?: string;
}

export interface DemoPlayer extends DemoPerson {
  age: number;
  weightKg: number;
  rating: number | null;
  handedness: 'right' | 'left';
  groupId: DemoGroupId | null;
  scenario: DemoScenario;
  historyDayCount: number;
  parentIds: string[];
}

const PLAYER_ROWS: [
  displayName: string,
  age: number,
  weightKg: number,
  rating: number | null,
  groupId: DemoGroupId | null,
  scenario: DemoScenario,
][] = [
  ['Maya Okafor', 15, 54, 7.85, 'performance', 'steady'],
  ['Leo Brandt', 16, 63, 9.12, 'performance', 'overreaching'],
  ['Sofia Marin', 15, 52, 8.4, 'performance', 'tired'],
  ['Kenji Mori', 16, 61, 9.65, 'performance', 'loadSpike'],
  ['Amara Diallo', 15, 57, 7.3, 'performance', 'steady'],
  ['Oscar Lindqvist', 16, 68, 8.77, 'performance', 'exhausted'],
  ['Ines Carvalho', 15, 50, 6.95, 'performance', 'steady'],
  ['Tomas Novak', 16, 65, 8.05, 'performance', 'notLogged'],
  ['Zara Haddad', 14, 46, 5.6, 'development', 'steady'],
  ['Finn Gallagher', 13, 44, 5.15, 'development', 'newcomer'],
  ['Lucia Romero', 14, 48, 6.1, 'development', 'steady'],
  ['Arjun Mehta', 13, 42, 4.8, 'development', 'tired'],
  ['Nora Visser', 14, 49, 5.35, 'development', 'steady'],
  ['Mateo Silva', 13, 45, null, 'development', 'notLogged'],
  ['Hana Kim', 14, 43, 5.9, 'development', 'steady'],
  ['Theo Okafor', 11, 36, 3.2, 'futures', 'notLogged'],
  ['Isla Murray', 10, 31, 2.45, 'futures', 'steady'],
  ['Yusuf Demir', 11, 38, 2.9, 'futures', 'steady'],
  ['Clara Weiss', 9, 28, null, 'futures', 'steady'],
  ['Ben Adler', 10, 33, null, 'futures', 'tired'],
  ['Ruby Chen', 12, 40, 3.75, null, 'newcomer'],
];

const PLAYER_PANEL_LABELS: Record<string, string> = {
  maya: 'Player, well rested',
  leo: 'Player, overdoing it',
  theo: 'Player, no log yet',
};

export const DEMO_PLAYERS: DemoPlayer[] = PLAYER_ROWS.map(
  ([displayName, age, weightKg, rating, groupId, scenario], index) => {
    const id = displayName.split(' ')[0].toLowerCase();
    return {
      id,
      role: 'player',
      displayName,
      isAcademyMember: true,
      panelLabel: PLAYER_PANEL_LABELS[id],
      age,
      weightKg,
      rating,
      handedness: index % 7 === 1 ? 'left' : 'right',
      groupId,
      scenario,
      historyDayCount: scenario === 'newcomer' ? 10 : id in PLAYER_PANEL_LABELS ? 100 : 45,
      parentIds: displayName.endsWith('Okafor') ? ['grace'] : [],
    };
  },
);

export const DEMO_PEOPLE: DemoPerson[] = [
  ...DEMO_PLAYERS,
  {
    id: 'grace',
    role: 'parent',
    displayName: 'Grace Okafor',
    isAcademyMember: false,
    panelLabel: 'Parent of Maya and Theo',
  },
  {
    id: 'marcus',
    role: 'coach',
    displayName: 'Marcus Reid',
    isAcademyMember: true,
    panelLabel: 'Coach',
  },
  { id: 'priya', role: 'coach', displayName: 'Priya Nair', isAcademyMember: true },
  // This coach is waiting for the director's approval.
  { id: 'daniel', role: 'coach', displayName: 'Daniel Roth', isAcademyMember: false },
  {
    id: 'elena',
    role: 'director',
    displayName: 'Elena Petrova',
    isAcademyMember: true,
    panelLabel: 'Director',
  },
];

export function getDemoEmail(userId: string): string {
  return `${userId}@rallyform.test`;
}
