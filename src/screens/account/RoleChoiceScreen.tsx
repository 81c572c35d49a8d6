import type { ReactNode } from 'react';
import { AccountMenuButton } from '../../components/account/AccountMenuButton';
import {
  AppText,
  Card,
  Column,
  Icon,
  IconBadge,
  type IconSource,
  Row,
  Screen,
} from '../../components/ui';
import { type Role, ROLE_LABELS } from '../../domain/account/user';
import type { ScreenProps } from '../../routes';

const ROLE_OPTIONS: { role: Role; icon: IconSource; description: string }[] = [
  { role: 'player', icon: 'ball', description: 'See how ready I am, and work on my game' },
  { role: 'parent', icon: 'heart', description: 'Follow my child and learn how to support them' },
  { role: 'coach', icon: 'clipboard', description: 'Look after my groups and review their videos' },
  { role: 'director', icon: 'academy', description: 'Set up and run an academy or club' },
];

export function RoleChoiceScreen({ navigation }: ScreenProps<'RoleChoice'>): ReactNode {
  return (
    <Screen title="Who are you?" headerAction={<AccountMenuButton />}>
      <Column>
        {ROLE_OPTIONS.map(({ role, icon, description }) => (
          <Card key={role} onPress={() => navigation.navigate('OnboardingDetails', { role })}>
            <Row gap="base">
              <IconBadge icon={icon} tone="green" />
              <Column isFlexible gap="xs">
                <AppText variant="heading">{ROLE_LABELS[role]}</AppText>
                <AppText color="textSecondary">{description}</AppText>
              </Column>
              <Icon icon="forward" size={18} color="textMuted" />
            </Row>
          </Card>
        ))}
      </Column>
      <AppText variant="caption" color="textMuted" isCentered>
        An account keeps its role. A parent and a child each need their own.
      </AppText>
    </Screen>
  );
}
