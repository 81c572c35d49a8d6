import { injuryFormSchema } from '../form';

test.each([
  ['Lower leg', 'Left', 'Left lower leg'],
  ['Knee', 'Both', 'Knee, both sides'],
  ['Knee', null, 'Knee'],
  ['Back', 'Left', 'Back'],
])('body area %s with side %s is stored as "%s"', (bodyArea, side, expectedText) => {
  expect(injuryFormSchema.parse({ bodyArea, side, severity: 'low', note: ' ' })).toEqual({
    bodyArea: expectedText,
    severity: 'low',
    note: '',
  });
});

test.each([
  ['Head', 'low', 'medium'],
  ['Chest', 'low', 'medium'],
  ['Neck', 'high', 'high'],
])('body area %s with severity %s is stored as %s', (bodyArea, severity, expectedSeverity) => {
  expect(injuryFormSchema.parse({ bodyArea, side: null, severity, note: '' }).severity).toBe(
    expectedSeverity,
  );
});

test('each missing or oversized answer has its own message', () => {
  const input = { bodyArea: '', side: null, severity: null, note: 'x'.repeat(501) };
  expect(injuryFormSchema.safeParse(input).error.issues.map(({ message }) => message)).toEqual([
    'Choose where it hurts.',
    'Use 500 characters or fewer.',
    'Choose how bad it is.',
  ]);
});
