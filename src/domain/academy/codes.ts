import { z } from 'zod';
import { normalizeCode } from '../common/input';

/** Omits look-alikes (0 O Q, 1 I L, 2 Z, 5 S, 6 G, 8 B, U V), and vowels so that no word forms. */
const CODE_ALPHABET = 'CDFHJKMNPRTWXY3479';
export const INVITE_CODE_LENGTH = 6;
/** Differs from `INVITE_CODE_LENGTH`, so that a code entered in the wrong field is recognized. */
export const LINK_CODE_LENGTH = 8;

const MAX_CODE_INPUT_LENGTH = 300;
/** Matches the code in a pasted message from `buildInviteMessage` or `buildLinkMessage`. */
const SHARED_CODE_PATTERN = /code: ([A-Z\d-]+)/;

function createCodeSchema(
  length: number,
  otherLength: number,
  otherLengthMessage: string,
): z.ZodType<string, string> {
  const lengthMessage = `The code has ${length} letters and numbers.`;
  return z
    .string()
    .max(MAX_CODE_INPUT_LENGTH, lengthMessage)
    .transform(text => normalizeCode(SHARED_CODE_PATTERN.exec(text)?.[1] ?? text))
    .superRefine((code, context) => {
      const invalidCharacter = Array.from(code).find(symbol => !CODE_ALPHABET.includes(symbol));
      if (code.length !== length) {
        const isOtherCode = code.length === otherLength && !invalidCharacter;
        context.addIssue(isOtherCode ? otherLengthMessage : lengthMessage);
      } else if (invalidCharacter) {
        context.addIssue(`Codes never contain "${invalidCharacter}". Check that character.`);
      }
    });
}

export const inviteCodeInputSchema = createCodeSchema(
  INVITE_CODE_LENGTH,
  LINK_CODE_LENGTH,
  `That looks like a family code. An invite code has ${INVITE_CODE_LENGTH} characters.`,
);

export const linkCodeInputSchema = createCodeSchema(
  LINK_CODE_LENGTH,
  INVITE_CODE_LENGTH,
  `That looks like an academy's invite code. A family code has ${LINK_CODE_LENGTH} characters.`,
);

export function generateCode(length: number, getRandomIndex: (count: number) => number): string {
  return Array.from({ length }, () => CODE_ALPHABET[getRandomIndex(CODE_ALPHABET.length)]).join('');
}

/** Example: "CDFH-3479". */
export function formatLinkCode(code: string): string {
  return `${code.slice(0, LINK_CODE_LENGTH / 2)}-${code.slice(LINK_CODE_LENGTH / 2)}`;
}

export function buildInviteMessage(academyName: string, code: string): string {
  return `Rallyform invite code: ${code}. Enter it in the app to join ${academyName}.`;
}

export function buildLinkMessage(code: string): string {
  return `My Rallyform family code: ${formatLinkCode(code)}. Sign up as a parent and choose "Link a child".`;
}
