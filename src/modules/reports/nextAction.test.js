import { mapValues } from 'es-toolkit';
import {
  completeMock,
  repeatAttempt,
} from '../../../test/support/sessionFixtures';
import { gradeSession } from '../exam/grading';
import { chooseNextAction } from './nextAction';

const QUESTION_COUNTS = { VR: 44, DM: 35, QR: 36, SJ: 69 };
const LOSING_ATTEMPTS = {
  time: { outcome: 'blank' },
  rushing: { outcome: 'wrong', seconds: 20 },
  accuracy: { outcome: 'wrong' },
  halfMark: { kind: 'rating', outcome: 'half' },
  parked: { outcome: 'wrong', seconds: 3, firstAction: 'flag' },
};

const chooseForAttempts = attempts =>
  chooseNextAction(gradeSession(completeMock(attempts)));

/** Plays a full paper of one-mark questions. `losses` counts questions by attempt and section. */
function chooseForLosses(losses) {
  return chooseForAttempts(
    mapValues(QUESTION_COUNTS, (questionCount, sectionId) => {
      const attempts = Object.entries(losses).flatMap(([name, counts]) =>
        repeatAttempt(counts[sectionId] ?? 0, LOSING_ATTEMPTS[name]),
      );
      return [...attempts, ...repeatAttempt(questionCount - attempts.length)];
    }),
  );
}

test.each([
  [
    'time opens triage in the section that lost most to time',
    { time: { VR: 2, QR: 5 }, rushing: { VR: 6 } },
    'triage',
    'QR',
  ],
  [
    'rushing opens pace in the section that lost most to rushing',
    { time: { VR: 6 }, rushing: { VR: 2, DM: 5 } },
    'pace',
    'DM',
  ],
  [
    'time is summed over sections, and accuracy is not',
    { time: { VR: 3, DM: 4 }, accuracy: { VR: 6, DM: 6, SJ: 6 } },
    'triage',
    'DM',
  ],
  [
    'accuracy opens the section with the lowest share of its marks',
    { accuracy: { QR: 12, SJ: 20 } },
    'QR.accuracy',
    'QR',
  ],
  [
    'accuracy wins by half a mark',
    { time: { SJ: 4 }, rushing: { SJ: 4 }, halfMark: { SJ: 9 } },
    'SJ.accuracy',
    'SJ',
  ],
  [
    'time wins a tie with rushing',
    { time: { SJ: 4 }, rushing: { VR: 4 } },
    'triage',
    'SJ',
  ],
  [
    'time wins a tie with accuracy',
    { time: { SJ: 4 }, accuracy: { VR: 4 } },
    'triage',
    'SJ',
  ],
  [
    'rushing wins a tie with accuracy',
    { rushing: { SJ: 4 }, accuracy: { VR: 4 } },
    'pace',
    'SJ',
  ],
  [
    'the earlier section wins a tie between sections',
    { time: { DM: 3, QR: 3 } },
    'triage',
    'DM',
  ],
  [
    'the accuracy losses of a stronger section do not compete',
    { time: { VR: 8 }, accuracy: { VR: 5, SJ: 12 } },
    'triage',
    'VR',
  ],
  [
    'planned losses do not compete',
    { parked: { VR: 9 }, rushing: { QR: 2 }, accuracy: { VR: 3 } },
    'VR.accuracy',
    'VR',
  ],
  [
    'flagged guesses beyond a quarter of the section are rushing',
    { parked: { VR: 15 }, accuracy: { VR: 3 } },
    'pace',
    'VR',
  ],
  [
    'a weakest section that lost only planned marks gives way',
    { parked: { VR: 9 }, accuracy: { QR: 1 } },
    'QR.accuracy',
    'QR',
  ],
])('%s', (_, losses, skillKey, sectionId) => {
  expect(chooseForLosses(losses)).toMatchObject({ skillKey, sectionId });
});

test('with no marks lost, there is no cause to name', () => {
  expect(chooseForLosses({})).toBeNull();
});

test('with only planned losses, the cause is neither time nor rushing', () => {
  expect(chooseForLosses({ parked: { DM: 2 } })).toMatchObject({
    cause: 'parked',
    skillKey: 'DM.accuracy',
    sectionMarksLost: 2,
  });
});

test('gives the unplanned marks lost in the paper and in the section', () => {
  expect(
    chooseForLosses({ rushing: { VR: 2, QR: 5 }, parked: { QR: 3 } }),
  ).toMatchObject({ cause: 'rushing', paperMarksLost: 7, sectionMarksLost: 5 });
});

test('names the question type that lost most marks to the cause', () => {
  const action = chooseForAttempts({
    DM: [
      { type: 'venn', outcome: 'wrong' },
      ...repeatAttempt(2, { type: 'venn', outcome: 'blank' }),
      { type: 'interpreting', kind: 'yesno', outcome: 'wrong' },
    ],
  });
  expect(action).toMatchObject({
    cause: 'accuracy',
    questionType: 'interpreting',
    typeMarksLost: 2,
  });
});
