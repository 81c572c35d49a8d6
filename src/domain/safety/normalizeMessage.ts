import {
  SPELLING_EXCEPTIONS,
  SPELLING_KEYWORDS,
  SPELLING_VARIANTS,
} from '../../data/safety/spelling';
import { compilePhrases } from './patterns';

const VOWELS = ['a', 'e', 'i', 'o', 'u'];

/** Returns single-edit variants of `keyword`. The first letter is rarely mistyped and stays fixed. */
function generateMisspellings(keyword: string): string[] {
  return [...keyword.slice(1)].flatMap((letter, index) => {
    const prefix = keyword.slice(0, index + 1);
    const suffix = keyword.slice(index + 2);
    const replacements = ['', letter + letter, ...(VOWELS.includes(letter) ? VOWELS : [])];
    return [
      ...replacements.map(replacement => prefix + replacement + suffix),
      prefix + suffix.slice(0, 1) + letter + suffix.slice(1),
    ];
  });
}

const VALID_WORDS = new Set([...SPELLING_KEYWORDS, ...SPELLING_EXCEPTIONS]);
const KEYWORD_BY_MISSPELLING = new Map(
  SPELLING_KEYWORDS.flatMap(keyword =>
    generateMisspellings(keyword)
      .filter(misspelling => !VALID_WORDS.has(misspelling))
      .map(misspelling => [misspelling, keyword] as const),
  ),
);
const VARIANT_PATTERNS = Object.entries(SPELLING_VARIANTS).map(([spelling, variants]) => ({
  spelling,
  pattern: compilePhrases([variants], 'g'),
}));

/** Converts `text` to the form that the patterns in src/data/safety expect. */
export function normalizeMessage(text: string): string {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'`\u2018\u2019\u02bc\u200b-\u200d]/g, '')
    .replace(/([a-z])\1{2,}/g, '$1')
    .replace(/\.{2,}|[^a-z0-9.!?]+/g, ' ')
    .replace(/[.!?]+/g, ' . ')
    .replace(/ +/g, ' ')
    .replace(/[a-z]{4,}/g, word => KEYWORD_BY_MISSPELLING.get(word) ?? word)
    .trim();
  return VARIANT_PATTERNS.reduce(
    (current, { spelling, pattern }) => current.replace(pattern, spelling),
    words,
  );
}
