import type { ReactNode } from 'react';
import { formatCount } from '../../domain/common/format';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useDrafts } from '../../hooks/video/useLocalClips';
import { Banner } from '../ui';

export function DraftsBanner(): ReactNode {
  const navigation = useAppNavigation();
  const draftCount = useDrafts().length;
  return (
    draftCount > 0 && (
      <Banner
        tone="amber"
        icon="video"
        message={`${formatCount(draftCount, 'clip')} saved on this phone and not sent yet.`}
        action={{ label: 'Review and upload', onPress: () => navigation.navigate('VideoReview') }}
      />
    )
  );
}
