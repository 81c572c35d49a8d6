const nameCollator = new Intl.Collator('en', { numeric: true });

/** Sorts as a reader expects: "U9" before "U11", and "Élise" beside "Elise". */
export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
  return [...items].sort((left, right) => nameCollator.compare(getName(left), getName(right)));
}
