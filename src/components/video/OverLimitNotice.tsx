import type { ReactNode } from 'react';
import type { Video } from '../../domain/video/schemas';
import { useAction } from '../../hooks/common/useAction';
import { useVideoActions } from '../../hooks/video/useVideoActions';
import { Banner, ErrorBanner } from '../ui';

/** Exports a recording that cannot be uploaded through the share sheet, which can save it. */
export function OverLimitNotice({ video }: { video: Video }): ReactNode {
  const { runAction, errorMessage } = useAction(useVideoActions().shareVideo);
  return (
    <>
      <Banner
        tone="amber"
        title="Too long to upload"
        message="Save a copy, trim it on your phone, then choose the shorter clip."
        action={{ label: 'Save a copy', onPress: () => runAction(video) }}
      />
      <ErrorBanner message={errorMessage} />
    </>
  );
}
