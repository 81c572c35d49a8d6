import type { ReactNode } from 'react';
import type { ParentAssessment } from '../../domain/assistant/parentAssessment';
import { useGuidance } from '../../hooks/assistant/useParentAssessments';
import { Banner, Card, Shimmer } from '../ui';
import { ReplyText } from './ReplyText';

export function GuidanceCard({ assessment }: { assessment: ParentAssessment }): ReactNode {
  const { guidance, isWaitingForNetwork, errorMessage, retryGuidance } = useGuidance(assessment);
  if (guidance !== null) {
    return (
      <Card>
        <ReplyText text={guidance} />
      </Card>
    );
  }
  if (isWaitingForNetwork) {
    return (
      <Banner
        icon="offline"
        title="Your answers are saved"
        message="Open this result when you're back online to get your guidance."
      />
    );
  }
  if (errorMessage) {
    return (
      <Banner
        tone="amber"
        title="Your answers are saved"
        message={errorMessage}
        action={{ label: 'Retry', onPress: retryGuidance }}
      />
    );
  }
  return <Shimmer heights={[140]} />;
}
