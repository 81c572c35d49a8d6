import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HANDEDNESS_LABELS } from '../../domain/account/profile';
import { ROLE_LABELS, type User } from '../../domain/account/user';
import { formatNumber } from '../../domain/common/format';
import { useAccountEmail } from '../../hooks/account/useAccountEmail';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { colors, spacing } from '../../theme';
import { AppText, Avatar, Badge, Button, Card, Column, Row } from '../ui';

interface Props {
  user: User;
}

function PlayerFacts({ user: { birthYear, handedness, rating, weightKg } }: Props): ReactNode {
  const valuesByLabel = {
    Born: birthYear,
    Hand: handedness && HANDEDNESS_LABELS[handedness],
    Rating: rating && formatNumber(rating, 2),
    Weight: weightKg && `${formatNumber(weightKg, 1)} kg`,
  };
  return (
    <Row isWrapping gap="md" style={styles.facts}>
      {Object.entries(valuesByLabel).map(([label, value]) => (
        <Column key={label} accessible gap="none" style={styles.fact}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="subheading" color={value ? 'text' : 'textMuted'}>
            {value ?? 'Not set'}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

export function ProfileCard({ user }: Props): ReactNode {
  const navigation = useAppNavigation();
  const email = useAccountEmail();
  return (
    <Card tint="accent">
      <Row gap="md">
        <Avatar displayName={user.displayName} tone="green" />
        <Column isFlexible gap="none">
          <Row isWrapping>
            <AppText variant="heading">{user.displayName}</AppText>
            <Badge tone="green" label={ROLE_LABELS[user.role]} />
          </Row>
          <AppText variant="caption" color="textSecondary">
            {email}
          </AppText>
        </Column>
      </Row>
      {user.role === 'player' && <PlayerFacts user={user} />}
      <Button
        variant="secondary"
        icon="edit"
        label="Edit details"
        onPress={() => navigation.navigate('ProfileEditor')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.borderStrong },
  fact: { flexGrow: 1 },
});
