import { clampValue } from '../common/statistics';

export interface Point {
  x: number;
  y: number;
}
export interface Size {
  width: number;
  height: number;
}
/** The whole frame in the stage's coordinates. When zoomed, it is larger than the stage. */
export type FrameRect = Point & Size;

/** `center` is the frame point in the middle of the stage, so a zoom holds at any stage size. */
export interface Zoom {
  scale: number;
  center: Point;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, center: { x: 0.5, y: 0.5 } };
const MAX_ZOOM_SCALE = 8;

export function computeDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the direction in radians. */
export function computeDirection(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function offsetPoint(point: Point, direction: number, distance: number): Point {
  return {
    x: point.x + Math.cos(direction) * distance,
    y: point.y + Math.sin(direction) * distance,
  };
}

/** Returns the shorter rotation from the first arm to the second, from -π to π. */
export function computeSweep([first, vertex, second]: readonly Point[]): number {
  const difference = computeDirection(vertex, second) - computeDirection(vertex, first);
  return Math.atan2(Math.sin(difference), Math.cos(difference));
}

/** Measures in the clip's own pixels, so the result does not depend on the screen or the zoom. */
export function computeAngleDegrees(framePoints: readonly Point[], clipSize: Size): number {
  const clipRect = { x: 0, y: 0, width: clipSize.width, height: clipSize.height };
  const sweep = computeSweep(framePoints.map(point => toStagePoint(point, clipRect)));
  return (Math.abs(sweep) * 180) / Math.PI;
}

/** Centres a frame that is smaller than the stage, and leaves no gap beside a larger one. */
function computeFrameOffset(stageLength: number, frameLength: number, center: number): number {
  return frameLength <= stageLength
    ? (stageLength - frameLength) / 2
    : clampValue(stageLength / 2 - center * frameLength, stageLength - frameLength, 0);
}

export function computeFrameRect(stageSize: Size, clipSize: Size, zoom: Zoom): FrameRect {
  const scale =
    Math.min(stageSize.width / clipSize.width, stageSize.height / clipSize.height) * zoom.scale;
  const width = clipSize.width * scale;
  const height = clipSize.height * scale;
  return {
    x: computeFrameOffset(stageSize.width, width, zoom.center.x),
    y: computeFrameOffset(stageSize.height, height, zoom.center.y),
    width,
    height,
  };
}

export function toStagePoint(framePoint: Point, rect: FrameRect): Point {
  return { x: rect.x + framePoint.x * rect.width, y: rect.y + framePoint.y * rect.height };
}

/** The result is outside 0 to 1 for a point beside the frame. */
export function toFramePoint(stagePoint: Point, rect: FrameRect): Point {
  return { x: (stagePoint.x - rect.x) / rect.width, y: (stagePoint.y - rect.y) / rect.height };
}

/** One step of a pinch or a pan: the picture under `from` moves to `to`. */
export interface ZoomChange {
  from: Point;
  to: Point;
  scaleFactor: number;
}

export function applyZoomChange(
  zoom: Zoom,
  { from, to, scaleFactor }: ZoomChange,
  stageSize: Size,
  clipSize: Size,
): Zoom {
  const anchor = toFramePoint(from, computeFrameRect(stageSize, clipSize, zoom));
  const scale = clampValue(zoom.scale * scaleFactor, 1, MAX_ZOOM_SCALE);
  const { width, height } = computeFrameRect(stageSize, clipSize, { ...zoom, scale });
  return {
    scale,
    center: {
      x: anchor.x + (stageSize.width / 2 - to.x) / width,
      y: anchor.y + (stageSize.height / 2 - to.y) / height,
    },
  };
}
