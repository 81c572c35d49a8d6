import type { Collection, WithId } from '../common/records';
import { isWriteApplicable, type QueueItem } from './writes';

type FilterValue = string | number | boolean | null;
type Comparable = string | number;

const FILTER_PREDICATES = {
  '==': (actual, expected) => actual === expected,
  '<': (actual, expected) => actual !== null && (actual as Comparable) < (expected as Comparable),
  '<=': (actual, expected) => actual !== null && (actual as Comparable) <= (expected as Comparable),
  '>': (actual, expected) => actual !== null && (actual as Comparable) > (expected as Comparable),
  '>=': (actual, expected) => actual !== null && (actual as Comparable) >= (expected as Comparable),
  'array-contains': (actual, expected) => Array.isArray(actual) && actual.includes(expected),
} satisfies Record<string, (actual: unknown, expected: FilterValue) => boolean>;

export type QueryFilter = [
  field: string,
  operator: keyof typeof FILTER_PREDICATES,
  value: FilterValue,
];

/** A query as data, so that Firestore and the overlay of queued writes evaluate the same one. */
export interface QuerySpec<Fields> {
  collection: Collection<Fields>;
  /**
   * Identifies the cached result, with the collection and `playerId`. A window that moves with
   * today keeps one name, so that yesterday's result opens offline. Two different queries that
   * can be mounted together need different names.
   */
  cacheName: string;
  /** The player whose data this is. The cached result is removed when access to them ends. */
  playerId?: string;
  /** Marks a query over several players' records. A lost player's rows are removed by `playerId`. */
  isAcrossPlayers?: boolean;
  /** Selects one document instead of filtering. */
  documentId?: string;
  filters?: QueryFilter[];
  orderBy?: [field: string, direction: 'asc' | 'desc'];
  limit?: number;
  /** A result with a higher `limit` stays in memory and is not written to device storage. */
  maxPersistedLimit?: number;
}

export function buildDocumentQuery<Fields>(
  collection: Collection<Fields>,
  documentId: string,
  playerId?: string,
): QuerySpec<Fields> {
  return { collection, cacheName: documentId, documentId, playerId };
}

/** Builds a query over one player's records. Rules require the `playerId` filter that it adds. */
export function buildPlayerQuery<Fields>(
  collection: Collection<Fields>,
  playerId: string,
  options: Pick<QuerySpec<Fields>, 'cacheName' | 'filters' | 'orderBy' | 'limit'>,
): QuerySpec<Fields> {
  return {
    ...options,
    collection,
    playerId,
    filters: [['playerId', '==', playerId], ...(options.filters ?? [])],
  };
}

function getFieldValue(record: object, field: string): Comparable {
  return (record as Record<string, Comparable>)[field];
}

function compareValues(left: Comparable, right: Comparable): number {
  return Number(left > right) - Number(left < right);
}

/** Returns the result of `spec` over `records` after the writes of `items`, in Firestore's order. */
export function overlayWrites<Fields>(
  spec: Pick<QuerySpec<Fields>, 'documentId' | 'filters' | 'orderBy' | 'limit'> & {
    collection: { name: string };
  },
  records: readonly WithId<Fields>[],
  items: readonly QueueItem[],
): WithId<Fields>[] {
  const recordsById = new Map(records.map(record => [record.id as string, record]));
  for (const { writes, updatedAt } of items) {
    for (const write of writes) {
      const current = recordsById.get(write.id);
      if (
        write.collectionName !== spec.collection.name ||
        !isWriteApplicable(write, updatedAt, current)
      ) {
        continue;
      }
      if (write.kind === 'delete') {
        recordsById.delete(write.id);
      } else {
        const fields = { ...(write.kind === 'update' && current), ...write.fields } as Fields;
        recordsById.set(write.id, { ...fields, updatedAt, id: write.id });
      }
    }
  }
  const { documentId, filters = [], orderBy: [orderField, direction] = ['id', 'asc'] } = spec;
  const sign = direction === 'asc' ? 1 : -1;
  return [...recordsById.values()]
    .filter(
      record =>
        (!documentId || record.id === documentId) &&
        filters.every(([field, operator, value]) =>
          FILTER_PREDICATES[operator](getFieldValue(record, field), value),
        ),
    )
    .sort(
      (left, right) =>
        sign *
        (compareValues(getFieldValue(left, orderField), getFieldValue(right, orderField)) ||
          compareValues(left.id, right.id)),
    )
    .slice(0, spec.limit);
}
