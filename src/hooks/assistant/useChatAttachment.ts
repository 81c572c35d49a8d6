import { useEffect, useMemo, useRef } from 'react';
import type { ChatContext } from '../../domain/assistant/chat';
import { toEpochDay } from '../../domain/common/dates';
import { buildDailyLoads } from '../../domain/training/load';
import { usePlayerToday } from '../common/usePlayers';
import type { QueryStatus } from '../common/useRecords';
import { useRecentReadiness } from '../readiness/useRecentReadiness';
import { useSchedule } from '../training/useSchedule';

export interface ChatAttachment extends ChatContext {
  /** `days` is empty unless this is `ready`, so that missing data is never sent as rest days. */
  status: QueryStatus;
}

export function useChatAttachment(playerId: string): ChatAttachment {
  const { days, status } = useRecentReadiness(playerId);
  const { sessions } = useSchedule(playerId, usePlayerToday(playerId));
  return useMemo(() => {
    const dailyLoads = buildDailyLoads(sessions);
    const contextDays = days.map(({ date, score, band, recommendation, loadRatio }) => ({
      date,
      score,
      band,
      recommendation,
      loadRatio,
      load: dailyLoads.get(toEpochDay(date)) ?? 0,
    }));
    return { playerId, status, days: status === 'ready' ? contextDays : [] };
  }, [playerId, days, status, sessions]);
}

/** Returns a function that resolves to the current `attachment` once it is not loading. */
export function useAttachmentResolver(
  attachment: ChatAttachment | null,
): () => Promise<ChatAttachment | null> {
  const latestAttachment = useRef(attachment);
  const resolvers = useRef<((value: ChatAttachment | null) => void)[]>([]);
  useEffect(() => {
    latestAttachment.current = attachment;
    if (attachment?.status !== 'loading') {
      resolvers.current.splice(0).forEach(resolve => resolve(attachment));
    }
  }, [attachment]);
  return async () =>
    latestAttachment.current?.status === 'loading'
      ? new Promise(resolve => resolvers.current.push(resolve))
      : latestAttachment.current;
}
