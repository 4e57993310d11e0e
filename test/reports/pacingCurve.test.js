// The pacing curve's opening section, its sentence and what it draws.
import {
  clipToSide,
  listWidestGaps,
  traceSections,
} from '../../src/components/organisms/paceChart/paceTraces';
import { buildCoaching } from '../../src/modules/findings/coaching';
import { getPaceVerdict } from '../../src/modules/findings/paceVerdict';
import { buildReport } from '../../src/modules/reports/report';
import { toChartSection } from '../../src/screens/Report/chartSections';
import {
  describePaperPace,
  describeSectionPace,
} from '../../src/screens/Report/wording/pacing';
import {
  createOutcome,
  endClosingReview,
  endSection,
  goToNext,
  goToQuestion,
  repeatAttempt,
  setVisibility,
  toggleFlag,
  waitSeconds,
} from '../support/sessionFixtures';
import {
  answerAfter,
  completePaper,
  fillSection,
  playVerbalPaper,
  SKIPPED,
  SLOW_SECTION,
  WRONG,
} from './papers';

/** Two minutes behind at question 3, and 13 s ahead at the end. */
const RECOVERED_SECTION = fillSection(repeatAttempt(3, { seconds: 94 }), {
  seconds: 35,
});

const getVerdicts = record => buildReport(record).pacing.map(getPaceVerdict);
const getSentence = record =>
  describeSectionPace(getVerdicts(record)[0], false);
const getTraces = record =>
  traceSections(
    buildReport(record).pacing.map(pacing =>
      toChartSection(record.session, pacing),
    ),
  );
const getGaps = record => listWidestGaps(getTraces(record));

describe.each([
  ['premium', true],
  ['free', false],
])('a %s user’s curve', (_, isPremium) => {
  const getOpeningSectionId = sections =>
    buildCoaching(createOutcome(completePaper(sections)), isPremium)
      .worstSectionId;
  const lowSection = fillSection(repeatAttempt(6, WRONG));

  test('opens on the section that ran out of time, before one that fell behind', () => {
    expect(
      getOpeningSectionId({
        VR: lowSection,
        DM: RECOVERED_SECTION,
        QR: SLOW_SECTION,
      }),
    ).toBe('QR');
  });

  test('opens on the section that fell behind, before the lowest score', () => {
    expect(getOpeningSectionId({ VR: lowSection, DM: RECOVERED_SECTION })).toBe(
      'DM',
    );
  });
});

describe('a section that fell two minutes behind', () => {
  const record = completePaper({ VR: RECOVERED_SECTION });

  test('has that gap labelled', () => {
    expect(getGaps(record)).toMatchObject([
      { side: 'behind', seconds: 120, vertex: { position: 3 } },
    ]);
  });

  test('has the same gap in its sentence', () => {
    expect(getSentence(record)).toBe(
      'You answered all of Verbal Reasoning, with 1\u00a0min 13\u00a0s left. You were furthest behind at VR question 3, by 2\u00a0min.',
    );
  });

  test('says that it cost nothing if the section has full marks', () => {
    expect(describeSectionPace(getVerdicts(record)[0], true)).toMatch(
      /It cost you nothing this time\.$/,
    );
  });

  test('is shaded as behind up to the point where the lines cross', () => {
    // The gap goes from 6 s behind at question 9 to 13 s ahead at question 10.
    const [crossing, end] = clipToSide(getTraces(record)[0], 'behind').slice(
      -2,
    );
    expect(crossing.position).toBeCloseTo(9 + 6 / 19);
    expect(end.seconds).toBe(end.idealSeconds);
  });
});

describe('parking question 1, and returning to it for two minutes at the end', () => {
  const record = playVerbalPaper([
    toggleFlag(),
    goToNext(),
    ...Array(9).fill(answerAfter(47)),
    goToQuestion(0),
    answerAfter(120),
    endSection(0),
  ]);

  test('reads as ahead throughout', () => {
    expect(getSentence(record)).toMatch(
      /on or ahead of the ideal line throughout\.$/,
    );
  });

  test('is drawn as ahead only', () => {
    expect(getGaps(record)).toMatchObject([{ side: 'ahead' }]);
  });
});

describe('a section that expires in the navigator after four quick answers', () => {
  const record = playVerbalPaper([
    ...Array(4).fill(answerAfter(20)),
    setVisibility('overview'),
    waitSeconds(520),
    endClosingReview(),
  ]);

  test('reads as out of time', () => {
    expect(getSentence(record)).toBe(
      'Verbal Reasoning ran out of time with 6 questions blank, 5 of them not reached.',
    );
  });

  test('has its expiry labelled, and no lead', () => {
    expect(getGaps(record)).toMatchObject([
      { side: 'behind', vertex: { isExpiry: true, seconds: 600 } },
    ]);
  });

  test('has a line that stops where the unreached questions begin', () => {
    const [{ vertices, reachedPosition, endPosition }] = getTraces(record);
    expect([vertices.at(-1).position, reachedPosition, endPosition]).toEqual([
      5, 5, 10,
    ]);
  });
});

test('skipping every question is not drawn as a lead', () => {
  expect(getGaps(completePaper({ VR: fillSection([], SKIPPED) }))).toEqual([]);
});

describe('the whole paper’s curve', () => {
  const record = completePaper({
    VR: fillSection([], { seconds: 20 }),
    DM: SLOW_SECTION,
  });

  test('carries no lead over into the next section', () => {
    expect(getGaps(record)[0]).toMatchObject({
      side: 'behind',
      seconds: 7 * (80 - 54),
    });
  });

  test('names the expired section and the widest gap', () => {
    expect(describePaperPace(getVerdicts(record))).toBe(
      'You ran out of time in Decision Making. You were furthest behind at DM question 7, by 3\u00a0min 2\u00a0s.',
    );
  });
});
