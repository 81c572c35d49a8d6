import {
  computeDirection,
  computeDistance,
  computeSweep,
  offsetPoint,
  type Point,
} from './geometry';
import type { DrawingKind } from './schemas';

const ARROW_HEAD_LENGTH = 13;
const ARROW_HEAD_RADIANS = 0.5;
const ANGLE_ARC_RADIUS = 18;
const ANGLE_LABEL_DISTANCE = 34;

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function buildPolyline(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

function buildArc(center: Point, radius: number, startDirection: number, sweep: number): string {
  const start = formatPoint(offsetPoint(center, startDirection, radius));
  const end = formatPoint(offsetPoint(center, startDirection + sweep, radius));
  return `M${start}A${radius} ${radius} 0 0 ${sweep > 0 ? 1 : 0} ${end}`;
}

/** Returns the SVG path of a drawing whose points are in stage coordinates. It can be unfinished. */
export function buildDrawingPath(kind: DrawingKind, points: readonly Point[]): string {
  const [first, second, third] = points;
  if (kind === 'circle' && second) {
    const radius = computeDistance(first, second);
    return [0, 1, 2, 3]
      .map(quadrant => buildArc(first, radius, (quadrant * Math.PI) / 2, Math.PI / 2))
      .join('');
  }
  if (kind === 'arrow' && second) {
    const [left, right] = [-ARROW_HEAD_RADIANS, ARROW_HEAD_RADIANS].map(rotation =>
      offsetPoint(second, computeDirection(second, first) + rotation, ARROW_HEAD_LENGTH),
    );
    return buildPolyline(points) + buildPolyline([left, second, right]);
  }
  if (kind === 'angle' && third) {
    const armLength = Math.min(computeDistance(second, first), computeDistance(second, third));
    const radius = Math.min(ANGLE_ARC_RADIUS, armLength / 2);
    const arc = buildArc(second, radius, computeDirection(second, first), computeSweep(points));
    return buildPolyline(points) + arc;
  }
  return buildPolyline(points);
}

/** Returns a point outside the angle, where the reading does not cover the limb that it measures. */
export function getAngleLabelPoint(points: readonly Point[]): Point {
  const [first, vertex] = points;
  const bisector = computeDirection(vertex, first) + computeSweep(points) / 2;
  return offsetPoint(vertex, bisector, -ANGLE_LABEL_DISTANCE);
}
