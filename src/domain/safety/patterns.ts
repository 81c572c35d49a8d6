import type { ConceptRule } from '../../data/safety/vocabulary';

/** Children often omit punctuation, so a sentence boundary alone would combine unrelated concepts. */
const CONTEXT_WORD_COUNT = 10;

export function compilePhrases(phrases: readonly string[], flags?: string): RegExp {
  const source = phrases
    .join('|')
    .replaceAll('~ ~ ~ ', '(\\w+ ){0,9}')
    .replaceAll('~ ~ ', '(\\w+ ){0,6}')
    .replaceAll('~ ', '(\\w+ ){0,3}')
    .replace(/\((?!\?)/g, '(?:');
  return new RegExp(`\\b(?:${source})\\b`, flags);
}

/** Returns the range of `sentence` with up to CONTEXT_WORD_COUNT words on each side. */
function getContext(sentence: string, startIndex: number, endIndex: number): string {
  let contextStart = startIndex;
  let contextEnd = endIndex;
  for (let wordCount = 0; wordCount < CONTEXT_WORD_COUNT; wordCount += 1) {
    contextStart = sentence.lastIndexOf(' ', contextStart - 2) + 1;
    const spaceIndex = sentence.indexOf(' ', contextEnd + 1);
    contextEnd = spaceIndex === -1 ? sentence.length : spaceIndex;
  }
  return sentence.slice(contextStart, contextEnd);
}

/** Returns a predicate over one normalized sentence. */
export function compileRule({ concepts, exception }: ConceptRule): (sentence: string) => boolean {
  const [anchor, ...otherConcepts] = concepts;
  const anchorPattern = compilePhrases([anchor], 'g');
  const requiredPatterns = otherConcepts.map(concept => compilePhrases([concept]));
  const exceptionPattern = exception === undefined ? null : compilePhrases([exception]);
  return sentence => {
    anchorPattern.lastIndex = 0;
    for (let match = anchorPattern.exec(sentence); match; match = anchorPattern.exec(sentence)) {
      const context = getContext(sentence, match.index, anchorPattern.lastIndex);
      if (
        requiredPatterns.every(pattern => pattern.test(context)) &&
        !exceptionPattern?.test(context)
      ) {
        return true;
      }
    }
    return false;
  };
}
