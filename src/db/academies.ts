import { type Group, groupsCollection } from '../domain/academy/groups';
import {
  academiesCollection,
  type Academy,
  type CoachRequest,
  coachRequestsCollection,
  type InviteCode,
  inviteCodesCollection,
  type Member,
  type MemberCategory,
  membersCollection,
} from '../domain/academy/membership';
import type { FieldsOf } from '../domain/common/records';
import { buildDocumentQuery, type QuerySpec } from '../domain/offline/query';

export function buildAcademyQuery(academyId: string): QuerySpec<FieldsOf<Academy>> {
  return buildDocumentQuery(academiesCollection, academyId);
}

export function buildInviteCodeQuery(academyId: string): QuerySpec<FieldsOf<InviteCode>> {
  return {
    collection: inviteCodesCollection,
    cacheName: academyId,
    filters: [['academyId', '==', academyId]],
  };
}

export function buildMembersQuery(
  academyId: string,
  category: MemberCategory,
): QuerySpec<FieldsOf<Member>> {
  return {
    collection: membersCollection,
    cacheName: `${academyId}:${category}`,
    filters: [
      ['academyId', '==', academyId],
      ['category', '==', category],
    ],
  };
}

export function buildCoachRequestsQuery(academyId: string): QuerySpec<FieldsOf<CoachRequest>> {
  return {
    collection: coachRequestsCollection,
    cacheName: academyId,
    filters: [['academyId', '==', academyId]],
  };
}

export function buildOwnCoachRequestQuery(userId: string): QuerySpec<FieldsOf<CoachRequest>> {
  return buildDocumentQuery(coachRequestsCollection, userId);
}

export function buildGroupsQuery(staffId: string): QuerySpec<FieldsOf<Group>> {
  return {
    collection: groupsCollection,
    cacheName: 'own',
    filters: [['staffIds', 'array-contains', staffId]],
  };
}
