import type { ReactNode } from 'react';
import { formatDate } from '../../domain/common/format';
import {
  canChangeInjuryStatus,
  type InjuryStatus,
  SEVERITY_LABELS,
} from '../../domain/injuries/alerts';
import type { InjuryAlert } from '../../domain/injuries/schemas';
import { useAccount } from '../../hooks/common/useAccount';
import { useAction } from '../../hooks/common/useAction';
import { usePlayerSummary } from '../../hooks/common/usePlayers';
import { useInjuryWrites } from '../../hooks/injuries/useInjuryWrites';
import { AppText, Badge, Banner, Button, ErrorBanner, Row, Sheet, useToast } from '../ui';
import { InjuryStatusBadge, SEVERITY_TONES } from './InjuryBadges';

const STATUS_ACTIONS: Record<InjuryStatus, { label: string; status: InjuryStatus }[]> = {
  open: [
    { label: 'Start monitoring', status: 'monitoring' },
    { label: 'Mark as resolved', status: 'resolved' },
  ],
  monitoring: [{ label: 'Mark as resolved', status: 'resolved' }],
  resolved: [{ label: 'Reopen', status: 'open' }],
};

export function InjurySheet({
  alert,
  onClose,
}: {
  alert: InjuryAlert;
  onClose(): void;
}): ReactNode {
  const { userId } = useAccount();
  const showToast = useToast();
  const { record: player } = usePlayerSummary(alert.playerId);
  const { setInjuryStatus } = useInjuryWrites();
  const { runAction, errorMessage } = useAction(async (status: InjuryStatus) => {
    await setInjuryStatus(alert, status);
    showToast('Injury updated');
    onClose();
  });
  const reporter = player && [player, ...player.viewers].find(({ id }) => id === alert.raisedBy);
  const reporterName = alert.raisedBy === userId ? 'you' : (reporter?.displayName ?? 'a coach');

  return (
    <Sheet title={alert.bodyArea} onClose={onClose}>
      <Row isWrapping>
        <InjuryStatusBadge status={alert.status} />
        <Badge
          tone={SEVERITY_TONES[alert.severity]}
          label={`${SEVERITY_LABELS[alert.severity]} severity`}
        />
      </Row>
      {alert.note ? <AppText>{alert.note}</AppText> : null}
      <AppText variant="caption" color="textMuted">
        {`Reported by ${reporterName} on ${formatDate(alert.date)}`}
      </AppText>
      {alert.status !== 'resolved' && alert.severity !== 'low' && (
        <Banner message="Until this is resolved, the daily advice is to go easier or rest." />
      )}
      <ErrorBanner message={errorMessage} />
      {player && canChangeInjuryStatus(player, userId) ? (
        STATUS_ACTIONS[alert.status].map(({ label, status }, index) => (
          <Button
            key={status}
            variant={index === 0 ? 'primary' : 'secondary'}
            label={label}
            onPress={() => runAction(status)}
          />
        ))
      ) : (
        <AppText color="textSecondary">
          {`${player?.staffIds.length === 0 ? player.displayName : 'A coach'} marks it as resolved when it's better.`}
        </AppText>
      )}
    </Sheet>
  );
}
