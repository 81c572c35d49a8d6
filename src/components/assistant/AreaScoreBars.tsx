import type { ReactNode } from 'react';
import { PARENT_AREA_LABELS } from '../../data/parentQuestionnaire';
import { type AreaScores, PARENT_AREAS } from '../../domain/assistant/parentAssessment';
import { AppText, Column, ProgressBar, Row } from '../ui';

export function AreaScoreBars({ areaScores }: { areaScores: AreaScores }): ReactNode {
  return PARENT_AREAS.map(area => (
    <Column key={area} gap="xs" testID={`area-${area}`}>
      <Row justify="space-between">
        <AppText>{PARENT_AREA_LABELS[area]}</AppText>
        <AppText variant="bodyStrong">{`${areaScores[area].toFixed(1)} of 5`}</AppText>
      </Row>
      <ProgressBar fraction={areaScores[area] / 5} />
    </Column>
  ));
}
