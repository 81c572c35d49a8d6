import type { ReactNode } from 'react';
import type { Video } from '../../domain/video/schemas';
import { useVideoActions } from '../../hooks/video/useVideoActions';
import { ConfirmationPrompt, useToast } from '../ui';

interface Props {
  video: Video;
  onDeleted?(): void;
  onClose(): void;
}

export function DeleteVideoPrompt({ video, onDeleted, onClose }: Props): ReactNode {
  const { deleteVideo } = useVideoActions();
  const showToast = useToast();
  return (
    <ConfirmationPrompt
      title="Delete this video?"
      message="The clip, its comments and its drawings are removed for everyone. This can't be undone."
      confirmLabel="Delete video"
      onConfirm={async () => {
        await deleteVideo(video);
        showToast('Video deleted');
        onDeleted?.();
      }}
      onClose={onClose}
    />
  );
}
