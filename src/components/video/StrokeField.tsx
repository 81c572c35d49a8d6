import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { STROKE_LABELS, type StrokeType } from '../../domain/video/schemas';
import { Chip, Field, Row, toChoiceOptions } from '../ui';

export const STROKE_OPTIONS = toChoiceOptions(STROKE_LABELS);
const OPTION_PAIRS = [STROKE_OPTIONS.slice(0, 2), STROKE_OPTIONS.slice(2)];

interface Props {
  value: StrokeType;
  onChange(strokeType: StrokeType): unknown;
}

/** The chips wrap in pairs, so that a narrow screen shows two lines of two. */
export function StrokeField({ value, onChange }: Props): ReactNode {
  return (
    <Field label="Stroke">
      <Row isWrapping role="radiogroup" aria-label="Stroke">
        {OPTION_PAIRS.map((options, index) => (
          <Row key={index} isWrapping style={styles.pair}>
            {options.map(option => (
              <Chip
                key={option.value}
                role="radio"
                layout="fill"
                label={option.label}
                isSelected={option.value === value}
                onPress={() => onChange(option.value)}
              />
            ))}
          </Row>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ pair: { flexGrow: 1, flexShrink: 1 } });
