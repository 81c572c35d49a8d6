import { clampValue, roundToDigits } from '../common/statistics';
import {
  computeDistance,
  type FrameRect,
  type Point,
  toFramePoint,
  toStagePoint,
} from './geometry';
import {
  type Drawing,
  type DrawingColor,
  type DrawingKind,
  MAX_DRAWING_COUNT,
  MAX_DRAWING_POINT_COUNT,
} from './schemas';

const HANDLE_TOUCH_RADIUS = 22;
/** Under half a pixel of a 4K frame. */
const COORDINATE_DIGITS = 4;

export type DrawingTool = DrawingKind | 'move';

interface Handle {
  drawingIndex: number;
  pointIndex: number;
}

export interface DrawingEditor {
  drawings: Drawing[];
  /** Earlier values of `drawings`, oldest first. */
  history: Drawing[][];
  tool: DrawingTool;
  color: DrawingColor;
  /** -1 without a drawing. */
  selectedIndex: number;
  /** `offset` runs from the finger to the handle, so that the handle does not jump under it. */
  drag: (Handle & { offset: Point }) | null;
}

export type DrawingAction =
  | { type: 'tap' | 'startDrag' | 'moveDrag'; stagePoint: Point; rect: FrameRect }
  | { type: 'endDrag' | 'cancelDrag' | 'undo' | 'deleteSelected' }
  | { type: 'selectTool'; tool: DrawingTool }
  | { type: 'selectColor'; color: DrawingColor };

export function createDrawingEditor(drawings: Drawing[]): DrawingEditor {
  const selectedIndex = drawings.length - 1;
  return { drawings, history: [], tool: 'move', color: 'amber', selectedIndex, drag: null };
}

export function isDrawingComplete({ kind, points }: Drawing): boolean {
  return points.length >= (kind === 'angle' ? 3 : 2);
}

/** A freehand stroke has one handle, which moves all of it. */
export function listHandlePoints({ kind, points }: Drawing): Point[] {
  return kind === 'freehand' ? points.slice(0, 1) : points;
}

/** Returns the nearest handle in reach. A touch that continues a drawing reaches none. */
export function findHandle(
  { drawings, tool }: DrawingEditor,
  stagePoint: Point,
  rect: FrameRect,
): Handle | undefined {
  if (tool === 'freehand' || !drawings.every(isDrawingComplete)) {
    return undefined;
  }
  return drawings
    .flatMap((drawing, drawingIndex) =>
      listHandlePoints(drawing).map((point, pointIndex) => ({
        drawingIndex,
        pointIndex,
        distance: computeDistance(stagePoint, toStagePoint(point, rect)),
      })),
    )
    .filter(({ distance }) => distance <= HANDLE_TOUCH_RADIUS)
    .sort((left, right) => left.distance - right.distance)[0];
}

function normalizePoint({ x, y }: Point): Point {
  return {
    x: roundToDigits(clampValue(x, 0, 1), COORDINATE_DIGITS),
    y: roundToDigits(clampValue(y, 0, 1), COORDINATE_DIGITS),
  };
}

/** Moves the first point to `target`, as far as every point stays inside the frame. */
function translatePoints(points: Point[], target: Point): Point[] {
  const [shiftX, shiftY] = (['x', 'y'] as const).map(axis => {
    const values = points.map(point => point[axis]);
    return clampValue(target[axis] - values[0], -Math.min(...values), 1 - Math.max(...values));
  });
  return points.map(({ x, y }) => normalizePoint({ x: x + shiftX, y: y + shiftY }));
}

function downsamplePoints(points: Point[]): Point[] {
  const length = Math.min(points.length, MAX_DRAWING_POINT_COUNT);
  const stride = (points.length - 1) / Math.max(1, length - 1);
  return Array.from({ length }, (_, index) => points[Math.round(index * stride)]);
}

function pushHistory(editor: DrawingEditor): DrawingEditor {
  return { ...editor, history: [...editor.history, editor.drawings] };
}

function replaceDrawings(editor: DrawingEditor, drawings: Drawing[]): DrawingEditor {
  return { ...editor, drawings, selectedIndex: drawings.length - 1, drag: null };
}

