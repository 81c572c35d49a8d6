import { z } from 'zod';

/** A document's fields with its id. The id is the document's name and is not stored as a field. */
export type WithId<Fields> = Fields & { id: string };
export type RecordOf<Schema extends z.ZodType> = WithId<z.output<Schema>>;

export type FieldsOf<Item> = Omit<Item, 'id'>;

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);
/** Epoch milliseconds. Every stored instant has this form, so records are plain JSON. */
export const instantSchema = z.int().nonnegative();

/**
 * Builds the id `${scopeId}_${suffix}`. Rules authorize `get` from `scopeId` (a player or author
 * id, which never contains an underscore), because a missing document has no fields to check.
 */
export function buildScopedId(scopeId: string, suffix: string): string {
  return `${scopeId}_${suffix}`;
}

export function getIdSuffix(scopedId: string): string {
  return scopedId.slice(scopedId.indexOf('_') + 1);
}

export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export interface Collection<Fields> {
  name: string;
  schema: z.ZodType<Fields>;
}

export function defineCollection<Fields>(
  name: string,
  schema: z.ZodType<Fields>,
): Collection<Fields> {
  return { name, schema };
}

/** Returns null for a malformed document, so that one such document does not fail its query. */
export function parseRecord<Fields>(
  collection: Collection<Fields>,
  id: string,
  fields: unknown,
): WithId<Fields> | null {
  const result = collection.schema.safeParse(fields);
  if (!result.success) {
    const fieldPaths = result.error.issues.map(issue => issue.path.join('.')).join(', ');
    console.warn(`Skipped ${collection.name}/${id}: invalid fields ${fieldPaths}`);
    return null;
  }
  return { ...result.data, id };
}
