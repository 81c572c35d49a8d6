import fc from 'fast-check';
import { codeSchema, emailSchema } from '../credentials';
import { isSameMailbox, needsGuardianApproval } from '../guardianApproval';
import {
  createProfileFormSchema,
  getChangedDetails,
  getNextOnboardingStep,
  toProfileFormValues,
} from '../profile';
import { formatSignInQuery, parseSignInUrl, SIGN_IN_URL_PREFIX } from '../signInCode';

test.each([
  ' Ana@Example.com ',
  'Ana Alves <ana@example.com>',
  'mailto:ana@example.com',
  '\u202Aana＠example.com\u202C\u00A0',
])('emailSchema normalizes %j', text => {
  expect(emailSchema.parse(text)).toBe('ana@example.com');
});

test.each([
  '',
  'ana',
  'ana@example',
  'ana@example,com',
  'ana@example.com, ben@example.com',
  'ana@example.com\r\nBcc: ben@example.com',
  `${'a'.repeat(300)}@example.com`,
])('emailSchema rejects case %#', text => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});

test('codeSchema accepts separators and keeps leading zeros', () => {
  expect(['012 345', '012-345\n', '０１２３４５'].map(text => codeSchema.parse(text))).toEqual(
    Array(3).fill('012345'),
  );
  expect(['12345', '1234567', '12345a'].filter(text => codeSchema.safeParse(text).success)).toEqual(
    [],
  );
});

test('a sign-in link round-trips any address', () => {
  fc.assert(
    fc.property(fc.emailAddress(), email => {
      const link = { email, code: '012345', purpose: 'passwordReset' };
      expect(parseSignInUrl(SIGN_IN_URL_PREFIX + formatSignInQuery(link))).toEqual(link);
    }),
    { seed: 1 },
  );
});

test.each([
  'rallyform://other?email=a%40b.co&code=012345&purpose=signIn',
  'rallyform://sign-in?email=a%40b.co&purpose=signIn',
  'rallyform://sign-in?email=%E0%A4%A&code=012345&purpose=signIn',
])('parseSignInUrl returns null for %s', url => {
  expect(parseSignInUrl(url)).toBeNull();
});

test.each([
  [2014, '2027-12-30', null, true],
  [2014, '2028-01-01', null, false],
  [2000, '2027-06-01', { approval: null }, true],
  [2018, '2027-06-01', { approval: { guardianEmail: 'a@b.co', approvedAt: 1 } }, false],
])('needsGuardianApproval(%i, %s, %j) is %s', (birthYear, today, stored, expected) => {
  expect(needsGuardianApproval(birthYear, today, stored)).toBe(expected);
});

test.each([
  ['ana+mum@example.com', 'Ana@example.com', true],
  ['a.na@googlemail.com', 'ana@gmail.com', true],
  ['a.na@example.com', 'ana@example.com', false],
  ['ana@example.org', 'ana@example.com', false],
])('isSameMailbox(%s, %s) is %s', (firstEmail, secondEmail, expected) => {
  expect(isSameMailbox(firstEmail, secondEmail)).toBe(expected);
});

test("the profile form requires a player's year and hand, and only a name from others", () => {
  const parseForm = (role, values) =>
    createProfileFormSchema(role, '2027-01-07').safeParse({ ...toProfileFormValues(), ...values });
  expect(parseForm('player', {}).error.issues.map(({ path }) => path[0])).toEqual([
    'displayName',
    'birthYear',
    'handedness',
  ]);
  const values = { displayName: ' Ana ', birthYear: ' 2012', handedness: 'left', rating: '4,5' };
  expect(parseForm('player', values).data).toEqual({
    displayName: 'Ana',
    birthYear: 2012,
    handedness: 'left',
    rating: 4.5,
    weightKg: null,
  });
  expect(parseForm('coach', values).data).toEqual({
    displayName: 'Ana',
    birthYear: null,
    handedness: null,
    rating: null,
    weightKg: null,
  });
});

test.each([
  ['player', 'academy', 'health'],
  ['player', 'health', 'done'],
  ['coach', 'academy', 'done'],
])('a %s goes from the %s step to %s', (role, onboardingStep, expectedStep) => {
  expect(getNextOnboardingStep({ role, onboardingStep })).toBe(expectedStep);
});

test('getChangedDetails keeps edited and cleared fields and omits the others', () => {
  const initial = {
    displayName: 'Ana',
    birthYear: 2012,
    handedness: 'left',
    rating: 4.5,
    weightKg: null,
  };
  expect(
    getChangedDetails(initial, { ...initial, displayName: 'Ana Alves', rating: null }),
  ).toEqual({ displayName: 'Ana Alves', rating: null });
});
