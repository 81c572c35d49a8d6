import { type ReactNode, useState } from 'react';
import { useAction } from '../../hooks/common/useAction';
import { AppText, Button, ErrorBanner, Sheet } from '../ui';

interface Props {
  onEdit(): void;
  onDelete(): Promise<void>;
  onClose(): void;
}

/** Confirms a deletion in the same sheet, because iOS presents no modal while another is closing. */
export function CommentOptionsSheet({ onEdit, onDelete, onClose }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(() => onDelete().then(onClose));
  return (
    <Sheet title={isConfirming ? 'Delete your comment?' : 'Your comment'} onClose={onClose}>
      {isConfirming ? (
        <>
          <AppText color="textSecondary">
            Its text and drawings are removed for everyone. Replies to it stay.
          </AppText>
          <ErrorBanner message={deletion.errorMessage} />
          <Button
            variant="destructive"
            label="Delete"
            isPending={deletion.isPending}
            onPress={deletion.runAction}
          />
          <Button variant="secondary" label="Cancel" onPress={onClose} />
        </>
      ) : (
        <>
          <Button variant="secondary" icon="edit" label="Edit comment" onPress={onEdit} />
          <Button
            variant="destructive"
            icon="trash"
            label="Delete comment"
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
    </Sheet>
  );
}
