import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';
import { validateComment } from '../../domain/analysis/comments';
import type { Video } from '../../domain/video/schemas';
import type { Playback } from '../../hooks/analysis/playback';
import { useAnnotationWrites } from '../../hooks/analysis/useAnnotations';
import type { CommentDraft } from '../../hooks/analysis/useCommentDraft';
import { useAction } from '../../hooks/common/useAction';
import { spacing } from '../../theme';
import {
  Button,
  Column,
  ConfirmationPrompt,
  DiscardGuard,
  ErrorBanner,
  Row,
  TextField,
  useToast,
} from '../ui';
import { DrawingToolbar } from './DrawingToolbar';

interface Props {
  video: Video;
  playback: Playback;
  draft: CommentDraft;
  onClose(): void;
}

export function CommentComposer({ video, playback, draft, onClose }: Props): ReactNode {
  const { target, editor } = draft;
  const initialText = target.kind === 'edit' ? target.comment.text : '';
  const [text, setText] = useState(initialText);
  // Only the message of the last save shows. A new one would resize the picture during drawing.
  const [submittedMessage, setSubmittedMessage] = useState<string | null>();
  const [isDiscardPromptOpen, setIsDiscardPromptOpen] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const inputRef = useRef<TextInput>(null);
  const showToast = useToast();
  const { saveComment } = useAnnotationWrites(video);

  const label = target.kind === 'reply' ? 'Reply' : 'Comment';
  const content = { text: text.trim(), drawings: editor.drawings };
  const validationMessage = validateComment(content);
  const hasChanges = content.text !== initialText || editor.history.length > 0;
  const save = useAction(async () => {
    setSubmittedMessage(validationMessage);
    if (!validationMessage) {
      await saveComment(target, content, playback.getAtMs());
      showToast(`${label} saved`);
      onClose();
    }
  });

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      // The keyboard shrinks this view. The field and its buttons are at the end.
      onLayout={() => inputRef.current?.isFocused() && scrollRef.current?.scrollToEnd()}
    >
      <DrawingToolbar draft={draft} />
      <Column gap="sm" style={styles.form}>
        <TextField
          ref={inputRef}
          multiline
          isLabelHidden
          label={label}
          placeholder={target.kind === 'reply' ? 'Write a reply' : 'Comment on this frame'}
          value={text}
          onChange={setText}
          errorMessage={validationMessage === submittedMessage ? validationMessage : undefined}
        />
        <ErrorBanner message={save.errorMessage} />
        <Row>
          <Button
            variant="secondary"
            label="Cancel"
            onPress={() => (hasChanges ? setIsDiscardPromptOpen(true) : onClose())}
          />
          <Button
            isFlexible
            label="Save"
            accessibilityLabel={`Save ${label.toLowerCase()}`}
            isPending={save.isPending}
            onPress={save.runAction}
          />
        </Row>
      </Column>
      <DiscardGuard hasChanges={hasChanges} />
      {isDiscardPromptOpen && (
        <ConfirmationPrompt
          title="Discard your changes?"
          message="What you wrote and drew here will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onClose={() => setIsDiscardPromptOpen(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md / 2, paddingVertical: spacing.sm },
  form: { paddingHorizontal: spacing.md / 2 },
});
