import { readSourceFiles } from './sourceFiles';

const DATE = '2027-01-07';
const RANGE = { startDate: DATE, endDate: DATE };

/** The calls that cover each form of a builder that branches or takes more than ids and dates. */
const ARGUMENT_LISTS = {
  buildParentLinksQuery: [
    ['id', 'player'],
    ['id', 'parent'],
  ],
  buildSessionsQuery: [['id', RANGE]],
  buildSkippedSessionsQuery: [['id', RANGE]],
  buildGroupPlansQuery: [['id', RANGE]],
  buildVideosQuery: [null, 'serve'].flatMap(strokeType => [
    [{ playerId: 'id', strokeType }],
    [{ playerId: 'id', strokeType, needsFeedback: true }],
    [{ staffId: 'id', strokeType, needsFeedback: true }],
  ]),
};

function listArguments(name, buildQuery) {
  if (!ARGUMENT_LISTS[name] && /\?|&&|\|\||\bif\b/.test(String(buildQuery))) {
    throw new Error(`${name} branches, so it needs an entry in ARGUMENT_LISTS`);
  }
  return ARGUMENT_LISTS[name] ?? [Array(buildQuery.length).fill(DATE)];
}

/** Calls every `build…Query` export of src/db. */
export function listClientQueries() {
  return readSourceFiles('src/db')
    .filter(({ text }) => /\): QuerySpec</.test(text))
    .flatMap(({ filePath }) => Object.entries(require(filePath)))
    .filter(([name]) => /^build\w+Query$/.test(name))
    .flatMap(([name, buildQuery]) =>
      listArguments(name, buildQuery).map(args => {
        const { collection, filters = [], orderBy } = buildQuery(...args);
        return {
          source: name,
          collectionName: collection.name,
          clauses: orderBy ? [...filters, orderBy] : filters,
        };
      }),
    );
}
