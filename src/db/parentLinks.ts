import { type ParentLink, parentLinksCollection } from '../domain/academy/parentLinks';
import type { Role } from '../domain/account/user';
import type { FieldsOf } from '../domain/common/records';
import type { QuerySpec } from '../domain/offline/query';

export function buildParentLinksQuery(userId: string, role: Role): QuerySpec<FieldsOf<ParentLink>> {
  return {
    collection: parentLinksCollection,
    cacheName: 'own',
    filters: [[role === 'parent' ? 'parentId' : 'playerId', '==', userId]],
  };
}
