import {
  createQuestions,
  listQuestionIds,
  TASTER_PACKS,
} from '../../../test/support/questionFixtures';
import {
  createPracticeContext,
  createSkills,
  startDrill,
} from '../../../test/support/sessionFixtures';
import {
  chooseDailyDrill,
  getDailyTask,
  isDailyDrillDone,
  isDailyDrillOutdated,
} from './dailyDrill';

const TASTER_IDS = TASTER_PACKS.flatMap(pack => pack.questionIds);
const VR_TASTER_IDS = listQuestionIds('vr-taster', 1, 12);

/** By default the user is free, and every skill is rated at 60. */
function createContext(skillOverrides, inputs) {
  const skills = createSkills(skillOverrides, { value: 60, evidenceCount: 20 });
  return createPracticeContext({
    isPremium: false,
    today: '2027-03-02',
    skills,
    ...inputs,
  });
}

const choosePick = (skillOverrides, inputs) =>
  chooseDailyDrill(createContext(skillOverrides, inputs)).pick;

describe('chooseDailyDrill', () => {
  test('starts a new user on the first section', () => {
    expect(
      chooseDailyDrill(createPracticeContext({ today: '2027-03-02' })),
    ).toMatchObject({
      date: '2027-03-02',
      pick: {
        target: { skillKey: 'VR.accuracy', sectionId: 'VR' },
        reason: 'unrated',
        passedOverSkillKey: null,
      },
    });
  });

  test('picks an unrated section before a lower rated skill', () => {
    expect(
      choosePick({ 'SJ.accuracy': { evidenceCount: 19 }, pace: { value: 5 } }),
    ).toMatchObject({ target: { skillKey: 'SJ.accuracy' }, reason: 'unrated' });
  });

  test('picks the unrated section with the least evidence', () => {
    const { target } = choosePick({
      'VR.accuracy': { evidenceCount: 12 },
      'QR.accuracy': { evidenceCount: 9 },
    });
    expect(target.skillKey).toBe('QR.accuracy');
  });

  test.each(['DM.accuracy', 'pace', 'triage', 'guess', 'fatigue'])(
    'picks %s when it is the lowest rated skill',
    skillKey => {
      expect(choosePick({ [skillKey]: { value: 59 } })).toMatchObject({
        target: { skillKey },
        reason: 'lowest',
        passedOverSkillKey: null,
      });
    },
  );

  test('ignores an unrated behaviour', () => {
    const { target } = choosePick({
      guess: { value: 5, evidenceCount: 19 },
      triage: { value: 55 },
    });
    expect(target.skillKey).toBe('triage');
  });

  test.each([
    ['the lowest', { value: 40 }],
    ['unrated', { evidenceCount: 12 }],
  ])(
    'passes over a section that is %s but has no unseen question, and says so',
    (_, vrSkill) => {
      expect(
        choosePick(
          { 'VR.accuracy': vrSkill, 'QR.accuracy': { value: 55 } },
          { seenIds: VR_TASTER_IDS },
        ),
      ).toMatchObject({
        target: { skillKey: 'QR.accuracy' },
        passedOverSkillKey: 'VR.accuracy',
      });
    },
  );

  test('passes over guess after a guess drill that needed no guess', () => {
    expect(
      choosePick(
        { guess: { value: 5 }, pace: { value: 55 } },
        { summary: { isGuessDrillIneffective: true } },
      ),
    ).toMatchObject({
      target: { skillKey: 'pace' },
      passedOverSkillKey: 'guess',
    });
  });

  test('picks no skill, not even guess, once every question is seen', () => {
    expect(
      choosePick({ guess: { value: 5 } }, { seenIds: TASTER_IDS }),
    ).toBeNull();
  });
});

describe('getDailyTask', () => {
  const DUE_MISTAKE = { questionId: 'dm-taster-1', dueDate: '2027-01-01' };

  function getTask(inputs, listFields) {
    const context = createContext(
      { fatigue: { value: 30 }, 'QR.accuracy': { value: 40 } },
      inputs,
    );
    return getDailyTask(chooseDailyDrill(context), context, {
      today: context.today,
      mistakes: [],
      redoneTodayCount: 0,
      ...listFields,
    });
  }

  test('is the drill of the chosen skill, whatever has been redone', () => {
    expect(
      getTask({}, { mistakes: [DUE_MISTAKE], redoneTodayCount: 5 }),
    ).toMatchObject({
      request: { mode: 'stamina', sectionId: 'QR', isDailyDrill: true },
      isDone: false,
    });
  });

  test('is the redos, when nothing can move', () => {
    expect(
      getTask({ seenIds: TASTER_IDS }, { mistakes: [DUE_MISTAKE] }),
    ).toEqual({ request: null, isDone: false });
  });

  test('is done once half of the redos are answered', () => {
    expect(
      getTask(
        { seenIds: TASTER_IDS },
        { mistakes: [DUE_MISTAKE], redoneTodayCount: 1 },
      ).isDone,
    ).toBe(true);
  });

  test('is the guess drill, when there is nothing to redo either', () => {
    expect(getTask({ seenIds: TASTER_IDS }).request).toMatchObject({
      mode: 'guess',
      sectionId: 'QR',
      isDailyDrill: true,
    });
  });
});

test.each([
  [['2027-03-01'], false],
  [['2027-03-02', '2027-03-01'], true],
])(
  'with drills done on %j, isDailyDrillDone on 2 March is %s',
  (dailyDrillDates, expected) => {
    expect(
      isDailyDrillDone(createContext({}, { summary: { dailyDrillDates } })),
    ).toBe(expected);
  },
);

describe('isDailyDrillOutdated', () => {
  const vrDrill = chooseDailyDrill(
    createContext({ 'VR.accuracy': { value: 40 } }),
  );
  const activeRecord = startDrill('pack', createQuestions('vr-taster', 10), {
    isDailyDrill: true,
  });

  test.each([
    ['another skill has become the lowest', false, {}],
    ['one unseen question is left', false, { seenIds: VR_TASTER_IDS.slice(1) }],
    ['its unseen questions are used up', true, { seenIds: VR_TASTER_IDS }],
    [
      'it is using up those questions itself',
      false,
      { seenIds: VR_TASTER_IDS, activeRecord },
    ],
    [
      'it is done',
      false,
      { seenIds: VR_TASTER_IDS, summary: { dailyDrillDates: ['2027-03-02'] } },
    ],
  ])('when %s, is %s', (_, expected, inputs) => {
    expect(
      isDailyDrillOutdated(
        vrDrill,
        createContext({ pace: { value: 5 } }, inputs),
      ),
    ).toBe(expected);
  });

  test.each([false, true])(
    'for the review, follows isPremium %s, as a purchase opens new questions',
    isPremium => {
      const review = chooseDailyDrill(
        createContext({}, { seenIds: TASTER_IDS }),
      );
      expect(
        isDailyDrillOutdated(
          review,
          createContext({}, { seenIds: TASTER_IDS, isPremium }),
        ),
      ).toBe(isPremium);
    },
  );
});
