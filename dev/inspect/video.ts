import { inspectClip } from '../../src/domain/clip/inspectClip';
import { createFileSource } from '../clips/fileSource';

export async function inspectFile(filePath: string): Promise<unknown> {
  const { clip, validationMessage } = await inspectClip(await createFileSource(filePath));
  return { validationMessage, ...clip };
}
