import type { ReactNode } from 'react';
import type { DateKey } from '../../domain/common/dates';
import { formatRelativeDate } from '../../domain/common/format';
import { getSliderBand } from '../../domain/readiness/score';
import { listLoggableDates, SLIDER_NAMES, SLIDERS } from '../../domain/readiness/wellness';
import { useRecentWellnessLogs } from '../../hooks/readiness/useWellnessLog';
import { Badge, Row } from '../ui';
import { IconLine } from './IconLine';

/** Today's answers that are worse than normal, and the notes that can still affect today. */
export function RecentLogDetails({
  playerId,
  today,
}: {
  playerId: string;
  today: DateKey;
}): ReactNode {
  const { records } = useRecentWellnessLogs(playerId);
  const logs = listLoggableDates(today).map(date => records.find(log => log.date === date));
  const [todayLog] = logs;
  const badges = todayLog
    ? SLIDER_NAMES.map(name => ({
        label: `${SLIDERS[name].label}: ${SLIDERS[name].stepLabels[todayLog[name] - 1].toLowerCase()}`,
        tone: getSliderBand(name, todayLog[name]),
      })).filter(({ tone }) => tone !== 'green')
    : [];
  return (
    <>
      {badges.length > 0 && (
        <Row isWrapping>
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      )}
      {logs.map(log =>
        log?.note ? (
          <IconLine
            key={log.id}
            icon="chat"
            text={`${formatRelativeDate(log.date, today)}: “${log.note}”`}
          />
        ) : null,
      )}
    </>
  );
}
