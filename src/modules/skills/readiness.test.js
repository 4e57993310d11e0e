import { createSkills } from '../../../test/support/sessionFixtures';
import { EMPTY_SUMMARY } from '../history/progressSummary';
import { getReadiness } from './readiness';

/** By default a mock is complete and every skill is rated at 90. */
function createSummary(skillOverrides, overrides) {
  return {
    ...EMPTY_SUMMARY,
    skills: createSkills(skillOverrides, { value: 90, evidenceCount: 20 }),
    hasReadinessMock: true,
    ...overrides,
  };
}

describe('not enough data', () => {
  test('a new user lacks a mock and 20 questions in each section', () => {
    expect(getReadiness(EMPTY_SUMMARY)).toEqual({
      band: 'notEnoughData',
      isMockMissing: true,
      unratedSections: ['VR', 'DM', 'QR', 'SJ'].map(sectionId => ({
        sectionId,
        missingCount: 20,
      })),
    });
  });

  test('four rated sections without a mock are not enough', () => {
    expect(
      getReadiness(createSummary({}, { hasReadinessMock: false })),
    ).toEqual({
      band: 'notEnoughData',
      isMockMissing: true,
      unratedSections: [],
    });
  });

  test('a mock with one unrated section is not enough', () => {
    expect(
      getReadiness(createSummary({ 'QR.accuracy': { evidenceCount: 19 } })),
    ).toEqual({
      band: 'notEnoughData',
      isMockMissing: false,
      unratedSections: [{ sectionId: 'QR', missingCount: 1 }],
    });
  });
});

describe('band', () => {
  test.each([
    [0, 'building'],
    [49.99, 'building'],
    [50, 'close'],
    [69.99, 'close'],
    [70, 'ready'],
  ])('a lowest value of %d is %s', (value, expected) => {
    expect(getReadiness(createSummary({ 'DM.accuracy': { value } })).band).toBe(
      expected,
    );
  });

  test.each([
    'VR.accuracy',
    'DM.accuracy',
    'QR.accuracy',
    'SJ.accuracy',
    'pace',
  ])('a low %s limits it', skillKey => {
    expect(
      getReadiness(createSummary({ [skillKey]: { value: 40 } })),
    ).toMatchObject({
      band: 'building',
      limitingSkill: { skillKey },
    });
  });

  test.each(['triage', 'guess', 'fatigue'])(
    'a low %s does not limit it',
    skillKey => {
      expect(
        getReadiness(createSummary({ [skillKey]: { value: 0 } })).band,
      ).toBe('ready');
    },
  );
});

test.each([
  [57.9, 'down'],
  [58, 'flat'],
  [62, 'flat'],
  [62.1, 'up'],
])('the trend from 60, three sessions ago, to %d is %s', (value, expected) => {
  const summary = createSummary(
    { pace: { value } },
    { readinessValues: [60, 30, 80, value] },
  );
  expect(getReadiness(summary).trend).toBe(expected);
});

test('the trend is flat until there was a band three sessions ago', () => {
  const summary = createSummary(
    { pace: { value: 30 } },
    { readinessValues: [60, 45, 30] },
  );
  expect(getReadiness(summary)).toMatchObject({
    trend: 'flat',
    hasEarlierBand: false,
  });
});

test.each([
  [45, 49, false],
  [45, 55, true],
  [60, 69, false],
  [60, 75, true],
  [72, 100, false],
])(
  'a limiting value of %d with recent results of %d has needsOnlyEvidence %s',
  (value, rawValue, expected) => {
    const summary = createSummary({
      'QR.accuracy': { value, recentResults: [{ rawValue, count: 20 }] },
    });
    expect(getReadiness(summary).needsOnlyEvidence).toBe(expected);
  },
);
