import fc from 'fast-check';
import { createQuestion, getIds } from '../../../test/support/questionFixtures';
import { createPracticeContext } from '../../../test/support/sessionFixtures';
import { bundledContent, CATALOGUE } from '../../content';
import { SECTION_IDS } from '../../content/sections';
import { getInitialTargets } from '../exam/readingTime';
import { listCandidateIds, planDrill } from './drillPlan';
import { putLongQuestionsEarly } from './questionOrder';

/** `workSeconds` lists each set's targets. The ids are `a1`, `a2`, `b1` and so on. */
function createSets(workSeconds, readingSeconds = 0) {
  return workSeconds.flatMap((targets, setIndex) => {
    const stimulusId = 'abcdefghij'[setIndex];
    return targets.map((targetSeconds, index) =>
      createQuestion({
        id: `${stimulusId}${index + 1}`,
        stimulusId,
        targetSeconds,
        readingSeconds,
      }),
    );
  });
}

function expectLongestInFirstHalf(questions) {
  const takeLongest = targets => [...targets].sort((a, b) => b - a).slice(0, 3);
  const targets = getInitialTargets(questions);
  expect(takeLongest(targets.slice(0, 5))).toEqual(takeLongest(targets));
}

test('stand-alone questions keep their order, except that the three longest move into the first half', () => {
  const questions = createSets(
    [40, 30, 65, 45, 40, 60, 45, 40, 30, 55].map(target => [target]),
  );
  expect(getInitialTargets(putLongQuestionsEarly(questions))).toEqual([
    40, 30, 65, 60, 55, 45, 40, 45, 40, 30,
  ]);
});

test('passages stay together, except for the questions that must make room', () => {
  const questions = createSets(
    [
      [20, 20, 20, 20],
      [20, 20, 20, 20],
      [20, 20],
    ],
    30,
  );
  expect(getIds(putLongQuestionsEarly(questions)).join(' ')).toBe(
    'c1 c2 a1 a2 b1 b2 b3 b4 a3 a4',
  );
});

describe('for any ten questions in sets', () => {
  const setArbitrary = fc.array(fc.integer({ min: 10, max: 90 }), {
    minLength: 1,
    maxLength: 6,
  });
  const questionsArbitrary = fc
    .tuple(fc.array(setArbitrary, { minLength: 10, maxLength: 10 }), fc.nat(40))
    .map(([sets, readingSeconds]) =>
      createSets(sets, readingSeconds).slice(0, 10),
    );
  const checkOrder = assertOrder =>
    fc.assert(
      fc.property(questionsArbitrary, questions =>
        assertOrder(putLongQuestionsEarly(questions), questions),
      ),
      { seed: 20270301, numRuns: 500 },
    );

  test('the three longest are in the first half', () => {
    checkOrder(expectLongestInFirstHalf);
  });

  test('each is served once', () => {
    checkOrder((ordered, questions) => {
      expect(getIds(ordered).sort()).toEqual(getIds(questions).sort());
    });
  });
});

describe.each([
  ['free', false],
  ['premium', true],
])('on the bundled bank, for a %s user', (_, isPremium) => {
  test.each(SECTION_IDS)(
    'every successive %s triage drill has its three longest in the first half',
    async sectionId => {
      const request = { type: 'drill', mode: 'triage', sectionId };
      const createContext = seenIds =>
        createPracticeContext({ catalogue: CATALOGUE, isPremium, seenIds });
      const candidates = await bundledContent.loadQuestions(
        listCandidateIds(request, createContext([])),
      );
      const seenIds = [];
      do {
        const { questions } = planDrill(
          request,
          createContext(seenIds),
          candidates,
        );
        expectLongestInFirstHalf(questions);
        seenIds.push(...getIds(questions));
      } while (seenIds.length < candidates.length);
    },
  );
});
