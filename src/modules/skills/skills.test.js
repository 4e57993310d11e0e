import { createSkills } from '../../../test/support/sessionFixtures';
import {
  applyEvidence,
  getDisplayFraction,
  getDisplayValue,
  getRecentValue,
  INITIAL_SKILLS,
  isRated,
} from './skills';

const UPDATED_AT = '2027-03-01T10:00:00.000Z';

function updatePace(before, rawValue, count) {
  return applyEvidence(
    createSkills({ pace: before }),
    [{ skillKey: 'pace', rawValue, count }],
    UPDATED_AT,
  );
}

test('the eight skills start at 50 with no evidence', () => {
  const skillKeys = [
    'VR.accuracy',
    'DM.accuracy',
    'QR.accuracy',
    'SJ.accuracy',
    'pace',
    'triage',
    'guess',
    'fatigue',
  ];
  expect(Object.values(INITIAL_SKILLS)).toMatchObject(
    skillKeys.map(skillKey => ({
      skillKey,
      value: 50,
      evidenceCount: 0,
      updatedAt: null,
    })),
  );
});

describe('applyEvidence', () => {
  test.each([
    { value: 50, rawValue: 100, count: 30, expected: 65 },
    { value: 50, rawValue: 0, count: 30, expected: 35 },
    { value: 80, rawValue: 40, count: 30, expected: 68 },
    { value: 50, rawValue: 100, count: 184, expected: 65 },
    { value: 50, rawValue: 100, count: 10, expected: 55 },
    { value: 80, rawValue: 40, count: 5, expected: 78 },
    { value: 50, rawValue: 100, count: 1, expected: 50.5 },
  ])(
    '$value with a raw $rawValue from $count questions becomes $expected',
    ({ value, rawValue, count, expected }) => {
      expect(updatePace({ value }, rawValue, count).pace.value).toBeCloseTo(
        expected,
        10,
      );
    },
  );

  test('a raw value equal to a band threshold leaves a skill exactly on it', () => {
    expect(updatePace({ value: 70 }, 70, 13).pace.value).toBe(70);
  });

  test('adds the count to the evidence and records the time', () => {
    expect(updatePace({ evidenceCount: 12 }, 100, 47).pace).toMatchObject({
      evidenceCount: 59,
      updatedAt: UPDATED_AT,
    });
  });

  test('leaves skills without evidence unchanged', () => {
    expect(updatePace({}, 100, 20)).toEqual({
      ...INITIAL_SKILLS,
      pace: expect.anything(),
    });
  });

  test('does not mutate its input', () => {
    const skills = createSkills();
    applyEvidence(
      skills,
      [{ skillKey: 'pace', rawValue: 0, count: 20 }],
      UPDATED_AT,
    );
    expect(skills).toEqual(INITIAL_SKILLS);
  });
});

test.each([
  [19, false],
  [20, true],
])('with an evidenceCount of %d, isRated is %s', (evidenceCount, expected) => {
  expect(isRated({ evidenceCount })).toBe(expected);
});

test('a value just under a band threshold is not displayed as reaching it', () => {
  expect(getDisplayValue({ value: 69.9 })).toBe(69);
});

test.each([
  [19, 0],
  [20, 0.6],
])(
  'with an evidenceCount of %d, a value of 60 fills %d of its bar',
  (evidenceCount, expected) => {
    expect(getDisplayFraction({ value: 60, evidenceCount })).toBe(expected);
  },
);

describe('getRecentValue', () => {
  test('is null without a result', () => {
    expect(getRecentValue(INITIAL_SKILLS.pace)).toBeNull();
  });

  test('weights the last three results by their counts', () => {
    const recentResults = [
      { rawValue: 0, count: 184 },
      { rawValue: 40, count: 10 },
      { rawValue: 60, count: 10 },
    ];
    expect(getRecentValue(updatePace({ recentResults }, 100, 20).pace)).toBe(
      75,
    );
  });
});
