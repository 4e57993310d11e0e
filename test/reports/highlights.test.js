// What went well, and what changed since the last mock of the same kind.
import { buildCoaching } from '../../src/modules/findings/coaching';
import {
  describeChange,
  describeStrength,
} from '../../src/screens/Report/wording/highlights';
import {
  createOutcome,
  endSessionNow,
  leaveForSeconds,
  repeatAttempt,
} from '../support/sessionFixtures';
import {
  answerAfter,
  completePaper,
  fillSection,
  PARKED,
  playVerbalPaper,
  RIGHT,
  RUSHED,
  SKIPPED,
  SLOW_SECTION,
  WRONG,
} from './papers';

const createSection = (marks, attempt = RIGHT) =>
  fillSection(repeatAttempt(10 - marks, WRONG), attempt);

describe('what went well', () => {
  const getStrength = (sections, isPremium = true) =>
    buildCoaching(createOutcome(completePaper(sections)), isPremium).strength;

  test.each([
    [
      'You parked 2 questions before they could drain your time, and left nothing blank.',
      { VR: fillSection([PARKED, PARKED, ...repeatAttempt(4, WRONG)]) },
    ],
    [
      'Your method is sound: the questions that you worked through earned 14 of 14 marks.',
      { VR: SLOW_SECTION, DM: SLOW_SECTION },
    ],
    [
      'You scored 8 of 10 in Decision Making.',
      { VR: createSection(4), DM: createSection(8) },
    ],
    [
      'You finished VR and DM in time, with nothing left blank.',
      { VR: createSection(4), DM: createSection(5) },
    ],
    [
      'You scored 5 of 5 on Venn questions.',
      { DM: createSection(5, { seconds: 30, type: 'venn' }) },
    ],
    [
      'Your best section was Decision Making, at 7 of 10.',
      {
        VR: createSection(5, { seconds: 30 }),
        DM: createSection(7, { seconds: 30 }),
      },
    ],
    [
      'You gave every question an answer. Keep doing that: a blank can never score.',
      { VR: fillSection([], RUSHED) },
    ],
  ])('can be "%s"', (expected, sections) => {
    expect(describeStrength(getStrength(sections))).toBe(expected);
  });

  test.each([
    ['an empty paper', { VR: fillSection([], SKIPPED) }],
    [
      'a paper of repeats',
      { VR: fillSection([], { ...RIGHT, isRepeat: true }) },
    ],
  ])('is left out of %s', (_, sections) => {
    expect(getStrength(sections)).toBeNull();
  });

  test('is not the pace of a paper that kept to the ideal line by rushing', () => {
    const section = fillSection(repeatAttempt(3, RUSHED), {
      ...WRONG,
      seconds: 60,
    });
    expect(getStrength({ VR: section, DM: section, QR: section }).kind).toBe(
      'nothingBlank',
    );
  });

  test('is not the parking of questions that were worked through and then flagged', () => {
    const section = fillSection(
      repeatAttempt(3, { ...WRONG, firstAction: 'flag' }),
    );
    expect(getStrength({ VR: section }).kind).toBe('steadyPace');
  });

  test('gives a free user no figure from a locked panel', () => {
    expect(
      getStrength({ VR: SLOW_SECTION, DM: SLOW_SECTION }, false),
    ).toBeNull();
  });
});

describe('what changed', () => {
  const createPaper = (section, options) =>
    completePaper({ VR: section, DM: section, QR: section }, options);
  const getChange = (earlierRecords, record, isPremium = true) =>
    buildCoaching(createOutcome(record, earlierRecords), isPremium).change;

  test.each([
    [
      'Your score rose from 12 of 30 to 24 of 30.',
      createSection(4),
      createSection(8),
    ],
    [
      'Your score fell from 24 of 30 to 12 of 30.',
      createSection(8),
      createSection(4),
    ],
    [
      'Your score went from 18 of 30 to 21 of 30. A gap of that size can be chance.',
      createSection(6),
      createSection(7),
    ],
    [
      'No change: you scored 18 of 30 then too.',
      createSection(6),
      createSection(6),
    ],
    [
      'Your unplanned losses to time fell from 9 marks to 0.',
      SLOW_SECTION,
      createSection(7),
    ],
    [
      'Your unplanned losses to rushing rose from 0 marks to 9.',
      createSection(7),
      fillSection(repeatAttempt(3, RUSHED)),
    ],
  ])('can be "%s"', (expected, before, after) => {
    expect(
      describeChange(getChange([createPaper(before)], createPaper(after))),
    ).toBe(expected);
  });

  test('is not more rushing for a user who has begun to park', () => {
    const parked = createPaper(fillSection(repeatAttempt(3, PARKED)));
    expect(getChange([createPaper(createSection(7))], parked).direction).toBe(
      'unclear',
    );
  });

  test('is only ever the score for a free user', () => {
    expect(
      getChange(
        [createPaper(SLOW_SECTION)],
        createPaper(createSection(7)),
        false,
      ).measure,
    ).toBe('score');
  });

  test('is measured from the latest mock of the same kind', () => {
    const earlierRecords = [
      createPaper(createSection(2)),
      createPaper(createSection(4)),
      createPaper(createSection(6), { type: 'full' }),
    ];
    expect(
      getChange(earlierRecords, createPaper(createSection(8))).before.marks,
    ).toBe(12);
  });

  test.each([
    ['another section', completePaper({ DM: fillSection() })],
    [
      'another allowance of time',
      completePaper({ VR: fillSection() }, { timeMultiplier: 1.25 }),
    ],
    ['repeats', completePaper({ VR: fillSection([], { isRepeat: true }) })],
    ['no answers', completePaper({ VR: fillSection([], SKIPPED) })],
    [
      'an early end',
      playVerbalPaper([...Array(8).fill(answerAfter(50)), endSessionNow()]),
    ],
    [
      'an expiry while away',
      playVerbalPaper([
        ...Array(8).fill(answerAfter(50)),
        leaveForSeconds(600),
      ]),
    ],
  ])('is not measured from a paper with %s', (_, earlierRecord) => {
    expect(
      getChange([earlierRecord], completePaper({ VR: createSection(5) })),
    ).toBeNull();
  });
});
