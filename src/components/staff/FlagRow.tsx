import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OVERTRAINING_LABELS } from '../../domain/readiness/labels';
import { listFlagReasons, type PlayerDay } from '../../domain/staff/dashboard';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { spacing, type Tone } from '../../theme';
import { AppText, Avatar, Badge, Column, Icon, Row, Touchable } from '../ui';

export function FlagRow({ player, day }: PlayerDay): ReactNode {
  const navigation = useAppNavigation();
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
    <Touchable
      onPress={() => navigation.navigate('PlayerProfile', { playerId: player.id })}
      style={styles.row}
    >
      <Row gap="md">
        <Avatar displayName={player.displayName} tone={flags[0].tone} />
        <Column isFlexible gap="xs">
          <AppText variant="bodyStrong">{player.displayName}</AppText>
          <Row isWrapping gap="xs">
            {flags.map(flag => (
              <Badge key={flag.label} {...flag} />
            ))}
          </Row>
        </Column>
        <Icon icon="forward" size={18} color="textMuted" />
      </Row>
      {listFlagReasons(day).map(reason => (
        <Row key={reason} align="flex-start">
          <Icon icon="pulse" size={16} color="textMuted" />
          <AppText variant="caption" color="textSecondary">
            {reason}
          </AppText>
        </Row>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.base, paddingVertical: spacing.md },
});
