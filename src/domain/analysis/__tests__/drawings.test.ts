import fc from 'fast-check';
import { validateComment } from '../comments';
import { applyDrawingAction, createDrawingEditor, isDrawingComplete } from '../drawingEditor';
import {
  applyZoomChange,
  computeAngleDegrees,
  computeFrameRect,
  INITIAL_ZOOM,
  offsetPoint,
  toFramePoint,
  toStagePoint,
} from '../geometry';
import { MAX_DRAWING_COUNT, videoCommentsCollection } from '../schemas';

const RECT = { x: 0, y: 0, width: 1000, height: 1000 };
const buildTouch = (type, x, y, rect = RECT) => ({ type, stagePoint: { x, y }, rect });
const buildToolChange = tool => ({ type: 'selectTool', tool });
const buildDrag = (start, ...moves) => [
  buildTouch('startDrag', ...start),
  ...moves.map(move => buildTouch('moveDrag', ...move)),
  { type: 'endDrag' },
];
const runActions = (...actions) =>
  actions.flat(Infinity).reduce(applyDrawingAction, createDrawingEditor([]));
const listPoints = ({ drawings }) => drawings.map(({ points }) => points.map(({ x, y }) => [x, y]));
const line = [buildToolChange('line'), buildDrag([100, 100], [500, 500])];

test('a tapped angle reads the same at any stage size, zoom and clip rotation', () => {
  const sizes = fc.record({
    width: fc.integer({ min: 150, max: 1300 }),
    height: fc.integer({ min: 150, max: 1300 }),
  });
  const clipSizes = fc.constantFrom({ width: 1920, height: 1080 }, { width: 1080, height: 1920 });
  fc.assert(
    fc.property(
      sizes,
      clipSizes,
      fc.integer({ min: 1, max: 8 }),
      fc.nat(359),
      fc.nat(180),
      (stageSize, clipSize, scale, startDegrees, expectedDegrees) => {
        const rect = computeFrameRect(stageSize, clipSize, { ...INITIAL_ZOOM, scale });
        const vertex = { x: 500, y: 500 };
        const [first, second] = [startDegrees, startDegrees + expectedDegrees].map(degrees =>
          offsetPoint(vertex, (degrees * Math.PI) / 180, 400),
        );
        const taps = [first, vertex, second]
          .map(({ x, y }) => toStagePoint({ x: x / clipSize.width, y: y / clipSize.height }, rect))
          .map(({ x, y }) => buildTouch('tap', x, y, rect));
        const [{ points }] = runActions(buildToolChange('angle'), taps).drawings;
        expect(Math.abs(computeAngleDegrees(points, clipSize) - expectedDegrees)).toBeLessThan(0.1);
      },
    ),
    { seed: 1 },
  );
});

test('a pinch keeps the picture under the fingers, and a pan stops at the edge', () => {
  const sizes = [
    { width: 400, height: 300 },
    { width: 800, height: 600 },
  ];
  const focus = { x: 100, y: 60 };
  const zoom = applyZoomChange(INITIAL_ZOOM, { from: focus, to: focus, scaleFactor: 3 }, ...sizes);
  expect(toFramePoint(focus, computeFrameRect(...sizes, zoom))).toEqual({
    x: expect.closeTo(0.25),
    y: expect.closeTo(0.2),
  });
  const pannedZoom = applyZoomChange(
    zoom,
    { from: focus, to: { x: 9000, y: 9000 }, scaleFactor: 1 },
    ...sizes,
  );
  expect(computeFrameRect(...sizes, pannedZoom)).toMatchObject({ x: 0, y: 0 });
});

test('a handle follows the finger without jumping, and undo restores each step', () => {
  const actions = [line, buildDrag([510, 500], [610, 700])];
  expect(listPoints(runActions(actions))).toEqual([
    [
      [0.1, 0.1],
      [0.6, 0.7],
    ],
  ]);
  expect(runActions(actions, { type: 'undo' }).drawings).toEqual(runActions(line).drawings);
  expect(runActions(actions, { type: 'undo' }, { type: 'undo' }).drawings).toEqual([]);
});

test("a circle's centre moves it without changing its radius", () => {
  const editor = runActions(
    buildToolChange('circle'),
    buildDrag([500, 500], [600, 500]),
    buildDrag([500, 500], [990, 200]),
  );
  expect(listPoints(editor)).toEqual([
    [
      [0.9, 0.2],
      [1, 0.2],
    ],
  ]);
});

test('a second finger cancels the stroke that the first began', () => {
  const editor = runActions(
    buildToolChange('arrow'),
    buildTouch('startDrag', 1, 1),
    { type: 'cancelDrag' },
    buildTouch('moveDrag', 90, 90),
  );
  expect(editor).toMatchObject({ drawings: [], history: [] });
});

test('a colour applies to the next drawing, or with the move tool to the selected one', () => {
  const colorChange = { type: 'selectColor', color: 'red' };
  expect(runActions(line, colorChange).drawings[0].color).toBe('amber');
  expect(runActions(line, buildToolChange('move'), colorChange).drawings[0].color).toBe('red');
});

test('an unfinished angle blocks the save', () => {
  const { drawings } = runActions(buildToolChange('angle'), buildDrag([1, 1], [200, 200]));
  expect(validateComment({ text: 'Knee', drawings })).toContain('Finish your last drawing');
});

test('any sequence of touches gives drawings that the schema accepts', () => {
  const coordinate = fc.integer({ min: -200, max: 1200 });
  const point = fc.tuple(coordinate, coordinate);
  const action = fc.oneof(
    fc.constantFrom('move', 'line', 'arrow', 'circle', 'freehand', 'angle').map(buildToolChange),
    fc.constantFrom(
      { type: 'undo' },
      { type: 'deleteSelected' },
      { type: 'selectColor', color: 'red' },
    ),
    point.map(([x, y]) => buildTouch('tap', x, y)),
    {
      weight: 2,
      arbitrary: fc
        .array(point, { minLength: 2, maxLength: 150, size: 'max' })
        .map(points => buildDrag(...points)),
    },
  );
  fc.assert(
    fc.property(fc.array(action, { maxLength: 5 * MAX_DRAWING_COUNT, size: 'max' }), actions => {
      const { drawings } = runActions(actions);
      expect(drawings.slice(0, -1).every(isDrawingComplete)).toBe(true);
      expect(
        videoCommentsCollection.schema.shape.drawings.safeParse(drawings.filter(isDrawingComplete))
          .error,
      ).toBeUndefined();
    }),
    { seed: 1, numRuns: 60 },
  );
});
