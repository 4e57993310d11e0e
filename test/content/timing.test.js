import {
  checkPackDifficulty,
  checkPaperTotals,
  checkTargets,
} from '../../scripts/content/checks/timing';
import { describeDifficulty } from '../../scripts/content/setSummary';
import { fitTargets } from '../../scripts/content/solving/targets';
import { createBlindSolveLog, createSizedSet } from './fixtures';

const createPaper = (id, sectionId, questionCount, targetSeconds) =>
  createSizedSet(id, sectionId, Array(questionCount).fill(1), {
    targetSeconds,
  });

describe('checkTargets', () => {
  function checkTarget(targetSeconds, estimate) {
    const set = createSizedSet('sample', 'DM', [1], { targetSeconds });
    return checkTargets(set, createBlindSolveLog(set, [estimate]));
  }

  test.each([
    [72, 90],
    [108, 90],
    [20, 15],
  ])('passes a target of %d s for an estimate of %d s', (target, estimate) => {
    expect(checkTarget(target, estimate)).toEqual([]);
  });

  test.each([
    [71, 90, 18],
    [109, 90, 18],
    [21, 15, 5],
  ])(
    'reports a target of %d s for an estimate of %d s',
    (target, estimate, tolerance) => {
      expect(checkTarget(target, estimate)).toEqual([
        `sample-1: target is ${target} s, expected within ${tolerance} s of the estimate, ${estimate} s`,
      ]);
    },
  );
});

describe('checkPaperTotals', () => {
  test("passes targets that total exactly the section's time", () => {
    expect(
      checkPaperTotals(createPaper('full-1-vr', 'VR', 44, 30), {}),
    ).toEqual([]);
  });

  test("reports targets at the mean that exceed the section's time", () => {
    expect(
      checkPaperTotals(createPaper('full-1-sj', 'SJ', 69, 23), {}),
    ).toEqual(['full-1-sj: targets total 1587 s, expected 1508 to 1560 s']);
  });

  test.each([59, 67])(
    'reports a mean target of %d s where 63 s is expected',
    target => {
      expect(
        checkPaperTotals(createPaper('sprint-1-dm', 'DM', 9, target), {}),
      ).toEqual([
        `sprint-1-dm: targets total ${9 * target} s, expected 539 to 595 s`,
      ]);
    },
  );

  test("reports estimates over 105% of the section's time", () => {
    const set = createPaper('section-1-vr', 'VR', 44, 30);
    expect(checkPaperTotals(set, createBlindSolveLog(set, [32]))).toEqual([
      'section-1-vr: estimates total 1408 s, expected at most 1386 s',
    ]);
  });

  test('passes a pack with any total', () => {
    expect(
      checkPaperTotals(createPaper('dm-puzzles', 'DM', 20, 90), {}),
    ).toEqual([]);
  });
});

describe('checkPackDifficulty', () => {
  const paper = createSizedSet('sprint-1-qr', 'QR', [2, 2], { type: 'rate' });

  function checkPack(setSizes, estimates) {
    const pack = createSizedSet('qr-rates', 'QR', setSizes, { type: 'rate' });
    return checkPackDifficulty([paper, pack], {
      ...createBlindSolveLog(paper, [70, 30]),
      ...createBlindSolveLog(pack, estimates),
    });
  }

  test.each([40, 60])('passes a pack mean of %d s against 50 s', estimate => {
    expect(checkPack([2], [estimate])).toEqual([]);
  });

  test.each([39, 61])('reports a pack mean of %d s against 50 s', estimate => {
    expect(checkPack([2], [estimate])).toEqual([
      `rate: mean estimate in packs is ${estimate}.0 s, expected within 20% of the papers' 50.0 s`,
    ]);
  });

  test('allows for a pack in which every question carries the reading', () => {
    expect(checkPack([1, 1], [70])).toEqual([]);
  });
});

describe('fitTargets', () => {
  const paper = createPaper('full-1-dm', 'DM', 35, 63);
  const pack = createSizedSet('dm-pack', 'DM', [1, 1]);
  const fitDmPaper = estimate =>
    fitTargets(paper, [paper], createBlindSolveLog(paper, [estimate]));
  const fitDmPack = (estimates, paperEstimate) =>
    fitTargets(pack, [paper, pack], {
      ...createBlindSolveLog(paper, [paperEstimate]),
      ...createBlindSolveLog(pack, estimates),
    });

  test('gives a pack question the target that a paper gives the same estimate', () => {
    const [paperTarget] = fitDmPaper(55).targets;
    expect(paperTarget).toBeGreaterThan(55);
    expect(fitDmPack([55], 55).targets).toEqual([paperTarget, paperTarget]);
  });

  test("raises a target to the schema's minimum", () => {
    expect(fitDmPack([90, 7], 61).targets).toEqual([90, 10]);
  });

  test('refuses a pack whose section has no paper that fits', () => {
    expect(fitDmPack([55], 70)).toEqual({
      error: 'no DM paper has a scale factor',
    });
  });

  test('does not scale estimates that already fit', () => {
    expect(fitDmPaper(61).scale).toBe(1);
  });

  test.each([[[33, 68, 53]], [[45, 90, 62]]])(
    'scales the estimates %j to targets that pass the checks',
    estimates => {
      const set = createPaper('full-1-dm', 'DM', 35, 63);
      const log = createBlindSolveLog(set, estimates);
      const { scale, targets } = fitTargets(set, [set], log);
      targets.forEach((target, index) => {
        set.questions[index].targetSeconds = target;
      });
      expect(scale).not.toBe(1);
      expect([
        ...checkTargets(set, log),
        ...checkPaperTotals(set, log),
      ]).toEqual([]);
    },
  );

  test.each([
    [70, 'too heavy: estimates total 2450 s'],
    [45, 'too light: estimates total 1575 s'],
  ])('refuses a paper of %d s questions as %s', (estimate, expected) => {
    expect(fitDmPaper(estimate)).toEqual({
      error: expect.stringContaining(expected),
    });
  });
});

describe('describeDifficulty', () => {
  test("classes questions against the section's mean target", () => {
    expect(
      describeDifficulty(
        createSizedSet('sample', 'DM', [1, 1, 1, 1]),
        [40, 60, 70, 95],
      ),
    ).toBe(
      '265 s against a typical 252 s, 25% quick, 50% standard, 25% time sinks',
    );
  });

  test('does not class a question as a time sink for carrying the reading', () => {
    expect(
      describeDifficulty(createSizedSet('sample', 'VR', [4]), [60, 20, 20, 20]),
    ).toContain('100% standard');
  });
});