function updateSelected(
  editor: DrawingEditor,
  getChanges: (drawing: Drawing) => Partial<Drawing>,
): DrawingEditor {
  const drawings = editor.drawings.map((drawing, index) =>
    index === editor.selectedIndex ? { ...drawing, ...getChanges(drawing) } : drawing,
  );
  return { ...editor, drawings };
}

function appendPoint(editor: DrawingEditor, point: Point): DrawingEditor {
  return updateSelected(editor, ({ points }) => ({ points: [...points, normalizePoint(point)] }));
}

/** Continues the unfinished drawing, or starts one. A drag also adds the point that it will move. */
function addPoint(editor: DrawingEditor, point: Point, isDrag: boolean): DrawingEditor {
  const { drawings, tool, color } = editor;
  let next = pushHistory(editor);
  if (drawings.every(isDrawingComplete)) {
    if (
      tool === 'move' ||
      (tool === 'freehand' && !isDrag) ||
      drawings.length >= MAX_DRAWING_COUNT
    ) {
      return editor;
    }
    const points = isDrag ? [normalizePoint(point)] : [];
    next = replaceDrawings(next, [...drawings, { kind: tool, color, points }]);
  }
  next = appendPoint(next, point);
  const drawingIndex = next.selectedIndex;
  const pointIndex = next.drawings[drawingIndex].points.length - 1;
  return { ...next, drag: isDrag ? { drawingIndex, pointIndex, offset: { x: 0, y: 0 } } : null };
}

function startTouch(
  editor: DrawingEditor,
  stagePoint: Point,
  rect: FrameRect,
  isDrag: boolean,
): DrawingEditor {
  const point = toFramePoint(stagePoint, rect);
  const handle = findHandle(editor, stagePoint, rect);
  if (!handle) {
    return addPoint(editor, point, isDrag);
  }
  const { x, y } = editor.drawings[handle.drawingIndex].points[handle.pointIndex];
  const next = { ...editor, selectedIndex: handle.drawingIndex };
  return isDrag
    ? { ...pushHistory(next), drag: { ...handle, offset: { x: x - point.x, y: y - point.y } } }
    : next;
}

function moveDrag(editor: DrawingEditor, point: Point): DrawingEditor {
  const { drag, tool } = editor;
  if (!drag) {
    return editor;
  }
  if (tool === 'freehand') {
    return appendPoint(editor, point);
  }
  const target = normalizePoint({ x: point.x + drag.offset.x, y: point.y + drag.offset.y });
  return updateSelected(editor, ({ kind, points }) => ({
    points:
      drag.pointIndex === 0 && (kind === 'circle' || kind === 'freehand')
        ? translatePoints(points, target)
        : points.map((current, index) => (index === drag.pointIndex ? target : current)),
  }));
}

function undoChange(editor: DrawingEditor): DrawingEditor {
  const drawings = editor.history.at(-1) ?? editor.drawings;
  const tool = drawings.find(drawing => !isDrawingComplete(drawing))?.kind ?? editor.tool;
  return { ...replaceDrawings(editor, drawings), tool, history: editor.history.slice(0, -1) };
}

export function applyDrawingAction(editor: DrawingEditor, action: DrawingAction): DrawingEditor {
  switch (action.type) {
    case 'tap':
    case 'startDrag':
      return startTouch(editor, action.stagePoint, action.rect, action.type === 'startDrag');
    case 'moveDrag':
      return moveDrag(editor, toFramePoint(action.stagePoint, action.rect));
    case 'endDrag':
      return updateSelected({ ...editor, drag: null }, ({ points }) => ({
        points: downsamplePoints(points),
      }));
    case 'cancelDrag':
      return editor.drag ? undoChange(editor) : editor;
    case 'undo':
      return undoChange(editor);
    case 'deleteSelected':
      return replaceDrawings(
        pushHistory(editor),
        editor.drawings.filter((_, index) => index !== editor.selectedIndex),
      );
    case 'selectTool':
      return {
        ...replaceDrawings(editor, editor.drawings.filter(isDrawingComplete)),
        tool: action.tool,
      };
    case 'selectColor': {
      const { color } = action;
      // With a drawing tool, the colour is for the next drawing.
      return editor.tool === 'move' && editor.drawings.length > 0
        ? updateSelected({ ...pushHistory(editor), color }, () => ({ color }))
        : { ...editor, color };
    }
  }
}
