import { useRef } from 'react';
import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { findHandle } from '../../domain/analysis/drawingEditor';
import type { FrameRect, Point, ZoomChange } from '../../domain/analysis/geometry';
import type { CommentDraft } from './useCommentDraft';

/** A touch that moves further than this is a drag, not a tap. */
const DRAG_THRESHOLD = 6;
/** Placing a point on a joint takes longer than an ordinary tap. */
const MAX_TAP_DURATION_MS = 5000;

interface Options {
  rect: FrameRect;
  draft: CommentDraft | null;
  onZoomChange(change: ZoomChange): void;
  /** Called for a tap when there is no draft. */
  onTap(): void;
}

/** Two fingers zoom and move the picture. One finger draws, drags a handle or moves the picture. */
export function useStageGesture({ rect, draft, onZoomChange, onTap }: Options): ComposedGesture {
  const touch = useRef({
    mode: 'none' as 'none' | 'draw' | 'pan' | 'pinch',
    lastPoint: { x: 0, y: 0 },
  }).current;

  function movePicture(to: Point, scaleFactor: number): void {
    onZoomChange({ from: touch.lastPoint, to, scaleFactor });
    touch.lastPoint = to;
  }

  function handleDrag({ x, y }: Point): void {
    if (touch.mode === 'draw') {
      draft?.dispatchAction({ type: 'moveDrag', stagePoint: { x, y }, rect });
    } else if (touch.mode === 'pan') {
      movePicture({ x, y }, 1);
    }
  }

  const pan = usePanGesture({
    maxPointers: 1,
    minDistance: DRAG_THRESHOLD,
    onBegin: ({ x, y }) => {
      touch.mode = 'none';
      touch.lastPoint = { x, y };
    },
    onActivate: event => {
      if (touch.mode === 'pinch') {
        return;
      }
      const stagePoint = touch.lastPoint;
      if (draft && (draft.editor.tool !== 'move' || findHandle(draft.editor, stagePoint, rect))) {
        touch.mode = 'draw';
        draft.dispatchAction({ type: 'startDrag', stagePoint, rect });
      } else {
        touch.mode = 'pan';
      }
      handleDrag(event);
    },
    onUpdate: handleDrag,
    onDeactivate: ({ canceled }) =>
      draft?.dispatchAction({ type: canceled ? 'cancelDrag' : 'endDrag' }),
  });
  const pinch = usePinchGesture({
    onActivate: ({ focalX, focalY }) => {
      touch.mode = 'pinch';
      touch.lastPoint = { x: focalX, y: focalY };
      draft?.dispatchAction({ type: 'cancelDrag' });
    },
    onUpdate: ({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers === 2) {
        movePicture({ x: focalX, y: focalY }, scaleChange);
      }
    },
  });
  const tap = useTapGesture({
    maxDistance: DRAG_THRESHOLD,
    maxDuration: MAX_TAP_DURATION_MS,
    onActivate: ({ x, y }) => {
      if (touch.mode !== 'none') {
        return;
      }
      if (draft) {
        draft.dispatchAction({ type: 'tap', stagePoint: { x, y }, rect });
      } else {
        onTap();
      }
    },
  });
  return useSimultaneousGestures(pan, pinch, tap);
}
