import type { z } from 'zod';
import type { Callable } from '../common/callable';
import type { Collection } from '../common/records';

/** `set` creates or replaces. `update` merges, and does nothing once the document is deleted. */
export interface DocumentWrite {
  kind: 'set' | 'update' | 'delete';
  collectionName: string;
  id: string;
  fields: object;
}

export interface WriteRequest {
  /** Names the entry in the user's words, for example "Wellness log for Tue 12 Jan". */
  label: string;
  /** Committed atomically. With `call`, they are only the local preview of its result. */
  writes: DocumentWrite[];
  /** A callable that is sent instead of `writes`. It can arrive twice, so it must be idempotent. */
  call?: { name: string; input: unknown };
  /** Paths of other documents whose earlier queued writes must be sent first. */
  dependencyPaths?: string[];
}

export interface QueueItem extends WriteRequest {
  id: string;
  /** The edit time. It is stored as `updatedAt` on each written document. */
  updatedAt: number;
  /** Consecutive failures on a reachable server. */
  failureCount: number;
}

type Editable<Fields> = Omit<Fields, 'updatedAt'>;

/** Validates `fields` and removes any that the collection does not declare. */
export function buildSetWrite<Fields>(
  collection: Collection<Fields>,
  id: string,
  fields: Editable<Fields>,
): DocumentWrite {
  const parsedFields = collection.schema.parse({ ...fields, updatedAt: 0 }) as object;
  return { kind: 'set', collectionName: collection.name, id, fields: parsedFields };
}

export function buildUpdateWrite<Fields>(
  collection: Collection<Fields>,
  id: string,
  fields: Partial<Editable<Fields>>,
): DocumentWrite {
  return { kind: 'update', collectionName: collection.name, id, fields };
}

export function buildDeleteWrite(collection: Collection<unknown>, id: string): DocumentWrite {
  return { kind: 'delete', collectionName: collection.name, id, fields: {} };
}

export function buildQueuedCall<Request extends z.ZodType>(
  callable: Callable<Request>,
  input: z.input<Request>,
): WriteRequest['call'] {
  return { name: callable.name, input };
}

export function getWritePath(write: DocumentWrite): string {
  return `${write.collectionName}/${write.id}`;
}

export function getUpdatedAt(fields: object | undefined): number {
  return fields && 'updatedAt' in fields && typeof fields.updatedAt === 'number'
    ? fields.updatedAt
    : 0;
}

/** Returns false when `write` is already applied or a newer edit supersedes it. */
export function isWriteApplicable(
  write: DocumentWrite,
  updatedAt: number,
  currentFields: object | undefined,
): boolean {
  return currentFields ? getUpdatedAt(currentFields) < updatedAt : write.kind === 'set';
}
