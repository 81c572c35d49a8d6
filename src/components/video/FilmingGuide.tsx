import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import type { StrokeType } from '../../domain/video/schemas';
import { colors } from '../../theme';
import { AppText, Card, Column } from '../ui';

const GUIDES: Record<StrokeType, { title: string; advice: string; cameraAngle: number }> = {
  forehand: {
    title: 'Film from your racket side',
    advice: 'Phone at waist height, with your feet and racket in the picture.',
    cameraAngle: 0,
  },
  backhand: {
    title: 'Film from your backhand side',
    advice: 'Phone at waist height, with your feet and racket in the picture.',
    cameraAngle: 180,
  },
  serve: {
    title: 'Film from your racket side',
    advice: 'Hold the phone upright, with room above you for the toss.',
    cameraAngle: 0,
  },
  footwork: {
    title: 'Film from behind',
    advice: 'Hold the phone sideways and keep it still while you move.',
    cameraAngle: 90,
  },
};

const PHONE_LABEL_POSITIONS: Record<number, { x: number; y: number }> = {
  0: { x: 268, y: 121 },
  90: { x: 200, y: 197 },
  180: { x: 52, y: 121 },
};

const HALF_COURT_PATH = 'M96 6v104h128V6M112 6v104M208 6v104M112 62h96M160 6v56M86 6h148';

interface Props {
  strokeType: StrokeType;
  isLeftHanded: boolean;
}

/** Shows, on a half court from above, where the phone goes. Clips from one position compare best. */
export function FilmingGuide({ strokeType, isLeftHanded }: Props): ReactNode {
  const { title, advice, cameraAngle } = GUIDES[strokeType];
  const rotation = isLeftHanded ? 180 - cameraAngle : cameraAngle;
  return (
    <Card tint="accent">
      <View aria-hidden style={styles.diagram}>
        <Svg width="100%" height="100%" viewBox={`0 0 320 ${rotation === 90 ? 200 : 164}`}>
          <Rect x={96} y={6} width={128} height={104} fill={colors.accentFill} />
          <Path d={HALF_COURT_PATH} fill="none" stroke={colors.textMuted} strokeWidth={1.5} />
          <G transform={`translate(160 116) rotate(${rotation})`}>
            <Path d="M74 0-18-42a101 101 0 0 0 0 84z" fill={colors.accent} fillOpacity={0.2} />
            <Rect x={72} y={-12} width={9} height={24} rx={3} fill={colors.accent} />
            <Circle r={8} fill={colors.text} />
          </G>
          <G
            fill={colors.text}
            fontSize={13}
            fontWeight="600"
            fontFamily="sans-serif"
            textAnchor="middle"
          >
            <Text x={160} y={102}>
              You
            </Text>
            <Text {...PHONE_LABEL_POSITIONS[rotation]}>Phone</Text>
          </G>
        </Svg>
      </View>
      <Column gap="xs">
        <AppText variant="subheading">{title}</AppText>
        <AppText color="textSecondary">{advice}</AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ diagram: { height: 180 } });
