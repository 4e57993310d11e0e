import { mapValues, range } from 'es-toolkit';
import {
  completeDrill,
  completeMock,
  repeatAttempt,
  summariseSessions,
} from '../../../test/support/sessionFixtures';
import { applyFadeEvidence, EMPTY_FADE_EVIDENCE, getFadeVerdict } from './fade';
import { createSample } from './sample';

const HALF_SIZE = 20;

/** `rightCounts` gives, by section, the right answers out of 20 in its first and its second half. */
function createSession(format, rightCounts) {
  const sampleHalf = rightCount =>
    createSample(range(HALF_SIZE).map(index => Number(index < rightCount)));
  const sections = Object.entries(rightCounts).map(
    ([sectionId, [first, second]]) => ({
      sectionId,
      firstHalf: sampleHalf(first),
      secondHalf: sampleHalf(second),
    }),
  );
  return { format, sections };
}

const fillSections = (early, late = early) => ({
  VR: early,
  DM: early,
  QR: late,
  SJ: late,
});
const createMock = rightCounts => createSession({ type: 'full' }, rightCounts);
const createBaseline = rightCounts =>
  createSession({ type: 'sprint' }, rightCounts);

function judgeSessions(sessions) {
  return getFadeVerdict(
    sessions.reduce(
      (evidence, { format, sections }) =>
        applyFadeEvidence(evidence, format, sections),
      EMPTY_FADE_EVIDENCE,
    ),
  );
}

const EVEN_BASELINE = createBaseline(fillSections([10, 10]));
const EVEN_MOCK = createMock(fillSections([10, 10]));
const FADING_MOCK = createMock(fillSections([20, 0]));

test('there is no verdict without a full mock', () => {
  expect(judgeSessions([EVEN_BASELINE])).toEqual({ kind: 'notEnoughData' });
});

// With 80 answers on each side and a mean of 50%, one standard error is 7.9 points.
describe('within sections', () => {
  test('a drop of 15 points, 1.9 standard errors, is steady', () => {
    expect(
      judgeSessions([createMock(fillSections([12, 9], [11, 8]))]).kind,
    ).toBe('steady');
  });

  test('a drop of 20 points, 2.5 standard errors, is a fade', () => {
    expect(judgeSessions([createMock(fillSections([12, 8]))])).toMatchObject({
      kind: 'fadesWithinSections',
      mockCount: 1,
      dropPoints: 20,
    });
  });

  test('a rise is steady', () => {
    expect(judgeSessions([createMock(fillSections([5, 15]))]).kind).toBe(
      'steady',
    );
  });
});

describe('across the paper', () => {
  const fallingMock = createMock(fillSections([13, 13], [7, 7]));

  test('a drop of 20 points, 2.5 standard errors, is steady', () => {
    expect(
      judgeSessions([
        EVEN_BASELINE,
        createMock(fillSections([12, 12], [8, 8])),
      ]),
    ).toMatchObject({ kind: 'steady', wasPaperTested: true });
  });

  test('a drop of 30 points, 3.8 standard errors, is a fade', () => {
    expect(judgeSessions([EVEN_BASELINE, fallingMock])).toMatchObject({
      kind: 'fadesAcrossPaper',
      dropPoints: 30,
    });
  });

  test('the same drop is steady for a user who is always weaker in QR and SJ', () => {
    expect(
      judgeSessions([
        createBaseline(fillSections([13, 13], [7, 7])),
        fallingMock,
      ]).kind,
    ).toBe('steady');
  });

  test('is not tested while a section has no rated baseline', () => {
    const baseline = createBaseline({
      VR: [10, 10],
      DM: [10, 10],
      QR: [10, 10],
    });
    expect(judgeSessions([baseline, fallingMock])).toMatchObject({
      kind: 'steady',
      wasPaperTested: false,
    });
  });

  test('is the verdict for a slide that also shows within sections', () => {
    const slidingMock = createMock({
      VR: [20, 17],
      DM: [15, 12],
      QR: [9, 6],
      SJ: [4, 0],
    });
    expect(judgeSessions([EVEN_BASELINE, slidingMock]).kind).toBe(
      'fadesAcrossPaper',
    );
  });
});

test('a perfect paper is steady', () => {
  const perfect = fillSections([20, 20]);
  expect(
    judgeSessions([createBaseline(perfect), createMock(perfect)]).kind,
  ).toBe('steady');
});

test('a perfect paper is steady for a user who was weaker in VR and DM before', () => {
  const baseline = createBaseline(fillSections([12, 12], [16, 16]));
  expect(
    judgeSessions([baseline, createMock(fillSections([20, 20]))]).kind,
  ).toBe('steady');
});

describe('the last three full mocks', () => {
  test('displace an earlier one', () => {
    expect(
      judgeSessions([FADING_MOCK, EVEN_MOCK, EVEN_MOCK, EVEN_MOCK]),
    ).toMatchObject({ kind: 'steady', mockCount: 3 });
  });

  test.each([
    [
      'a mock that was ended early',
      createSession({ type: 'full', wasEndedEarly: true }, { VR: [10, 10] }),
    ],
    ['a mock of repeats', createMock({})],
    ['a section paper', createSession({ type: 'section' }, { VR: [10, 10] })],
  ])('do not include %s', (_, session) => {
    expect(judgeSessions([FADING_MOCK, session])).toEqual(
      judgeSessions([FADING_MOCK]),
    );
  });
});

describe('the evidence of a played session', () => {
  test('is its worked, first-sight answers, by half of the section', () => {
    const state = completeMock(
      {
        VR: [
          {},
          { seconds: 29 },
          { isRepeat: true },
          { outcome: 'wrong' },
          {},
          { outcome: 'blank' },
        ],
      },
      { type: 'full' },
    );
    expect(summariseSessions([state]).fadeEvidence.mocks).toEqual([
      [
        {
          sectionId: 'VR',
          firstHalf: createSample([1]),
          secondHalf: createSample([0, 1]),
        },
      ],
    ]);
  });

  test('joins the baseline if it is a sprint or a drill', () => {
    const { baselines } = summariseSessions([
      completeMock({ VR: repeatAttempt(2) }),
      completeDrill('pack', repeatAttempt(3)),
      completeMock({ QR: repeatAttempt(4) }, { type: 'full' }),
    ]).fadeEvidence;
    expect(mapValues(baselines, baseline => baseline.count)).toEqual({
      VR: 2,
      DM: 3,
      QR: 0,
      SJ: 0,
    });
  });
});
