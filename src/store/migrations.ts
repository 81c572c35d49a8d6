import type { Migration } from './persistence';

/** Append a migration whenever the stored shape of a slice changes. Never edit or remove one. */
export const MIGRATIONS = {
  writeQueue: [],
  preferences: [],
  uploads: [],
} satisfies Record<string, Migration[]>;
