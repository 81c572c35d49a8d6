import { z } from 'zod';
import { defineCollection, idSchema, instantSchema, type RecordOf } from '../common/records';

export const strokeTypeSchema = z.enum(['forehand', 'backhand', 'serve', 'footwork']);
export type StrokeType = z.infer<typeof strokeTypeSchema>;

export const STROKE_LABELS: Record<StrokeType, string> = {
  forehand: 'Forehand',
  backhand: 'Backhand',
  serve: 'Serve',
  footwork: 'Footwork',
};

export const clipContentTypeSchema = z.enum(['video/mp4', 'video/quicktime']);
export type ClipContentType = z.infer<typeof clipContentTypeSchema>;

/** The fields of a video that the server derives from its comments. */
const feedbackSummarySchema = z.object({
  /** Counts the comments of everyone but the player. */
  feedbackCount: z.int().nonnegative(),
  needsFeedback: z.boolean(),
  lastFeedbackAt: instantSchema.nullable(),
  /** The time of the player's latest comment. */
  lastReplyAt: instantSchema.nullable(),
});
export type FeedbackSummary = z.infer<typeof feedbackSummarySchema>;

/** `videos/{playerId}_{randomId}`. No id or key names the uploader, whose account can end first. */
export const videoSchema = z.object({
  playerId: idSchema,
  ownerId: idSchema,
  strokeType: strokeTypeSchema,
  objectKey: z.string(),
  thumbKey: z.string(),
  contentType: clipContentTypeSchema,
  byteCount: z.int().positive(),
  durationSec: z.number().nonnegative(),
  status: z.enum(['uploading', 'ready', 'failed']),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** The server's copy of the player's staff, for the list across players. */
  staffIds: z.array(idSchema),
  ...feedbackSummarySchema.shape,
});
export type Video = RecordOf<typeof videoSchema>;
export type VideoFields = z.output<typeof videoSchema>;

export const videosCollection = defineCollection('videos', videoSchema);
