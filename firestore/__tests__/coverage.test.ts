import { readFileSync } from 'node:fs';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { listClientQueries } from './clientQueries';
import { listServerQueries } from './serverQueries';
import { readSourceFiles } from './sourceFiles';

// The emulator runs any query without an index, so the indexes are checked against the source.

const EQUALITY_MODES = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};
const ORDER_MODES = { asc: 'ASCENDING', desc: 'DESCENDING' };

/** An index holds the equality fields in any order, then the ordered fields, then other ranges. */
function getRequiredIndex({ source, collectionName, clauses }) {
  const listFields = modes =>
    clauses
      .filter(([, operator]) => modes[operator])
      .map(([field, operator]) => `${field} ${modes[operator]}`);
  const fields = [...listFields(EQUALITY_MODES), ...listFields(ORDER_MODES)];
  for (const [field] of clauses) {
    if (!fields.some(entry => entry.startsWith(`${field} `))) {
      fields.push(`${field} ASCENDING`);
    }
  }
  return { source, collectionName, fields, equalityCount: listFields(EQUALITY_MODES).length };
}

function isServedBy({ collectionName, fields, equalityCount }, index) {
  const formatFields = entries =>
    [...entries.slice(0, equalityCount).sort(), ...entries.slice(equalityCount)].join();
  const indexFields = index.fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
  );
  return (
    index.collectionGroup === collectionName &&
    index.queryScope === 'COLLECTION' &&
    formatFields(indexFields) === formatFields(fields)
  );
}

const listMatches = (files, pattern) => [
  ...new Set(files.flatMap(({ text }) => [...text.matchAll(pattern)].map(match => match[1]))),
];

const queries = [...listClientQueries(), ...listServerQueries()].map(getRequiredIndex);

test('every query over more than one field has a composite index', () => {
  expect(
    queries.filter(
      query => query.fields.length > 1 && !indexes.some(index => isServedBy(query, index)),
    ),
  ).toEqual([]);
});

test('every composite index serves a query', () => {
  expect(indexes.filter(index => !queries.some(query => isServedBy(query, index)))).toEqual([]);
});

test('no query uses a field whose automatic index is disabled', () => {
  const isAffected = ({ collectionName, fields }, { collectionGroup, fieldPath }) =>
    (collectionName === collectionGroup || collectionName.startsWith('[')) &&
    fields.some(field => field.includes(fieldPath));
  expect(
    queries.filter(query => fieldOverrides.some(override => isAffected(query, override))),
  ).toEqual([]);
});

test('the app builds filtered queries only in src/db', () => {
  const files = ['src/hooks', 'src/sync'].flatMap(directory => readSourceFiles(directory));
  expect(
    files
      .filter(({ text }) => /(filters|orderBy): \[|buildPlayerQuery/.test(text))
      .map(({ filePath }) => filePath),
  ).toEqual([]);
});

describe('collections', () => {
  const ruleNames = listMatches(
    [{ text: readFileSync('firestore.rules', 'utf8') }],
    /match \/(?!databases)(\w+)\//g,
  );
  const definedNames = listMatches(
    ['src/domain', 'functions/src'].flatMap(directory => readSourceFiles(directory)),
    /(?:defineCollection\(\s*|(?:Collection = |Ref\(\s*)\{ name: )'(\w+)'/g,
  );
  const listMissingNames = names =>
    [...new Set([...ruleNames, ...definedNames])].filter(name => !names.includes(name));

  test('each has a rules table', () => {
    const tables = readSourceFiles('firestore/__tests__', /\.backend\.test\.ts$/);
    expect(listMissingNames(listMatches(tables, /['`](\w+)['/]/g))).toEqual([]);
  });

  test('each is in docs/access.md', () => {
    expect(
      listMissingNames(listMatches(readSourceFiles('docs', /^access\.md$/), /`(\w+)`/g)),
    ).toEqual([]);
  });

  test('each that only the server can read expires by a TTL policy', () => {
    expect(
      fieldOverrides
        .filter(({ ttl }) => ttl)
        .map(({ collectionGroup }) => collectionGroup)
        .sort(),
    ).toEqual(definedNames.filter(name => !ruleNames.includes(name)).sort());
  });
});
