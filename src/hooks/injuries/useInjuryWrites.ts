import { generateScopedId } from '../../db/ids';
import { buildInjuryCreation, buildInjuryStatusChange } from '../../db/injuryAlerts';
import type { DateKey } from '../../domain/common/dates';
import type { InjuryStatus } from '../../domain/injuries/alerts';
import type { InjuryFormOutput } from '../../domain/injuries/form';
import type { InjuryAlert } from '../../domain/injuries/schemas';
import { useAccount } from '../common/useAccount';
import { useEnqueueWrite } from '../common/useWriteQueue';

interface InjuryWrites {
  reportInjury(playerId: string, date: DateKey, values: InjuryFormOutput): Promise<void>;
  setInjuryStatus(alert: InjuryAlert, status: InjuryStatus): Promise<void>;
}

export function useInjuryWrites(): InjuryWrites {
  const { userId } = useAccount();
  const enqueueWrite = useEnqueueWrite();
  return {
    reportInjury: (playerId, date, values) =>
      enqueueWrite(
        buildInjuryCreation({
          ...values,
          id: generateScopedId(playerId),
          playerId,
          date,
          raisedBy: userId,
          createdAt: Date.now(),
        }),
      ),
    setInjuryStatus: (alert, status) =>
      enqueueWrite(buildInjuryStatusChange(alert, status, Date.now())),
  };
}
