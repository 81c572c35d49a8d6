import { z } from 'zod';

/** Random access to a file, so that a clip is never loaded into memory. */
export interface ByteSource {
  byteCount: number;
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export const clipInfoSchema = z.object({
  durationSec: z.number().positive(),
  /** The displayed size in pixels, after rotation. */
  width: z.number().positive(),
  height: z.number().positive(),
  /** Clockwise. */
  rotationDegrees: z.literal([0, 90, 180, 270]),
  /** An RFC 6381 codec string, for example "avc1.64001f". */
  codec: z.string(),
  /** The value of the `com.android.capture.fps` tag. */
  captureFps: z.number().positive().nullable(),
  /** The presentation time of each displayed frame, strictly ascending. */
  frameTimesMs: z.array(z.number()).min(1),
});
export type ClipInfo = z.infer<typeof clipInfoSchema>;
