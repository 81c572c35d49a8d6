import { type ReactNode, useState } from 'react';
import {
  formatJoinResult,
  MEMBERSHIP_EXPLANATIONS,
} from '../../components/academy/JoinAcademySheet';
import { LinkChildSheet } from '../../components/academy/LinkChildSheet';
import {
  AcademyNameField,
  InviteCodeField,
  SingleFieldSubmitButton,
} from '../../components/academy/SingleFieldForm';
import { AccountMenuButton } from '../../components/account/AccountMenuButton';
import {
  AppText,
  Button,
  Card,
  ErrorBanner,
  IconBadge,
  ListGroup,
  ListRow,
  Row,
  Screen,
  useToast,
} from '../../components/ui';
import { useAcademyNameForm, useJoinForm } from '../../hooks/academy/useAcademyForms';
import { useAction } from '../../hooks/common/useAction';
import { useCurrentUser } from '../../hooks/common/useUser';

interface Props {
  onDone(): unknown;
}

interface LayoutProps extends Props {
  title: string;
  submitButton: ReactNode;
  children: ReactNode;
}

function StepLayout({ title, submitButton, onDone, children }: LayoutProps): ReactNode {
  const { role, academyId } = useCurrentUser();
  const skip = useAction(onDone);
  return (
    <Screen
      title={title}
      subtitle="You can also do this later, from Profile."
      headerAction={<AccountMenuButton />}
      footer={
        <>
          <ErrorBanner message={skip.errorMessage} />
          {submitButton}
          <Button
            variant="text"
            label={academyId ? 'Continue' : 'Skip for now'}
            onPress={skip.runAction}
          />
        </>
      }
    >
      {children}
      <Card tint="accent">
        <Row gap="md">
          <IconBadge icon="academy" tone="green" />
          <AppText variant="subheading">What happens next</AppText>
        </Row>
        <AppText color="textSecondary">{MEMBERSHIP_EXPLANATIONS[role]}</AppText>
      </Card>
    </Screen>
  );
}

function CreateStep({ onDone }: Props): ReactNode {
  const form = useAcademyNameForm(null, onDone);
  return (
    <StepLayout
      title="Create your academy"
      submitButton={<SingleFieldSubmitButton form={form} label="Create academy" />}
      onDone={onDone}
    >
      <AcademyNameField form={form} />
    </StepLayout>
  );
}

function JoinStep({ onDone }: Props): ReactNode {
  const { role } = useCurrentUser();
  const showToast = useToast();
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const form = useJoinForm(academyName => {
    showToast(formatJoinResult(role, academyName));
    return onDone();
  });
  return (
    <StepLayout
      title="Join your academy"
      submitButton={<SingleFieldSubmitButton form={form} label="Join academy" />}
      onDone={onDone}
    >
      <InviteCodeField form={form} />
      {role === 'parent' && (
        <ListGroup>
          <ListRow
            icon="people"
            title="I have a family code"
            subtitle="Link your child. No academy needed."
            onPress={() => setIsLinkSheetOpen(true)}
          />
        </ListGroup>
      )}
      {isLinkSheetOpen && (
        <LinkChildSheet onClose={() => setIsLinkSheetOpen(false)} onRequested={onDone} />
      )}
    </StepLayout>
  );
}

export function AcademyOnboardingStep({ onDone }: Props): ReactNode {
  return useCurrentUser().role === 'director' ? (
    <CreateStep onDone={onDone} />
  ) : (
    <JoinStep onDone={onDone} />
  );
}
