import { useEffect, useMemo } from 'react';
import { describeScoreChange, type ScoreSnapshot } from '../../domain/readiness/breakdown';
import { computeDayReadiness, type DayReadiness } from '../../domain/readiness/dayReadiness';
import { findEntry } from '../../domain/readiness/history';
import type { Preference } from '../../store/preferencesSlice';
import { useAccount } from '../common/useAccount';
import { usePreference } from '../common/usePreference';
import { type RecentHistory, useRecentHistory } from './useRecentHistory';
import { useWellnessLog } from './useWellnessLog';

const FIRST_SHOWN_SCORE: Preference<ScoreSnapshot | null> = {
  name: 'firstShownScore',
  defaultValue: null,
};

export interface TodayReadiness extends RecentHistory {
  day: DayReadiness;
}

/** Computes the signed-in player's day on the phone. */
export function useTodayReadiness(): TodayReadiness {
  const { history, today, status } = useRecentHistory(useAccount().userId);
  return useMemo(
    () => ({ history, today, status, day: computeDayReadiness(history, today) }),
    [history, today, status],
  );
}

/** Returns a sentence if watch data moved the score after this phone first showed it. */
export function useScoreChangeNotice({
  history,
  today,
  status,
  day,
}: TodayReadiness): string | null {
  const [firstSnapshot, setFirstSnapshot] = usePreference(FIRST_SHOWN_SCORE);
  const log = useWellnessLog(useAccount().userId, today).record;
  const { score } = day;
  const sleepMin = findEntry(history.biometricDays, today)?.sleepMin ?? null;
  const snapshot = useMemo(
    () =>
      log && score !== null && status === 'ready'
        ? { logUpdatedAt: log.updatedAt, score, sleepMin }
        : null,
    [log, score, status, sleepMin],
  );
  useEffect(() => {
    if (snapshot && snapshot.logUpdatedAt !== firstSnapshot?.logUpdatedAt) {
      setFirstSnapshot(snapshot).catch(error =>
        console.warn('firstShownScore write failed', error),
      );
    }
  }, [snapshot, firstSnapshot, setFirstSnapshot]);
  return firstSnapshot && snapshot && describeScoreChange(firstSnapshot, snapshot);
}
