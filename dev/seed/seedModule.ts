import type { DateKey } from '../../src/domain/common/dates';
import type { SeedDocument } from './documents';

export interface SeedContext {
  today: DateKey;
  nowMs: number;
  /** The value of `--history`. */
  historyFilePath?: string;
}

/** The exports of each `*Seed.ts` file in this directory. Triggers are off during both steps. */
export interface SeedModule {
  buildDocuments?(context: SeedContext): SeedDocument[] | Promise<SeedDocument[]>;
  /** Runs the server's own derivation code after every module's documents are written. */
  deriveDocuments?(context: SeedContext): Promise<unknown>;
}
