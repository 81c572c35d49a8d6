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
  'hta479',
  ' HTA 479\n',
  'hta-479',
  'HTA\u2013479',
  '\uFF28\uFF34\uFF21479',
  buildInviteMessage('Dress code: WHITE', 'HTA479'),
])('reads %j as an invite code', text => expect(inviteCodeInputSchema.parse(text)).toBe('HTA479'));

test('reads the family code from its pasted message', () => {
  expect(linkCodeInputSchema.parse(buildLinkMessage('ACDE3479'))).toBe('ACDE3479');
});

test.each([
  ['', 'The code has 6 letters and numbers.'],
  ['A'.repeat(5000), 'The code has 6 letters and numbers.'],
  ['HTA47O', 'Codes never contain "O". Check that character.'],
  ['../A/C', 'Codes never contain ".". Check that character.'],
  ['ACDE-3479', 'That looks like a family code. An invite code has 6 characters.'],
])('names the fault of invalid input %#', (text, expectedMessage) => {
  expect(inviteCodeInputSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
});
