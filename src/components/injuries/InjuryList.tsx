import { type ReactNode, useState } from 'react';
import { formatRelativeDate } from '../../domain/common/format';
import { SEVERITY_LABELS } from '../../domain/injuries/alerts';
import { type InjuryAlert, injuryAlertsCollection } from '../../domain/injuries/schemas';
import { useAccount } from '../../hooks/common/useAccount';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { usePlayerToday } from '../../hooks/common/usePlayers';
import { useUnsentIds } from '../../hooks/common/useWriteQueue';
import { Badge, ListGroup, ListRow } from '../ui';
import { InjuryStatusBadge, SEVERITY_TONES } from './InjuryBadges';
import { InjurySheet } from './InjurySheet';

interface Props {
  playerId: string;
  alerts: readonly InjuryAlert[];
  /** Ends the list with "Report an injury". */
  canReport?: boolean;
}

export function InjuryList({ playerId, alerts, canReport }: Props): ReactNode {
  const navigation = useAppNavigation();
  const isOwnList = useAccount().userId === playerId;
  const today = usePlayerToday(playerId);
  const unsentIds = useUnsentIds(injuryAlertsCollection);
  const [openId, setOpenId] = useState<string | null>(null);
  const openAlert = alerts.find(({ id }) => id === openId);

  function renderBadge({ id, status }: InjuryAlert): ReactNode {
    if (!unsentIds.has(id)) {
      return <InjuryStatusBadge status={status} />;
    }
    const isOwnReport = isOwnList && status === 'open';
    return (
      <Badge tone="amber" label={isOwnReport ? 'Not sent yet, tell your coach' : 'Not sent yet'} />
    );
  }

  return (
    <>
      <ListGroup>
        {alerts.map(alert => (
          <ListRow
            key={alert.id}
            icon="firstAid"
            tone={alert.status === 'resolved' ? 'neutral' : SEVERITY_TONES[alert.severity]}
            title={alert.bodyArea}
            subtitle={`${SEVERITY_LABELS[alert.severity]} · ${formatRelativeDate(alert.date, today)}`}
            trailing={renderBadge(alert)}
            onPress={() => setOpenId(alert.id)}
          />
        ))}
        {canReport && (
          <ListRow
            icon={alerts.length === 0 ? 'firstAid' : 'plus'}
            title="Report an injury"
            onPress={() => navigation.navigate('InjuryEditor', { playerId })}
          />
        )}
      </ListGroup>
      {openAlert && <InjurySheet alert={openAlert} onClose={() => setOpenId(null)} />}
    </>
  );
}
