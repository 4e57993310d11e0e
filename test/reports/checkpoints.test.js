// A sprint's VR section: question 4 is due after 120 s, question 8 after 210 s, and the sweep after 330 s.
import fc from 'fast-check';
import { traceSections } from '../../src/components/organisms/paceChart/paceTraces';
import { describeMeasure } from '../../src/config/checkpointPhrases';
import { judgeCheckpoints } from '../../src/modules/checkpoints/checkpointResults';
import {
  getCheckpointCue,
  RESULT_CUE_SECONDS,
} from '../../src/modules/checkpoints/cues';
import { NOTICEABLE_GAP_SECONDS } from '../../src/modules/findings/paceVerdict';
import { buildReport } from '../../src/modules/reports/report';
import { describeCue } from '../../src/screens/MockPlayer/cueDisplay';
import { toChartSection } from '../../src/screens/Report/chartSections';
import { createQuestion } from '../support/questionFixtures';
import {
  applySteps,
  endClosingReview,
  endSection,
  endSessionNow,
  goToNext,
  goToQuestion,
  startMock,
  waitSeconds,
} from '../support/sessionFixtures';
import { answerAfter } from './papers';

const QUESTION_COUNT = 12;
const END = [endSection(0), endClosingReview()];

function playSection(steps, targets = Array(QUESTION_COUNT).fill(30)) {
  const questions = targets.map((targetSeconds, index) =>
    createQuestion({
      id: `vr-${index}`,
      stimulusId: `s-${index}`,
      sectionId: 'VR',
      targetSeconds,
    }),
  );
  return applySteps(startMock([{ questions, durationSeconds: 360 }]), steps);
}

const answerEach = (count, seconds) => Array(count).fill(answerAfter(seconds));
const getPacing = record => buildReport(record).pacing[0];
const judgeRecord = record =>
  judgeCheckpoints(record.session, getPacing(record));
const traceRecord = record =>
  traceSections([toChartSection(record.session, getPacing(record))])[0];

describe('the cue', () => {
  test.each([
    ['at the start', [], 'Finish question 4 with 4:00 left'],
    [
      'on an early finish',
      answerEach(4, 20),
      'Checkpoint met · 40\u00a0s ahead',
    ],
    ['on a finish 12 s late', answerEach(4, 33), 'Checkpoint met · On time'],
    [
      'on a finish 40 s late',
      answerEach(4, 40),
      '40\u00a0s behind · Park a long one',
    ],
    [
      '15 s after an unmet checkpoint',
      [waitSeconds(135)],
      'Question 4 was due with 4:00 left',
    ],
    [
      'after two unmet checkpoints',
      [waitSeconds(240)],
      'Question 8 was due with 2:30 left',
    ],
    [
      'once a result has shown',
      [...answerEach(4, 20), waitSeconds(RESULT_CUE_SECONDS)],
      'Finish question 8 with 2:30 left',
    ],
    [
      'after a jump over unseen questions',
      [goToQuestion(6)],
      'Finish question 4 with 4:00 left',
    ],
    [
      'after the last question checkpoint',
      answerEach(9, 20),
      'Sweep for blanks with 0:30 left',
    ],
    ['at the sweep', answerEach(10, 33), 'Sweep now · 2 blanks to fill'],
    [
      'at the sweep with no blank',
      answerEach(12, 28),
      'Sweep done · No blanks',
    ],
  ])('%s', (_, steps, expected) => {
    expect(describeCue(getCheckpointCue(playSection(steps))).text).toBe(
      expected,
    );
  });

  test('is absent once the section has closed', () => {
    expect(getCheckpointCue(playSection([waitSeconds(360)]))).toBeNull();
  });
});

describe('the report', () => {
  test.each([
    [
      'a steady paper',
      [...answerEach(12, 26), ...END],
      [
        [true, '16\u00a0s ahead'],
        [true, 'On time'],
        [true, 'No blanks'],
      ],
    ],
    [
      'a slow paper',
      [...answerEach(8, 60), ...END],
      [
        [false, '2\u00a0min behind'],
        [false, 'Not reached'],
        [false, '7 blanks'],
      ],
    ],
    [
      'a quick start that ran out of time, which is no lead',
      [...answerEach(4, 10), waitSeconds(400), ...END],
      [
        [true, 'On time'],
        [false, 'Not reached'],
        [false, '8 blanks'],
      ],
    ],
    [
      'a paper stopped between two checkpoints',
      [...answerEach(2, 75), endSessionNow()],
      [
        [false, 'Not reached'],
        [null, 'Not reached'],
        [null, 'Not reached'],
      ],
    ],
    [
      'a skip that is never answered',
      [goToNext(), ...answerEach(11, 29), ...END],
      [
        [true, '33\u00a0s ahead'],
        [true, 'On time'],
        [false, '1 blank'],
      ],
    ],
  ])('of %s', (_, steps, expected) => {
    const results = judgeRecord(playSection(steps));
    expect(
      results.map(({ isMet, measure }) => [isMet, describeMeasure(measure)]),
    ).toEqual(expected);
  });

  test('draws the question checkpoints, but not the sweep', () => {
    const record = playSection([...answerEach(12, 29), ...END]);
    expect(traceRecord(record).checkpoints).toEqual([
      { position: 4, seconds: 120, isMet: true },
      { position: 8, seconds: 210, isMet: false },
    ]);
  });

  test('draws no checkpoint beyond the end of an unfinished curve', () => {
    const record = playSection([...answerEach(1, 150), endSessionNow()]);
    expect(traceRecord(record).checkpoints).toEqual([]);
  });
});

describe('for any targets and times', () => {
  const createSeconds = (length, max) =>
    fc.array(fc.integer({ min: 8, max }), {
      minLength: length,
      maxLength: length,
    });
  const assertProperty = predicate =>
    fc.assert(
      fc.property(
        createSeconds(QUESTION_COUNT, 90),
        createSeconds(4, 52),
        (targets, times) =>
          predicate(
            playSection(
              times.map(seconds => answerAfter(seconds)),
              targets,
            ),
          ),
      ),
      { seed: 1, numRuns: 200 },
    );

  test('a checkpoint is missed exactly when the curve is noticeably behind there', () => {
    assertProperty(state => {
      const record = applySteps(state, END);
      const { cumSeconds, idealSeconds } = getPacing(record).pacePoints[3];
      expect(judgeRecord(record)[0].isMet).toBe(
        cumSeconds - idealSeconds < NOTICEABLE_GAP_SECONDS,
      );
    });
  });

  test('the cue and the report give the same verdict', () => {
    assertProperty(state => {
      const [{ isMet }] = judgeRecord(applySteps(state, END));
      expect(getCheckpointCue(state).kind).toBe(isMet ? 'met' : 'missed');
    });
  });
});
