import { type ReactNode, useState } from 'react';
import { type Member, transferAcademyCallable } from '../../domain/academy/membership';
import { useAcademy } from '../../hooks/academy/useAcademy';
import { useAction } from '../../hooks/common/useAction';
import { useCallable } from '../../hooks/common/useCallable';
import { AppText, Button, ChoiceField, ErrorBanner, Sheet, useToast } from '../ui';

interface Props {
  coaches: readonly Member[];
  onClose(): void;
  onTransferred?(): void;
}

export function HandoverSheet({ coaches, onClose, onTransferred }: Props): ReactNode {
  const successorId = useAcademy().record?.successorId;
  const transferAcademy = useCallable(transferAcademyCallable);
  const showToast = useToast();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const candidates = coaches.filter(({ id }) => !successorId || id === successorId);
  const coach = candidates.find(({ id }) => id === (successorId ?? selectedId));
  const transfer = useAction(async ({ id, displayName }: Member) => {
    await transferAcademy({ coachId: id });
    showToast(`${displayName} is now the director`);
    onClose();
    onTransferred?.();
  });
  return (
    <Sheet title="Hand over the academy" onClose={onClose}>
      <AppText color="textSecondary">
        The new director sees every group and manages the members. You become a coach who sees only
        your own groups, and you can then leave. Only they can undo this.
      </AppText>
      <ChoiceField
        label="New director"
        options={candidates.map(({ id, displayName }) => ({ value: id, label: displayName }))}
        value={coach?.id}
        onChange={setSelectedId}
      />
      <ErrorBanner message={transfer.errorMessage} />
      <Button
        variant="destructive"
        label="Hand over"
        isDisabled={!coach}
        isPending={transfer.isPending}
        onPress={() => coach && transfer.runAction(coach)}
      />
    </Sheet>
  );
}
