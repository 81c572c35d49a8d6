import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatElapsedTime } from '../../domain/common/format';
import { useAccount } from '../../hooks/common/useAccount';
import { useNow } from '../../hooks/common/useClock';
import { useSyncStatus } from '../../hooks/common/useWriteQueue';
import { radii, spacing, tones } from '../../theme';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Icon } from './Icon';
import { ListGroup, ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

/** Shows the offline state with the age of the data, unsent entries and refused entries. */
export function SyncStatusBar(): ReactNode {
  const {
    isDisconnected,
    savedAt,
    delayedItems,
    refusals: [refusal],
    dismissRefusal,
  } = useSyncStatus();
  const { retrySync } = useAccount();
  const nowMs = useNow();
  const [isDetailOpen, setIsDetailOpen] = useState(false);
  const statusText = [
    isDisconnected && 'Offline',
    savedAt !== null && `updated ${formatElapsedTime(savedAt, nowMs)}`,
    delayedItems.length > 0 &&
      `${formatCount(delayedItems.length, 'entry', 'entries')} not sent yet`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      {statusText !== '' && (
        <Touchable onPress={() => setIsDetailOpen(true)} style={[styles.inset, styles.bar]}>
          <Icon icon="offline" size={18} color="amber" />
          <AppText variant="caption" color="textSecondary">
            {statusText}
          </AppText>
        </Touchable>
      )}
      {refusal && (
        <View style={styles.inset}>
          <Banner
            tone="red"
            title={`Not saved: ${refusal.label}`}
            message={refusal.userMessage}
            action={{ label: 'Dismiss', onPress: () => dismissRefusal(refusal.id) }}
          />
        </View>
      )}
      {isDetailOpen && (
        <Sheet title="Waiting to send" onClose={() => setIsDetailOpen(false)}>
          <AppText color="textSecondary">
            {delayedItems.length > 0
              ? 'These are safe on this phone. They are sent as soon as the server answers.'
              : 'Everything you entered has been sent.'}
          </AppText>
          <Button variant="secondary" icon="refresh" label="Try now" onPress={retrySync} />
          <ListGroup>
            {delayedItems.map(item => (
              <ListRow
                key={item.id}
                title={item.label}
                subtitle={`Entered ${formatElapsedTime(item.updatedAt, nowMs)}`}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.base, marginBottom: spacing.sm },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: tones.neutral.background,
  },
});
