import { type ReactNode, useState } from 'react';
import { useAction } from '../../hooks/common/useAction';
import { AppText, Avatar, Button, Card, Column, ErrorBanner, Row } from '../ui';

interface Props {
  displayName: string;
  subtitle: string;
  /** Says what accepting gives the person access to. */
  explanation?: string;
  acceptLabel: string;
  onAnswer(isAccepted: boolean): Promise<unknown>;
}

export function RequestCard({
  displayName,
  subtitle,
  explanation,
  acceptLabel,
  onAnswer,
}: Props): ReactNode {
  const [isAccepting, setIsAccepting] = useState(false);
  const { runAction, isPending, errorMessage } = useAction((isAccepted: boolean) => {
    setIsAccepting(isAccepted);
    return onAnswer(isAccepted);
  });
  const renderButton = (label: string, isAccepted: boolean): ReactNode => (
    <Button
      isFlexible
      variant={isAccepted ? 'primary' : 'secondary'}
      label={label}
      accessibilityLabel={`${label} ${displayName}`}
      isDisabled={isPending}
      isPending={isPending && isAccepting === isAccepted}
      onPress={() => runAction(isAccepted)}
    />
  );
  return (
    <Card tint="amber">
      <Row gap="md">
        <Avatar displayName={displayName} tone="amber" />
        <Column isFlexible gap="none">
          <AppText variant="subheading">{displayName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </Column>
      </Row>
      {explanation ? <AppText color="textSecondary">{explanation}</AppText> : null}
      <ErrorBanner message={errorMessage} />
      <Row isWrapping align="stretch">
        {renderButton('Decline', false)}
        {renderButton(acceptLabel, true)}
      </Row>
    </Card>
  );
}
