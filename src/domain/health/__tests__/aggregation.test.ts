import fc from 'fast-check';
import { MS_PER_MINUTE, toZonedDateKey } from '../../common/dates';
import { aggregateSamples } from '../aggregation';
import { createDayCalendar } from '../dayCalendar';
import { buildQuantity, buildSleep } from './sampleBuilders';

const aggregateInZone = (samples, timeZone = 'UTC') =>
  aggregateSamples(samples, createDayCalendar(timeZone));
const night = buildSleep('2026-05-03T22:00Z', '2026-05-04T06:00Z');

describe('sleep', () => {
  test('counts overlapping sources once, and neither time in bed nor time awake', () => {
    const samples = [
      buildSleep('2026-05-03T21:00Z', '2026-05-04T07:00Z', 'inBed'),
      buildSleep('2026-05-03T22:00Z', '2026-05-04T02:00Z'),
      buildSleep('2026-05-03T23:00Z', '2026-05-04T01:00Z'),
      buildSleep('2026-05-04T02:00Z', '2026-05-04T02:30Z', 'awake'),
      buildSleep('2026-05-04T02:30Z', '2026-05-04T06:00Z'),
    ];
    expect(aggregateInZone(samples)).toMatchObject([{ date: '2026-05-04', sleepMin: 450 }]);
    expect(aggregateInZone(samples.slice(0, 1))).toEqual([]);
  });

  test('assigns an interval that ends at 18:00 or later to the next date', () => {
    expect(
      aggregateInZone([
        buildSleep('2026-05-04T17:00Z', '2026-05-04T17:59Z'),
        buildSleep('2026-05-05T17:30Z', '2026-05-05T18:00Z'),
      ]),
    ).toMatchObject([
      { date: '2026-05-04', sleepMin: 59 },
      { date: '2026-05-06', sleepMin: 30 },
    ]);
  });

  test('equals the count of covered minutes for any intervals in any order', () => {
    const intervals = fc.array(fc.tuple(fc.nat(600), fc.integer({ min: 1, max: 240 })), {
      minLength: 1,
    });
    fc.assert(
      fc.property(intervals, pairs => {
        const samples = pairs.map(([startMin, length]) => ({
          ...night,
          startMs: night.startMs + startMin * MS_PER_MINUTE,
          endMs: night.startMs + (startMin + length) * MS_PER_MINUTE,
        }));
        const minutes = pairs.flatMap(([startMin, length]) =>
          Array.from({ length }, (_, index) => startMin + index),
        );
        expect(aggregateInZone(samples)).toMatchObject([{ sleepMin: new Set(minutes).size }]);
      }),
      { seed: 1 },
    );
  });

  test.each([
    ['2026-03-08', '2026-03-07T22:00-05:00', '-04:00', 480],
    ['2026-11-01', '2026-10-31T22:00-04:00', '-05:00', 600],
  ])(
    'uses elapsed time and local boundaries at the clock change on %s',
    (date, bedtime, offset, nightMin) => {
      const samples = [
        buildSleep(bedtime, `${date}T07:00${offset}`),
        buildSleep(`${date}T17:20${offset}`, `${date}T17:50${offset}`),
        buildSleep(`${date}T18:00${offset}`, `${date}T18:10${offset}`),
        buildQuantity('hrv', `${date}T09:50${offset}`, 90),
        buildQuantity('hrv', `${date}T10:00${offset}`, 50),
        buildQuantity('steps', `${date}T23:30${offset}`, 100),
      ];
      expect(aggregateInZone(samples, 'America/New_York')).toMatchObject([
        { date, sleepMin: nightMin + 30, hrvMs: 50, steps: 100 },
        { sleepMin: 10, steps: null },
      ]);
    },
  );
});

describe('HRV', () => {
  const samples = [
    buildQuantity('hrv', '2026-05-03T23:30Z', 70),
    buildQuantity('hrv', '2026-05-04T04:00Z', 81),
    buildQuantity('hrv', '2026-05-04T14:00Z', 40),
  ];

  test('is the mean of the whole night, dated by waking', () => {
    expect(aggregateInZone([night, ...samples])).toMatchObject([
      { date: '2026-05-04', hrvMs: 75.5, hrvPeriod: 'overnight' },
    ]);
  });

  test('is the daytime mean without a night, and a nap is no night', () => {
    const nap = buildSleep('2026-05-04T13:00Z', '2026-05-04T15:00Z');
    expect(aggregateInZone([nap, ...samples])).toMatchObject([{ hrvMs: 40, hrvPeriod: 'daytime' }]);
  });
});

test('takes the last resting heart rate and VO2 max, and rounds totals after summing', () => {
  expect(
    aggregateInZone([
      buildQuantity('restingHr', '2026-05-04T14:00Z', 63),
      buildQuantity('restingHr', '2026-05-04T00:00Z', 52),
      buildQuantity('vo2Max', '2026-05-04T16:00Z', 48.69),
      ...['08', '09', '10'].map(hour => buildQuantity('activeKcal', `2026-05-04T${hour}:00Z`, 0.6)),
    ]),
  ).toMatchObject([{ restingHr: 63, vo2Max: 48.7, activeKcal: 2, steps: null, sleepMin: null }]);
});

test('drops impossible values and keeps the rest of the day', () => {
  expect(
    aggregateInZone([
      night,
      buildSleep('2026-05-04T09:00Z', '2026-05-04T08:00Z'),
      buildSleep('2026-05-01T09:00Z', '2026-05-04T08:00Z'),
      buildSleep('invalid', '2026-05-04T08:00Z'),
      ...[0, 0.071, 60, 4000, NaN].map(value => buildQuantity('hrv', '2026-05-04T03:00Z', value)),
      buildQuantity('restingHr', '2026-05-04T07:00Z', 58),
      buildQuantity('restingHr', '2026-05-04T08:00Z', 255),
      buildQuantity('vo2Max', 'invalid', 50),
      buildQuantity('activeKcal', '2026-05-04T08:00Z', -5),
      buildQuantity('steps', '2026-05-04T08:00Z', 100_000),
      buildQuantity('steps', '2026-05-04T09:00Z', 100_000),
    ]),
  ).toMatchObject([
    { sleepMin: 480, hrvMs: 60, restingHr: 58, vo2Max: null, activeKcal: null, steps: null },
  ]);
});

test('the calendar agrees with Intl in zones with unusual offsets and clock changes', () => {
  const timeZones = fc.constantFrom(
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'America/Santiago',
  );
  fc.assert(
    fc.property(timeZones, fc.nat(365 * 96), (timeZone, quarterHour) => {
      const instantMs = Date.parse('2026-01-01') + quarterHour * 15 * MS_PER_MINUTE;
      expect(createDayCalendar(timeZone).locateInstant(instantMs)).toMatchObject({
        date: toZonedDateKey(instantMs, timeZone),
        isRepeatedTime: false,
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});
