import {
  type GuardianApprovalFields,
  guardianApprovalsCollection,
} from '../domain/account/guardianApproval';
import { buildDocumentQuery, type QuerySpec } from '../domain/offline/query';

export function buildGuardianApprovalQuery(userId: string): QuerySpec<GuardianApprovalFields> {
  return buildDocumentQuery(guardianApprovalsCollection, userId);
}
