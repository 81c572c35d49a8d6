import { computeAreaScores } from '../../src/domain/assistant/parentAssessment';
import {
  buildDelete,
  buildGet,
  buildList,
  buildSet,
  buildUpdate,
  describeRules,
} from './rulesTable';

function describeAuthorOnlyRules({
  title,
  collectionName,
  authorField,
  fields,
  invalidChanges,
  extraRows,
}) {
  const author = fields[authorField];
  const path = `${collectionName}/${author}_a`;
  const absent = { [path]: null };
  describeRules(title, { [path]: fields }, [
    ['get', buildGet(path), [author]],
    ['get a missing document', buildGet(path), [author], absent],
    ['list by author', buildList(collectionName, [authorField, '==', author]), [author]],
    ['list without a filter', buildList(collectionName), []],
    ['create', buildSet(path, fields), [author], absent],
    ['update', buildUpdate(path, { updatedAt: 9 }), []],
    ...[{ [authorField]: 'coach' }, { isAdmin: true }, ...invalidChanges].map(changes => [
      `create with ${JSON.stringify(changes).slice(0, 60)}`,
      buildSet(path, { ...fields, ...changes }),
      [],
      absent,
    ]),
    ...extraRows,
  ]);
}

const question = { userId: 'player', role: 'user', text: 'Hello', createdAt: 1, updatedAt: 1 };
describeAuthorOnlyRules({
  title: 'chatMessages',
  collectionName: 'chatMessages',
  authorField: 'userId',
  fields: question,
  invalidChanges: [{ role: 'assistant' }, { text: 'x'.repeat(2001) }],
  extraRows: [
    ['create under the id of a reply', buildSet('chatMessages/player_a_reply', question), []],
  ],
});

const answers = Array(12).fill(3);
const assessment = {
  parentId: 'parent',
  answers,
  areaScores: computeAreaScores(answers),
  guidance: null,
  createdAt: 1,
  updatedAt: 1,
};
describeAuthorOnlyRules({
  title: 'parentAssessments (acceptance check 8: only the parent sees one)',
  collectionName: 'parentAssessments',
  authorField: 'parentId',
  fields: assessment,
  invalidChanges: [{ guidance: 'Well done' }, { answers: [3] }, { answers: Array(12).fill(6) }],
  extraRows: [
    ['delete', buildDelete('parentAssessments/parent_a'), ['parent']],
    [
      'create as a coach',
      buildSet('parentAssessments/coach_a', { ...assessment, parentId: 'coach' }),
      [],
    ],
  ],
});
