const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

/** Removes letter case, accents and apostrophes: "Zoë O’Neil" becomes "zoe oneil". */
function toSearchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[æđıłøœß]/g, letter => LETTER_REPLACEMENTS[letter]);
}

/** Creates a test for names that contain every word of `searchText`, in any order. */
export function createNameMatcher(searchText: string): (name: string) => boolean {
  const terms = toSearchKey(searchText)
    .split(/[\s,.-]+/)
    .filter(Boolean);
  return name => terms.every(term => toSearchKey(name).includes(term));
}
