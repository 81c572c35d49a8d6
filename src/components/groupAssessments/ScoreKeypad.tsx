import type { ReactNode } from 'react';
import { MAX_ITEM_SCORE } from '../../domain/groupAssessments/schemas';
import { AppText, Button, Chip, Column, type LabelledAction, Row } from '../ui';

const SCORES = Array.from({ length: MAX_ITEM_SCORE }, (_, index) => index + 1);

interface Props {
  /** Names the player and the item, which can be scrolled out of view. */
  prompt: string;
  skipAction: LabelledAction;
  onScore(score: number): void;
}

export function ScoreKeypad({ prompt, skipAction, onScore }: Props): ReactNode {
  return (
    <Column gap="none">
      <Row justify="space-between">
        <AppText variant="bodyStrong" aria-live="polite">
          {prompt}
        </AppText>
        <Button variant="text" {...skipAction} />
      </Row>
      <Row isWrapping>
        {SCORES.map(score => (
          <Chip
            key={score}
            layout="grid"
            label={String(score)}
            accessibilityLabel={`${score} for ${prompt}`}
            onPress={() => onScore(score)}
          />
        ))}
      </Row>
    </Column>
  );
}
