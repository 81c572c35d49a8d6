import { type ReactNode, useState } from 'react';
import type { Video } from '../../domain/video/schemas';
import { canDeleteVideo } from '../../domain/video/videos';
import { useAccount } from '../../hooks/common/useAccount';
import { useAction } from '../../hooks/common/useAction';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useLocalClip } from '../../hooks/video/useLocalClips';
import { useVideoActions } from '../../hooks/video/useVideoActions';
import { Button, ErrorBanner, IconButton, Sheet } from '../ui';
import { DeleteVideoPrompt } from './DeleteVideoPrompt';
import { StrokeField } from './StrokeField';

const MORE_ICON = {
  path: [5, 12, 19].map(x => `M${x - 1} 12a1 1 0 1 0 2 0a1 1 0 1 0-2 0`).join(''),
  isFilled: true,
};
const DOWNLOAD_ICON = { path: 'M12 4v11M7.5 10.5 12 15l4.5-4.5M5 19.5h14' };

function VideoOptions({ video }: { video: Video }): ReactNode {
  const { userId } = useAccount();
  const actions = useVideoActions();
  const isStored = useLocalClip(video.id) !== undefined;
  const strokeChange = useAction(actions.changeStroke);
  const sharing = useAction(actions.shareVideo);
  const download = useAction(actions.storeLocalCopy);
  const isUploaded = video.status === 'ready';
  return (
    <>
      {video.ownerId === userId && (
        <StrokeField
          value={video.strokeType}
          onChange={strokeType => strokeChange.runAction(video, strokeType)}
        />
      )}
      <ErrorBanner
        message={sharing.errorMessage ?? download.errorMessage ?? strokeChange.errorMessage}
      />
      <Button
        variant="secondary"
        icon="share"
        label="Share clip"
        isPending={sharing.isPending}
        isDisabled={download.isPending || !(isStored || isUploaded)}
        onPress={() => sharing.runAction(video)}
      />
      <Button
        variant="secondary"
        icon={isStored ? 'check' : DOWNLOAD_ICON}
        label={isStored ? 'Saved for offline' : 'Save for offline'}
        isPending={download.isPending}
        isDisabled={sharing.isPending || isStored || !isUploaded}
        onPress={() => download.runAction(video)}
      />
    </>
  );
}

/** The header controls of a screen about one video. A deletion closes that screen. */
export function VideoActions({ video }: { video: Video }): ReactNode {
  const { userId } = useAccount();
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'options' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      {canDeleteVideo(video, userId) && (
        <IconButton
          icon="trash"
          color="textSecondary"
          label="Delete"
          onPress={() => setOpenSheet('deletion')}
        />
      )}
      <IconButton icon={MORE_ICON} label="Video options" onPress={() => setOpenSheet('options')} />
      {openSheet === 'options' && (
        <Sheet title="Video options" onClose={closeSheet}>
          <VideoOptions video={video} />
        </Sheet>
      )}
      {openSheet === 'deletion' && (
        <DeleteVideoPrompt video={video} onDeleted={navigation.goBack} onClose={closeSheet} />
      )}
    </>
  );
}
