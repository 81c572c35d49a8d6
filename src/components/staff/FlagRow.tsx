import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OVERTRAINING_LABELS } from '../../domain/readiness/labels';
import { listFlagReasons, type PlayerDay } from '../../domain/staff/dashboard';
import { spacing, type Tone } from '../../theme';
import { Badge, Row } from '../ui';
import { PlayerRow } from './PlayerRow';

export function FlagRow({ player, day }: PlayerDay): ReactNode {
  const flags: { label: string; tone: Tone }[] = [];
  if (day.overtrainingStatus !== 'none') {
    flags.push({
      label: OVERTRAINING_LABELS[day.overtrainingStatus],
      tone: day.overtrainingStatus === 'high' ? 'red' : 'amber',
    });
  }
  if (day.hasInjuryRisk) {
    flags.push(
      day.isRiskProvisional
        ? { label: 'Injury risk, provisional', tone: 'neutral' }
        : { label: 'Injury risk', tone: 'amber' },
    );
  }
  return (
    <PlayerRow
      player={player}
      tone={flags[0].tone}
      subtitle={listFlagReasons(day).join('\n')}
      trailing={
        <Row isWrapping gap="xs" style={styles.flags}>
          {flags.map(flag => (
            <Badge key={flag.label} {...flag} />
          ))}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ flags: { width: '100%', paddingTop: spacing.xs } });
