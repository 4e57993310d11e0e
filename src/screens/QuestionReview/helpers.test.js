import { BANK_CHANGES } from '../../../test/support/changedContent';
import {
  completeDrill,
  completeMock,
} from '../../../test/support/sessionFixtures';
import { arrangeQuestions } from '../../modules/exam/bankChanges';
import { gradeSession } from '../../modules/exam/grading';
import { SESSION_RULES } from '../../modules/exam/sessionKinds';
import {
  describeBankChange,
  describeSelection,
  describeTiming,
  describeUnseen,
  listBehaviourChips,
} from './helpers';

const gradeInMock = attempt => gradeSession(completeMock({ DM: [attempt] }))[0];
const gradeInDrill = attempt =>
  gradeSession(completeDrill('pack', [attempt]))[0];
const listLabels = (result, sessionKind, isPremium = true) =>
  listBehaviourChips(result, SESSION_RULES[sessionKind], isPremium).map(
    chip => chip.label,
  );

describe('a wrong guess with a flag', () => {
  const result = gradeInMock({
    outcome: 'wrong',
    seconds: 3,
    firstAction: 'flag',
  });

  test('is shown as planned, not as rushing', () => {
    expect(listLabels(result, 'sprint')).toEqual([
      'Flagged',
      'Planned guess',
      'Parked: a planned loss',
    ]);
  });

  test('is planned in a guess drill, even beyond the parking allowance', () => {
    expect(listLabels({ ...result, isParked: false }, 'guess')).toContain(
      'Parked: a planned loss',
    );
  });

  test('shows a free user nothing that the report locks', () => {
    expect(listLabels(result, 'sprint', false)).toEqual(['Flagged', 'Guess']);
  });
});

test.each([
  ['pack', 'Repeat: not counted'],
  ['guess', 'Repeat'],
])('a repeat in a %s drill is labelled "%s"', (sessionKind, expected) => {
  const result = gradeInDrill({ seconds: 30 });
  const response = { ...result.response, isFirstSight: false };
  expect(listLabels({ ...result, response }, sessionKind)).toEqual([expected]);
});

describe('a drill answer after the budget', () => {
  test('is marked as late, not as a loss to accuracy', () => {
    expect(
      listLabels(gradeInDrill({ outcome: 'wrong', seconds: 78 }), 'pack'),
    ).toEqual(['Late', 'Lost to time']);
  });

  test('says that a right one counts as blank for skills', () => {
    expect(describeTiming(gradeInDrill({ seconds: 78 }))).toContain(
      'keeps its marks, but counts as blank',
    );
  });
});

test.each([
  ['retired', expect.stringContaining('has been retired')],
  ['re-keyed', expect.stringContaining('has been corrected')],
  ['lost', expect.stringContaining('An update removed')],
  ['re-targeted', null],
])('the note on a question that was %s', (changeName, expected) => {
  const state = completeMock({ DM: [{}] });
  const [question] = arrangeQuestions(
    state.session,
    state.questions.flatMap(new Map(BANK_CHANGES).get(changeName)),
  );
  expect(describeBankChange(gradeSession(state)[0], question)).toEqual(
    expected,
  );
});

test('the map accounts for the marks of unreached questions', () => {
  expect(
    describeUnseen([
      { ...gradeInDrill({ kind: 'yesno', outcome: 'blank' }), isSeen: false },
    ]),
  ).toBe('Not shown: 1 question that you did not reach, worth 2 marks.');
});

test('the map relates the lost marks to the count of its "Lost marks" filter', () => {
  const results = gradeSession(
    completeMock({ DM: [{ kind: 'yesno', outcome: 'wrong' }, {}, {}] }),
  );
  expect(describeSelection(results)).toBe(
    'You lost 2 marks on 1 of these 3 questions.',
  );
});
