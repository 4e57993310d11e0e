import { createQuestion } from '../../../test/support/questionFixtures';
import {
  createPracticeContext,
  START_MS,
} from '../../../test/support/sessionFixtures';
import { listRequiredQuestionIds, startRequestedSession } from './sessionStart';

const SPRINT = { type: 'mock', kind: 'sprint' };
const TASTER = { type: 'drill', mode: 'pack', packId: 'dm-taster' };

function startRequest(request, inputs) {
  const context = createPracticeContext(inputs);
  const questions = listRequiredQuestionIds(request, context).map(id =>
    createQuestion({ id }),
  );
  const identity = { id: 'session-1', sequenceNumber: 0 };
  return startRequestedSession(request, context, questions, identity, START_MS);
}

test.each([
  [SPRINT, false, true],
  [SPRINT, true, false],
  [TASTER, false, false],
])(
  'for %j with isPremium %s, isFreeSprint is %s',
  (request, isPremium, expected) => {
    expect(startRequest(request, { isPremium }).session.isFreeSprint).toBe(
      expected,
    );
  },
);

test('a seen question starts as a repeat', () => {
  const { responses } = startRequest(TASTER, { seenIds: ['dm-taster-3'] });
  expect(responses.filter(response => !response.isFirstSight)).toMatchObject([
    { questionId: 'dm-taster-3' },
  ]);
});
