import { readFile } from 'node:fs/promises';
import { z } from 'zod';

/** Reads `filePath` as JSON. A validation error names each offending field. */
export async function readJsonFile<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  const result = schema.safeParse(JSON.parse(new TextDecoder().decode(await readFile(filePath))));
  if (!result.success) {
    throw new Error(`${filePath} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
