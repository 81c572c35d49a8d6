import { buildParentLinksQuery } from '../../db/parentLinks';
import type { ParentLink } from '../../domain/academy/parentLinks';
import { type RecordsResult, useRecords } from '../common/useRecords';
import { useCurrentUser } from '../common/useUser';

/** Lists the pending and active links of the signed-in player or parent. */
export function useParentLinks(): RecordsResult<ParentLink> {
  const { id, role } = useCurrentUser();
  return useRecords(buildParentLinksQuery(id, role));
}
