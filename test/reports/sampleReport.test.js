import { sumBy } from 'es-toolkit';
import {
  SAMPLE_ADVICE,
  SAMPLE_FINDING,
  SAMPLE_MARKS_LOST,
  SAMPLE_QUESTIONS,
} from '../../src/config/sampleReport';
import { buildCoaching } from '../../src/modules/findings/coaching';
import { getMarksLost } from '../../src/modules/reports/score';
import { describeFinding } from '../../src/screens/Report/wording/finding';
import { describeNextAction } from '../../src/screens/Report/wording/nextAction';
import { completeMock, createOutcome } from '../support/sessionFixtures';

const attempts = SAMPLE_QUESTIONS.map(({ outcome, isParked, ...question }) => ({
  ...question,
  outcome: outcome === 'right' ? 'correct' : outcome,
  firstAction: isParked ? 'flag' : 'answer',
}));
const record = completeMock(
  { DM: attempts },
  { durationSeconds: sumBy(attempts, attempt => attempt.seconds) },
);
const sessionOutcome = createOutcome(record);
const { finding } = buildCoaching(sessionOutcome, true);

test('the sample finding is what a report says about the sample section', () => {
  expect(describeFinding(finding)).toEqual([
    SAMPLE_FINDING.lead,
    SAMPLE_FINDING.detail,
  ]);
});

test.each(Object.entries(SAMPLE_MARKS_LOST))(
  'that report counts the sample’s %s losses as %d',
  (cause, expected) => {
    expect(getMarksLost(sessionOutcome.report, cause)).toBe(expected);
  },
);

test('that report gives the sample’s advice', () => {
  expect(describeNextAction(sessionOutcome, finding)).toContain(SAMPLE_ADVICE);
});
