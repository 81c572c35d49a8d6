import type { ReactNode } from 'react';
import type { ColorToken } from '../../theme';
import { AppText, Icon, type IconSource, Row } from '../ui';

interface Props {
  icon: IconSource;
  text: string;
  color?: ColorToken;
}

export function IconLine({ icon, text, color = 'textMuted' }: Props): ReactNode {
  return (
    <Row align="flex-start">
      <Icon icon={icon} size={20} color={color} />
      <AppText color="textSecondary">{text}</AppText>
    </Row>
  );
}
