import { readFileSync } from 'node:fs';
import { getTestClipPath } from '../../../../dev/clips/clipPaths';

export const readTestClip = fileName => readFileSync(getTestClipPath(fileName));

export const createBufferSource = bytes => ({
  byteCount: bytes.length,
  readRange: async (offset, length) => bytes.subarray(offset, offset + length),
});

export function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

export function buildBox(type, ...parts) {
  const content = Buffer.concat([type, ...parts].map(part => Buffer.from(part, 'latin1')));
  return Buffer.concat([encodeUint32(content.length + 4), content]);
}

export function buildClip(fps, frameCount, fields = {}) {
  return {
    durationSec: frameCount / fps,
    width: 1920,
    height: 1080,
    rotationDegrees: 0,
    codec: 'avc1',
    captureFps: null,
    frameTimesMs: Array.from({ length: frameCount }, (_, index) => (index * 1000) / fps),
    ...fields,
  };
}
