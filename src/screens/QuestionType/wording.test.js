import {
  createTypeAttempts,
  createTypeRecords,
} from '../../../test/support/typeFixtures';
import { assessType } from '../../modules/questionTypes/typeAssessment';
import { describeType } from './wording';

const ACTION = {
  cause: 'accuracy',
  skillKey: 'VR.accuracy',
  questionType: 'inference',
  typeMarksLost: 2,
};

/** Every inference question is wrong, and as many detail questions are right. */
function describeLead(answerCount, action) {
  const records = createTypeRecords(
    createTypeAttempts('inference', 0, answerCount),
    createTypeAttempts('detail', answerCount, answerCount),
  );
  return describeType(assessType(records, 'inference'), action).lead.join(' ');
}

test('the next action’s type leads with the marks that it cost', () => {
  expect(describeLead(2, ACTION)).toMatch(
    /^Inference questions are your next action.+ cost you 2 marks/,
  );
});

test('a confirmed fault leads, even for the next action’s type', () => {
  expect(describeLead(20, ACTION)).toMatch(
    /^Inference questions are a weak spot/,
  );
});

test.each([
  undefined,
  { ...ACTION, questionType: 'detail' },
  { ...ACTION, cause: 'time', skillKey: 'triage' },
])('the verdict leads if the pending action is %j', action => {
  expect(describeLead(2, action)).toMatch(/^It is too early to tell/);
});
