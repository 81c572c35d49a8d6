import { type ReactNode, useEffect, useState } from 'react';
import { buildLinkMessage, formatLinkCode } from '../../domain/academy/codes';
import { toDateKey, toTimeOfDay } from '../../domain/common/dates';
import { getUserMessage } from '../../domain/common/errors';
import { useLinkCode } from '../../hooks/academy/useLinkCode';
import { useParentLinks } from '../../hooks/academy/useParentLinks';
import { useToday } from '../../hooks/common/useClock';
import { AppText, Banner, Sheet, Shimmer } from '../ui';
import { CodeDisplay } from './CodeDisplay';
import { ShareCodeButton } from './ShareCodeButton';

/** Shows the player's family code, and closes when a parent has used it. */
export function LinkParentSheet({ onClose }: { onClose(): void }): ReactNode {
  const { data, error, refetch } = useLinkCode();
  const today = useToday();
  const linkIds = useParentLinks().records.map(({ id }) => id);
  const [initialLinkIds] = useState(linkIds);
  const isCodeUsed = linkIds.some(id => !initialLinkIds.includes(id));
  useEffect(() => {
    if (isCodeUsed) {
      onClose();
    }
  }, [isCodeUsed, onClose]);

  return (
    <Sheet title="Link a parent" onClose={onClose}>
      <AppText color="textSecondary">
        Your parent chooses "Link a child" in their Rallyform app and enters this family code. Then
        you accept.
      </AppText>
      {data ? (
        <>
          <CodeDisplay
            code={formatLinkCode(data.code)}
            caption={`Works once, until ${toTimeOfDay(data.expiresAtMs)} ${toDateKey(data.expiresAtMs) === today ? 'today' : 'tomorrow'}`}
          />
          <ShareCodeButton title="Family code" message={buildLinkMessage(data.code)} />
        </>
      ) : error ? (
        <Banner
          tone="red"
          message={getUserMessage(error)}
          action={{ label: 'Try again', onPress: refetch }}
        />
      ) : (
        <Shimmer heights={[116, 52]} />
      )}
    </Sheet>
  );
}
