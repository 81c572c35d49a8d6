import { listDates } from '../../src/domain/common/dates';
import { computeDayReadiness } from '../../src/domain/readiness/dayReadiness';
import { computeMonotony } from '../../src/domain/readiness/patterns';
import { indexHistoryFile, listRecordDates, readHistoryFile } from '../history/historyFile';

export async function inspectFile(filePath: string): Promise<object[]> {
  const file = await readHistoryFile(filePath);
  const history = indexHistoryFile(file);
  const recordDates = listRecordDates(file);
  const lastDate = recordDates.at(-1);
  return (lastDate ? listDates(recordDates[0], lastDate) : []).map(date => {
    const { signals, ...day } = computeDayReadiness(history, date);
    return {
      ...day,
      monotony: computeMonotony(history.dailyLoads, date),
      signalCodes: signals.map(({ code }) => code),
      evidence: signals.map(signal => signal.formatEvidence('your')),
    };
  });
}
