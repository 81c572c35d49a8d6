import { readFileSync } from 'node:fs';
import {
  buildDelete,
  buildGet,
  buildList,
  buildSet,
  buildUpdate,
  describeRules,
} from './rulesTable';

const approvalPath = 'guardianApprovals/player';
const approval = { approval: { guardianEmail: 'guardian@example.com', approvedAt: 1 } };
const verification = { notice: 'passwordCleared', updatedAt: 1 };

describeRules(
  'guardianApprovals and oneTimeCodes',
  { [approvalPath]: approval, 'oneTimeCodes/player': { attemptCount: 5 } },
  [
    ['get an approval', buildGet(approvalPath), ['player']],
    ['list approvals', buildList('guardianApprovals'), []],
    ['create an approval', buildSet(approvalPath, approval), [], { [approvalPath]: null }],
    ['delete an approval', buildDelete(approvalPath), []],
    ['get a code', buildGet('oneTimeCodes/player'), []],
    ['reset attemptCount', buildUpdate('oneTimeCodes/player', { attemptCount: 0 }), []],
  ],
);

// The actors' tokens have no email_verified claim, so these documents revoke two of them.
describeRules(
  'revoked tokens',
  { 'emailVerifications/player': verification, 'emailVerifications/coach': verification },
  [
    ['get a user', buildGet('users/player'), ['parent', 'director']],
    ['get a summary', buildGet('playerSummaries/player'), ['parent', 'director']],
    ['update a user', buildUpdate('users/player', { displayName: 'Ana', updatedAt: 2 }), []],
    ['get the verification', buildGet('emailVerifications/player'), []],
    ['dismiss the notice', buildUpdate('emailVerifications/player', { notice: null }), []],
    ['delete the verification', buildDelete('emailVerifications/player'), []],
    ['create a verification', buildSet('emailVerifications/parent', verification), []],
  ],
);

test('only isSignedIn tests for a token, so no rule accepts a revoked one', () => {
  expect(readFileSync('firestore.rules', 'utf8').match(/request\.auth != null/g)).toHaveLength(1);
});
