import {
  guardianApprovalsCollection,
  MIN_AGE_WITHOUT_APPROVAL,
} from '../../src/domain/account/guardianApproval';
import { MS_PER_DAY } from '../../src/domain/common/dates';
import { buildDocument, type SeedDocument } from './documents';
import { DEMO_PLAYERS, getDemoEmail } from './people';
import type { SeedContext } from './seedModule';

export function buildDocuments({ nowMs }: SeedContext): SeedDocument[] {
  return DEMO_PLAYERS.filter(({ age }) => age < MIN_AGE_WITHOUT_APPROVAL).map(player =>
    buildDocument(guardianApprovalsCollection, player.id, {
      approval: {
        guardianEmail: getDemoEmail(player.parentIds[0] ?? `${player.id}.guardian`),
        approvedAt: nowMs - player.historyDayCount * MS_PER_DAY,
      },
    }),
  );
}
