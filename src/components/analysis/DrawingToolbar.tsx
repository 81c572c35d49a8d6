import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { DrawingEditor, DrawingTool } from '../../domain/analysis/drawingEditor';
import { type DrawingColor, MAX_DRAWING_COUNT } from '../../domain/analysis/schemas';
import type { CommentDraft } from '../../hooks/analysis/useCommentDraft';
import { colors, radii } from '../../theme';
import { AppText, Column, Icon, IconButton, Row, toChoiceOptions, Touchable } from '../ui';
import { ANALYSIS_ICONS } from './analysisIcons';
import { ToolbarButton } from './ToolbarButton';

const TOOL_OPTIONS = toChoiceOptions<DrawingTool>({
  move: 'Move',
  line: 'Line',
  arrow: 'Arrow',
  circle: 'Circle',
  freehand: 'Freehand',
  angle: 'Angle',
});
const TOOL_HINTS: Record<DrawingTool, string> = {
  move: 'Drag a handle to adjust it. Pinch to zoom.',
  line: 'Drag on the picture from one end to the other.',
  arrow: 'Drag on the picture from the tail to the tip.',
  circle: 'Drag on the picture from the centre outwards.',
  freehand: 'Draw on the picture with your finger.',
  angle: 'Tap three points, such as hip, knee and ankle.',
};
const COLOR_OPTIONS = toChoiceOptions<DrawingColor>({
  amber: 'Yellow',
  red: 'Red',
  green: 'Green',
  water: 'Blue',
  text: 'White',
});

function getHint({ tool, drawings }: DrawingEditor): string {
  if (drawings.length >= MAX_DRAWING_COUNT) {
    return `A comment holds up to ${MAX_DRAWING_COUNT} drawings.`;
  }
  return tool === 'move' && drawings.length === 0
    ? 'Choose a tool to draw on this frame.'
    : TOOL_HINTS[tool];
}

export function DrawingToolbar({
  draft: { editor, dispatchAction },
}: {
  draft: CommentDraft;
}): ReactNode {
  return (
    <Column gap="xs">
      <AppText variant="caption" color="textMuted" isCentered>
        {getHint(editor)}
      </AppText>
      <Row gap="none" role="radiogroup" aria-label="Drawing tool">
        {TOOL_OPTIONS.map(({ value: tool, label }) => (
          <ToolbarButton
            key={tool}
            role="radio"
            icon={ANALYSIS_ICONS[tool]}
            label={label}
            isSelected={tool === editor.tool}
            onPress={() => {
              Keyboard.dismiss();
              dispatchAction({ type: 'selectTool', tool });
            }}
          />
        ))}
      </Row>
      <Row gap="none" justify="space-between">
        <Row gap="none" role="radiogroup" aria-label="Colour">
          {COLOR_OPTIONS.map(({ value: color, label }) => (
            <Touchable
              key={color}
              role="radio"
              aria-label={label}
              aria-checked={color === editor.color}
              onPress={() => dispatchAction({ type: 'selectColor', color })}
            >
              <View style={[styles.swatch, { backgroundColor: colors[color] }]}>
                {color === editor.color && <Icon icon="check" size={16} color="textOnAccent" />}
              </View>
            </Touchable>
          ))}
        </Row>
        <Row gap="none">
          <IconButton
            icon={ANALYSIS_ICONS.undo}
            label="Undo"
            isDisabled={editor.history.length === 0}
            onPress={() => dispatchAction({ type: 'undo' })}
          />
          <IconButton
            icon="trash"
            label="Delete drawing"
            isDisabled={editor.drawings.length === 0}
            onPress={() => dispatchAction({ type: 'deleteSelected' })}
          />
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 26,
    height: 26,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
