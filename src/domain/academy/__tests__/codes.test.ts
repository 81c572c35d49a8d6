import fc from 'fast-check';
import {
  buildInviteMessage,
  buildLinkMessage,
  generateCode,
  INVITE_CODE_LENGTH,
  inviteCodeInputSchema,
  linkCodeInputSchema,
} from '../codes';

test('a generated code has no look-alike character and passes validation', () => {
  fc.assert(
    fc.property(fc.infiniteStream(fc.nat()), numbers => {
      const code = generateCode(INVITE_CODE_LENGTH, count => numbers.next().value % count);
      expect(code).toMatch(/^[^0OQ1IL2Z5S6G8BUV]{6}$/);
      expect(inviteCodeInputSchema.parse(code)).toBe(code);
    }),
    { seed: 1 },
  );
});

test.each([
  'htc479',
  ' HTC 479\n',
  'htc-479',
  'HTC\u2013479',
  '\uFF28\uFF34\uFF23479',
  buildInviteMessage('Dress code: WHITE', 'HTC479'),
])('reads %j as an invite code', text => expect(inviteCodeInputSchema.parse(text)).toBe('HTC479'));

test('reads the family code from its pasted message', () => {
  expect(linkCodeInputSchema.parse(buildLinkMessage('CDFH3479'))).toBe('CDFH3479');
});

test.each([
  ['', 'The code has 6 letters and numbers.'],
  ['A'.repeat(5000), 'The code has 6 letters and numbers.'],
  ['HTC47O', 'Codes never contain "O". Check that character.'],
  ['../A/C', 'Codes never contain ".". Check that character.'],
  ['CDFH-3479', 'That looks like a family code. An invite code has 6 characters.'],
])('names the fault of invalid input %#', (text, expectedMessage) => {
  expect(inviteCodeInputSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
});
