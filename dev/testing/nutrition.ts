import { buildSettingUpdate } from '../../src/db/nutrition';
import { buildSessionCreation } from '../../src/db/sessions';
import type { DateKey, TimeOfDay } from '../../src/domain/common/dates';
import { buildScopedId } from '../../src/domain/common/records';
import type { Exclusions } from '../../src/domain/nutrition/schemas';
import { writeDocuments } from '../seed/documents';
import { toSeedDocuments } from '../seed/nutritionSeed';

export function storePlannedMatches(
  playerId: string,
  date: DateKey,
  startTimes: (TimeOfDay | null)[],
): Promise<void> {
  const requests = startTimes.map((startTime, index) =>
    buildSessionCreation(
      playerId,
      buildScopedId(playerId, `match${index}`),
      { date, type: 'match', startTime, durationMin: 90, rpe: 7 },
      true,
    ),
  );
  return writeDocuments(toSeedDocuments(requests, Date.now()));
}

export function storeExclusions(playerId: string, exclusions: Exclusions): Promise<void> {
  const request = buildSettingUpdate(playerId, { kind: 'exclusions', ...exclusions });
  return writeDocuments(toSeedDocuments([request], Date.now()));
}
