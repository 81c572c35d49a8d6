import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { FailureKind } from '../../domain/common/errors';
import type { WithId } from '../../domain/common/records';
import { overlayWrites, type QuerySpec } from '../../domain/offline/query';
import { getQuerySignature } from '../../sync/liveQueries';
import { getRecordsKey } from '../../sync/recordCache';
import type { CachedResult } from '../../sync/resultStorage';
import { useAccount, useAccountSelector } from './useAccount';

/** `ready` means that the server answered, now or in an earlier run. Only then is "empty" true. */
export type QueryStatus = 'loading' | 'ready' | FailureKind;

export interface RecordsResult<Item> {
  /** The server's records with queued writes applied. Its identity changes only with its content. */
  records: Item[];
  status: QueryStatus;
}

export interface RecordResult<Item> {
  record: Item | null;
  status: QueryStatus;
}

export interface PagedRecordsResult<Item> extends RecordsResult<Item> {
  hasMore: boolean;
  loadMore(): void;
}

export function combineStatuses(...results: { status: QueryStatus }[]): QueryStatus {
  const statuses = results.map(({ status }) => status).filter(status => status !== 'ready');
  return statuses.find(status => status !== 'loading') ?? statuses[0] ?? 'ready';
}

/** Subscribes to `querySpec`, which needs no memoization. A null spec gives an empty result. */
export function useRecords<Fields>(
  querySpec: QuerySpec<Fields> | null,
): RecordsResult<WithId<Fields>> {
  const { liveQueries } = useAccount();
  const signature = querySpec && getQuerySignature(querySpec);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- signature is the value of querySpec.
  const spec = useMemo(() => querySpec, [signature]);
  useEffect(() => (spec ? liveQueries.subscribeToQuery(spec) : undefined), [liveQueries, spec]);

  const { data } = useQuery<CachedResult<Fields>>({
    queryKey: spec ? getRecordsKey(spec) : ['disabled'],
    queryFn: skipToken,
  });
  const queuedItems = useAccountSelector(
    state =>
      state.writeQueue.items.filter(item =>
        item.writes.some(write => write.collectionName === spec?.collection.name),
      ),
    shallowEqual,
  );
  const serverRecords = data?.records;
  const records = useMemo(
    () => (spec ? overlayWrites(spec, serverRecords ?? [], queuedItems) : []),
    [spec, serverRecords, queuedItems],
  );
  return { records, status: !spec || data?.syncedAt ? 'ready' : (data?.failure ?? 'loading') };
}

export function useRecord<Fields>(spec: QuerySpec<Fields> | null): RecordResult<WithId<Fields>> {
  const { records, status } = useRecords(spec);
  return { record: records[0] ?? null, status };
}

/** Reads `pageSize` records of an ordered query, and that many more after each `loadMore`. */
export function usePagedRecords<Fields>(
  spec: QuerySpec<Fields>,
  pageSize: number,
): PagedRecordsResult<WithId<Fields>> {
  const signature = getQuerySignature(spec);
  const [paging, setPaging] = useState({
    signature,
    limit: pageSize,
    previousRecords: [] as WithId<Fields>[],
  });
  const limit = paging.signature === signature ? paging.limit : pageSize;
  const { records, status } = useRecords({
    ...spec,
    cacheName: `${spec.cacheName}:${limit}`,
    limit,
  });
  const isExtending = limit > pageSize && status !== 'ready' && status !== 'refused';
  const isPageFull = status === 'ready' && records.length >= limit;
  return {
    records: isExtending ? paging.previousRecords : records,
    status: isExtending ? 'ready' : status,
    hasMore: isExtending || isPageFull,
    loadMore: () =>
      isPageFull && setPaging({ signature, limit: limit + pageSize, previousRecords: records }),
  };
}
