const nameCollator = new Intl.Collator('en', { numeric: true });

/** Sorts as a reader expects: "U9" before "U11", and "Élise" beside "Elise". */
export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
  return [...items].sort((left, right) => nameCollator.compare(getName(left), getName(right)));
}

/** Letters that Unicode does not decompose. */
const LETTER_SPELLINGS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

function normalizeName(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'\u2019]/g, '')
    .toLowerCase()
    .replace(/[æđıłøœß]/g, letter => LETTER_SPELLINGS[letter]);
}

/** Keeps the people whose name contains each word of `searchText`, ignoring case and accents. */
export function filterByName<Person extends { displayName: string }>(
  people: readonly Person[],
  searchText: string,
): readonly Person[] {
  const words = normalizeName(searchText).split(/\s+/).filter(Boolean);
  return words.length === 0
    ? people
    : people.filter(({ displayName }) => {
        const name = normalizeName(displayName);
        return words.every(word => name.includes(word));
      });
}
