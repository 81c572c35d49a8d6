import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { simulateJunior } from '../../history/simulateJunior';
import { inspectFile } from '../readiness';

const directory = mkdtempSync(path.join(tmpdir(), 'rallyform-'));
const log = {
  date: '2026-05-04',
  fatigue: 1,
  soreness: 1,
  stress: 1,
  hydration: 5,
  sleepQuality: 5,
};

function writeHistory(history) {
  const filePath = path.join(directory, 'history.json');
  writeFileSync(filePath, JSON.stringify(history));
  return filePath;
}

afterAll(() => rmSync(directory, { recursive: true }));

test('prints a row for each day from the first record to the last', async () => {
  const sessions = [
    { date: '2026-05-06', type: 'gym', durationMin: 60, rpe: 5, planned: true },
    { date: '2026-05-05', type: 'court', durationMin: 90, rpe: 6 },
  ];
  expect(await inspectFile(writeHistory({ wellnessLogs: [log], sessions }))).toMatchObject([
    {
      date: '2026-05-04',
      score: 100,
      loadRatio: null,
      monotony: null,
      recommendation: 'asPlanned',
    },
    { score: null, acuteLoad: 540, chronicLoad: 135, loadRatio: 4, isRiskProvisional: true },
    { acuteLoad: 540, signalCodes: [], overtrainingStatus: 'none', recommendation: null },
  ]);
  expect(await inspectFile(writeHistory({}))).toEqual([]);
});

test('names the invalid field', async () => {
  await expect(
    inspectFile(writeHistory({ wellnessLogs: [{ ...log, stress: 6 }] })),
  ).rejects.toThrow('wellnessLogs[0].stress');
});

test('a year with both daylight-saving changes gives the same rows in another time zone', async () => {
  const filePath = writeHistory(
    simulateJunior({ seed: 1, endDate: '2026-12-31', dayCount: 365, missingRate: 0 }),
  );
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', 'dev/inspect/index.ts', 'readiness', filePath],
    {
      env: { ...process.env, TZ: 'America/Los_Angeles' },
    },
  );
  const rows = JSON.parse(output.toString());
  expect(rows).toHaveLength(365);
  expect(rows).toEqual(await inspectFile(filePath));
});
