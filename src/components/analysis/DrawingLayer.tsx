import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { isDrawingComplete, listHandlePoints } from '../../domain/analysis/drawingEditor';
import { buildDrawingPath, getAngleLabelPoint } from '../../domain/analysis/drawingPaths';
import {
  computeAngleDegrees,
  type FrameRect,
  type Size,
  toStagePoint,
} from '../../domain/analysis/geometry';
import type { Drawing } from '../../domain/analysis/schemas';
import { clampValue } from '../../domain/common/statistics';
import { colors, radii } from '../../theme';
import { AppText } from '../ui';

const STROKE_WIDTH = 2.5;
const LABEL_SIZE = { width: 44, height: 22 };

interface Props {
  drawings: readonly Drawing[];
  rect: FrameRect;
  stageSize: Size;
  /** Set while editing. Every drawing then shows its handles, and this one's are filled. */
  selectedIndex?: number;
}

function AngleLabel({
  drawing,
  rect,
  stageSize,
}: Pick<Props, 'rect' | 'stageSize'> & { drawing: Drawing }): ReactNode {
  const { x, y } = getAngleLabelPoint(drawing.points.map(point => toStagePoint(point, rect)));
  const position = {
    left: clampValue(x - LABEL_SIZE.width / 2, 0, stageSize.width - LABEL_SIZE.width),
    top: clampValue(y - LABEL_SIZE.height / 2, 0, stageSize.height - LABEL_SIZE.height),
  };
  return (
    <View style={[styles.label, position]}>
      <AppText
        testID="angle-reading"
        variant="captionStrong"
        color={drawing.color}
        maxFontSizeMultiplier={1}
      >
        {`${Math.round(computeAngleDegrees(drawing.points, rect))}°`}
      </AppText>
    </View>
  );
}

/** Draws in stage coordinates, so that lines stay thin and sharp at any zoom. */
export function DrawingLayer({ drawings, rect, stageSize, selectedIndex }: Props): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width={stageSize.width} height={stageSize.height}>
        {drawings.map((drawing, index) => {
          const path = buildDrawingPath(
            drawing.kind,
            drawing.points.map(point => toStagePoint(point, rect)),
          );
          const color = colors[drawing.color];
          const handlePoints = selectedIndex === undefined ? [] : listHandlePoints(drawing);
          return (
            <G key={index} fill="none" strokeLinecap="round" strokeLinejoin="round">
              <Path d={path} stroke={colors.scrim} strokeWidth={STROKE_WIDTH + 2} />
              <Path
                testID={`drawing-${drawing.kind}`}
                d={path}
                stroke={color}
                strokeWidth={STROKE_WIDTH}
              />
              {handlePoints
                .map(point => toStagePoint(point, rect))
                .map(({ x, y }, pointIndex) => (
                  <Circle
                    key={pointIndex}
                    cx={x}
                    cy={y}
                    r={9}
                    stroke={color}
                    strokeWidth={1.5}
                    fill={color}
                    fillOpacity={index === selectedIndex ? 0.4 : 0}
                  />
                ))}
            </G>
          );
        })}
      </Svg>
      {drawings
        .filter(drawing => drawing.kind === 'angle' && isDrawingComplete(drawing))
        .map((drawing, index) => (
          <AngleLabel key={index} drawing={drawing} rect={rect} stageSize={stageSize} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  label: {
    ...LABEL_SIZE,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
