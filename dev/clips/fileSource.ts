import { open, stat } from 'node:fs/promises';
import type { ByteSource } from '../../src/domain/clip/schemas';

export async function createFileSource(filePath: string): Promise<ByteSource> {
  return {
    byteCount: (await stat(filePath)).size,
    async readRange(offset, length) {
      const file = await open(filePath);
      try {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await file.close();
      }
    },
  };
}
