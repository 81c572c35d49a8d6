import { type ReactNode, useState } from 'react';
import { HandoverSheet } from '../../components/academy/HandoverSheet';
import { IntroCard } from '../../components/account/IntroCard';
import { ReauthenticationForm } from '../../components/account/ReauthenticationForm';
import {
  Banner,
  Button,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Sheet,
} from '../../components/ui';
import type { Role } from '../../domain/account/user';
import { useApprovedCoaches } from '../../hooks/academy/useMembers';
import { useDeleteAccount } from '../../hooks/account/useAccountDeletion';
import { useAccount } from '../../hooks/common/useAccount';
import { useUser } from '../../hooks/common/useUser';

interface Consequences {
  removed: string[];
  retained: string[];
}

const STAFF_CONSEQUENCES: Consequences = {
  removed: ['Your academy membership', 'Your assistant chats'],
  retained: [
    'Clips you filmed pass to the player',
    'Plans, alerts, assessments and feedback, without your name',
  ],
};

const CONSEQUENCES_BY_ROLE: Record<Role, Consequences> = {
  player: {
    removed: [
      'Wellness logs, watch data and injuries',
      'Sessions, competitions, food and drink',
      'Your videos and their feedback',
      "Attendance and coaches' scores",
      'Academy and family links, and assistant chats',
    ],
    retained: [],
  },
  parent: {
    removed: ['Your assessments and guidance', 'Family links and assistant chats'],
    retained: ["Your child's account and records"],
  },
  coach: STAFF_CONSEQUENCES,
  director: STAFF_CONSEQUENCES,
};

function HandoverBanner(): ReactNode {
  const coaches = useApprovedCoaches().records;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const action = { label: 'Choose a coach', onPress: () => setIsSheetOpen(true) };
  return (
    <>
      <Banner
        tone="amber"
        title="Your academy needs a director"
        message="Hand it to a coach first. If you're its only member, it closes with your account."
        action={coaches.length > 0 ? action : undefined}
      />
      {isSheetOpen && <HandoverSheet coaches={coaches} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Also opens before onboarding, when there is no user document. */
export function DeleteAccountScreen(): ReactNode {
  const { record: user } = useUser(useAccount().userId);
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const { removed = [], retained = [] } = user ? CONSEQUENCES_BY_ROLE[user.role] : {};
  return (
    <Screen
      title="Delete account"
      footer={
        <Button
          variant="destructive"
          label="Delete my account"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <IntroCard
        icon="warning"
        tone="red"
        title="This can't be undone"
        message="Your data is removed from Rallyform and from this phone. Nobody can bring it back."
      />
      {user?.role === 'director' && user.academyId !== null && <HandoverBanner />}
      <Section title="What goes">
        <ListGroup>
          {['Your sign-in and details', ...removed].map(title => (
            <ListRow key={title} leading={<Icon icon="close" color="red" />} title={title} />
          ))}
        </ListGroup>
      </Section>
      {retained.length > 0 && (
        <Section title="What stays">
          <ListGroup>
            {retained.map(title => (
              <ListRow key={title} leading={<Icon icon="check" color="green" />} title={title} />
            ))}
          </ListGroup>
        </Section>
      )}
      {isConfirming && (
        <Sheet title="Delete for good?" onClose={() => setIsConfirming(false)}>
          <ReauthenticationForm
            isDestructive
            submitLabel="Delete for good"
            onReauthenticated={deleteAccount}
          />
        </Sheet>
      )}
    </Screen>
  );
}
