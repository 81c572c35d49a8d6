import { buildSet, describePlayerRecordRules } from './rulesTable';

const date = '2027-01-07';
const base = { playerId: 'player', updatedAt: 5 };
const exclusions = { kind: 'exclusions', diet: 'vegan', allergens: ['peanut', 'gluten'] };
const sweatTest = { kind: 'sweatTest', date, isHotDay: true, rateMlPerHour: 650 };
const delay = {
  kind: 'start',
  sessionId: 'match0',
  scheduledTime: null,
  minute: 570,
  shiftMin: 30,
};

const buildSettingSet = (key, setting) =>
  buildSet(`nutritionSettings/player_${key}`, { ...base, setting });

describePlayerRecordRules({
  collectionName: 'nutritionSettings',
  id: 'player_exclusions',
  fields: { ...base, setting: exclusions },
  invalidChanges: [
    { setting: { allergens: ['kiwi'], kind: 'exclusions', diet: 'any' } },
    { setting: { ...exclusions, diet: 'keto' } },
  ],
  extraRows: [
    ['save a bottle', buildSettingSet('bottle', { kind: 'bottle', volumeMl: 750 }), ['player']],
    [
      'save a bottle over the exclusions',
      buildSettingSet('exclusions', { kind: 'bottle', volumeMl: 750 }),
      [],
    ],
    ['save a sweat rate', buildSettingSet('hotSweatTest', sweatTest), ['player']],
    [
      'save a sweat test with a weight',
      buildSettingSet('hotSweatTest', { ...sweatTest, weightBeforeKg: 42 }),
      [],
    ],
  ],
});

describePlayerRecordRules({
  collectionName: 'nutritionAdjustments',
  id: `player_${date}_a`,
  fields: { ...base, date, adjustment: delay },
  invalidChanges: [
    { adjustment: { ...delay, minute: -1 } },
    { adjustment: { kind: 'matches', matchCount: 6, durationMin: 90 } },
    { adjustment: { kind: 'swap', stepKey: 'lunch', dishName: 'x'.repeat(81) } },
  ],
  extraRows: [
    { kind: 'heat', isHotDay: true },
    { kind: 'matches', matchCount: 0, durationMin: 90 },
    { kind: 'swap', stepKey: 'lunch', dishName: 'Chicken wrap' },
  ].map(adjustment => [
    `save the adjustment ${adjustment.kind}`,
    buildSet(`nutritionAdjustments/player_${date}_b`, { ...base, date, adjustment }),
    ['player'],
  ]),
});

describePlayerRecordRules({
  collectionName: 'drinkLogs',
  id: 'player_a',
  fields: { ...base, date, volumeMl: 250 },
  invalidChanges: [{ volumeMl: 0 }, { volumeMl: 2001 }, { date: 'today' }],
});
