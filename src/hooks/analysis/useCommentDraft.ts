import { useCallback, useState } from 'react';
import type { CommentTarget } from '../../domain/analysis/comments';
import {
  applyDrawingAction,
  createDrawingEditor,
  type DrawingAction,
  type DrawingEditor,
} from '../../domain/analysis/drawingEditor';
import type { Playback } from './playback';

/** The part of an unsaved comment that the stage and the composer share. */
export interface CommentDraft {
  target: CommentTarget;
  editor: DrawingEditor;
  dispatchAction(action: DrawingAction): void;
}

interface CommentDraftControls {
  draft: CommentDraft | null;
  openDraft(target: CommentTarget): void;
  closeDraft(): void;
}

export function useCommentDraft(playback: Playback): CommentDraftControls {
  const [draft, setDraft] = useState<CommentDraft | null>(null);
  const openDraft = useCallback(
    (target: CommentTarget) => {
      if (target.kind === 'new') {
        playback.stopPlayback();
      } else {
        playback.showTime(target.kind === 'edit' ? target.comment.atMs : target.thread.atMs);
      }
      setDraft({
        target,
        editor: createDrawingEditor(target.kind === 'edit' ? target.comment.drawings : []),
        dispatchAction: action =>
          setDraft(
            current =>
              current && { ...current, editor: applyDrawingAction(current.editor, action) },
          ),
      });
    },
    [playback],
  );
  return { draft, openDraft, closeDraft: () => setDraft(null) };
}
