import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ASSESSMENT_TEMPLATES } from '../../data/assessmentTemplates';
import type { ItemScores, TemplateId } from '../../domain/groupAssessments/schemas';
import { colors, radii, spacing } from '../../theme';
import { AppText, Avatar, Button, Card, Column, Row, Touchable } from '../ui';

interface Props {
  displayName: string;
  /** For example "Player 2 of 8". */
  caption: string;
  template: TemplateId;
  scores: ItemScores | undefined;
  itemIndex: number;
  onSelectItem(itemIndex: number): void;
  onClear(): void;
}

export function PlayerScoreCard({
  displayName,
  caption,
  template,
  scores,
  itemIndex,
  onSelectItem,
  onClear,
}: Props): ReactNode {
  return (
    <Card tint="slate">
      <Row gap="md">
        <Avatar displayName={displayName} tone="green" />
        <Column isFlexible gap="none">
          <AppText variant="heading">{displayName}</AppText>
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        </Column>
        {scores && <Button variant="text" label="Clear" onPress={onClear} />}
      </Row>
      <Column gap="none" role="radiogroup" aria-label="Item to score">
        {ASSESSMENT_TEMPLATES[template].items.map(({ id, label, hint }, index) => (
          <Touchable
            key={id}
            role="radio"
            aria-label={`${label}: ${scores?.[id] ?? 'not scored'}`}
            aria-checked={index === itemIndex}
            onPress={() => onSelectItem(index)}
            style={[styles.item, index === itemIndex && styles.activeItem]}
          >
            <Column isFlexible gap="none">
              <AppText variant="bodyStrong">{label}</AppText>
              <AppText variant="caption" color="textMuted">
                {hint}
              </AppText>
            </Column>
            <AppText variant="title" color={scores?.[id] ? 'text' : 'textMuted'}>
              {scores?.[id] ?? '–'}
            </AppText>
          </Touchable>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  activeItem: { borderColor: colors.accent, backgroundColor: colors.accentFill },
});
