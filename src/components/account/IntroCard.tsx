import type { ReactNode } from 'react';
import { tones } from '../../theme';
import { AppText, Card, IconBadge, type IconSource, Row } from '../ui';

interface Props {
  icon: IconSource;
  title: string;
  /** Has a line of its own, where a typing mistake is easy to see. */
  email?: string;
  message: string;
  tone?: 'green' | 'red';
}

/** The hero card of an account screen, which says what is about to happen. */
export function IntroCard({ icon, title, email, message, tone = 'green' }: Props): ReactNode {
  return (
    <Card tint={tones[tone].foreground}>
      <Row gap="md">
        <IconBadge icon={icon} tone={tone} />
        <AppText variant="subheading">{title}</AppText>
      </Row>
      {email ? (
        <AppText variant="bodyStrong" color="accent">
          {email}
        </AppText>
      ) : null}
      <AppText color="textSecondary">{message}</AppText>
    </Card>
  );
}
