import { z } from 'zod';
import { classifyMessage } from '../../src/domain/safety/classifyMessage';
import { readJsonFile } from './readJsonFile';

export async function inspectFile(filePath: string): Promise<unknown> {
  const messages = await readJsonFile(filePath, z.array(z.string()));
  return messages.map(message => ({ message, category: classifyMessage(message) }));
}
