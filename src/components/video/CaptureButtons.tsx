import { type ReactNode, useState } from 'react';
import { getLimitMessage } from '../../domain/clip/limits';
import { formatCount } from '../../domain/common/format';
import type { ClipOrigin } from '../../domain/video/picker';
import { useAction } from '../../hooks/common/useAction';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useCaptureStroke } from '../../hooks/video/useCapture';
import { useDraftActions } from '../../hooks/video/useDraftActions';
import { useDrafts } from '../../hooks/video/useLocalClips';
import { Button, ErrorBanner, Row } from '../ui';

interface Props {
  playerId: string;
  cameraLabel: string;
  onDraftAdded(): void;
}

export function CaptureButtons({ playerId, cameraLabel, onDraftAdded }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { addDraft } = useDraftActions();
  const [strokeType] = useCaptureStroke();
  const drafts = useDrafts();
  const draftCount = drafts.length;
  // A coach learns of an over-limit recording while that player can still be filmed again.
  const limitMessage = draftCount > 0 ? getLimitMessage(drafts[draftCount - 1]) : null;
  const [activeOrigin, setActiveOrigin] = useState<ClipOrigin>();
  const { runAction, isPending, errorMessage } = useAction(async (origin: ClipOrigin) => {
    setActiveOrigin(origin);
    if (await addDraft(origin, { playerId, strokeType })) {
      onDraftAdded();
    }
  });
  return (
    <>
      <ErrorBanner message={errorMessage ?? limitMessage} />
      <Row align="stretch">
        <Button
          isFlexible
          variant="secondary"
          label="Choose a clip"
          isPending={isPending && activeOrigin === 'library'}
          onPress={() => runAction('library')}
        />
        {draftCount > 0 && (
          <Button
            isFlexible
            variant="secondary"
            label={`Review ${formatCount(draftCount, 'clip')}`}
            isDisabled={isPending}
            onPress={() => navigation.navigate('VideoReview')}
          />
        )}
      </Row>
      <Button
        icon="video"
        label={cameraLabel}
        isPending={isPending && activeOrigin === 'camera'}
        onPress={() => runAction('camera')}
      />
    </>
  );
}
