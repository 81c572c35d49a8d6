import { z } from 'zod';
import { defineCollection, idSchema, instantSchema, type RecordOf } from '../common/records';

export const MAX_COMMENT_LENGTH = 1000;
export const MAX_DRAWING_COUNT = 12;
export const MAX_DRAWING_POINT_COUNT = 120;

/** Fractions of the displayed (rotated) frame's width and height, from its top left corner. */
const framePointSchema = z.object({ x: z.number().min(0).max(1), y: z.number().min(0).max(1) });

const drawingColorSchema = z.enum(['amber', 'red', 'green', 'water', 'text']);
export type DrawingColor = z.infer<typeof drawingColorSchema>;

/**
 * The points are: for a line or an arrow, start and end; for a circle, the centre and a point on it;
 * for an angle, the end of one arm, the vertex and the end of the other arm.
 */
const drawingSchema = z
  .object({
    kind: z.enum(['line', 'arrow', 'circle', 'freehand', 'angle']),
    color: drawingColorSchema,
    points: z.array(framePointSchema).min(2).max(MAX_DRAWING_POINT_COUNT),
  })
  .refine(
    ({ kind, points }) => kind === 'freehand' || points.length === (kind === 'angle' ? 3 : 2),
  );
export type Drawing = z.infer<typeof drawingSchema>;
export type DrawingKind = Drawing['kind'];

const annotationFields = {
  videoId: idSchema,
  playerId: idSchema,
  /** Null once the author's account is deleted. */
  authorId: idSchema.nullable(),
  /** The frame's presentation time, rounded down. */
  atMs: z.int().min(0).max(61_000),
  updatedAt: instantSchema,
};

/** `videoComments/{playerId}_{random}`. The author's name comes from the player's summary. */
const videoCommentSchema = z.object({
  ...annotationFields,
  /** The comment that this one replies to. A reply has the same `atMs`. */
  parentId: idSchema.nullable(),
  /** Empty only if there is a drawing. */
  text: z.string().max(MAX_COMMENT_LENGTH),
  drawings: z.array(drawingSchema).max(MAX_DRAWING_COUNT),
  createdAt: instantSchema,
});
export type VideoComment = RecordOf<typeof videoCommentSchema>;
export const videoCommentsCollection = defineCollection('videoComments', videoCommentSchema);

const phaseSchema = z.enum([
  'start',
  'release',
  'loading',
  'cocking',
  'acceleration',
  'contact',
  'deceleration',
  'finish',
  'ready',
  'unitTurn',
  'backswing',
  'forwardSwing',
  'followThrough',
  'splitStep',
  'firstStep',
  'run',
  'adjustingSteps',
  'recovery',
]);
export type Phase = z.infer<typeof phaseSchema>;

/** `phaseMarkers/{playerId}_{random}`. Of several markers for one phase, the latest counts. */
const phaseMarkerSchema = z.object({ ...annotationFields, phase: phaseSchema });
export type PhaseMarker = RecordOf<typeof phaseMarkerSchema>;
export const phaseMarkersCollection = defineCollection('phaseMarkers', phaseMarkerSchema);
