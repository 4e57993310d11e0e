import {
  listQuestionIds,
  TASTER_PACKS,
  THEMED_PACKS,
} from '../../../test/support/questionFixtures';
import {
  createPracticeContext,
  createSkills,
} from '../../../test/support/sessionFixtures';
import { chooseDailyDrill, createDailyDrillRequest } from './dailyDrill';

const DATE = '2027-03-01';
const ALL_PACKS = [...TASTER_PACKS, ...THEMED_PACKS];
const TASTER_IDS = TASTER_PACKS.flatMap(pack => pack.questionIds);

/** By default every skill is rated at 60. */
function chooseForSkills(skillOverrides, contextFields) {
  const skills = createSkills(skillOverrides, { value: 60, evidenceCount: 20 });
  return chooseDailyDrill(
    DATE,
    createPracticeContext({
      unlockedPacks: ALL_PACKS,
      skills,
      ...contextFields,
    }),
  );
}

describe('chooseDailyDrill', () => {
  test('moves a free user on from a weakest section whose taster is all seen', () => {
    const dailyDrill = chooseForSkills(
      { 'VR.accuracy': { value: 40 } },
      { unlockedPacks: TASTER_PACKS, seenIds: TASTER_IDS.slice(0, -2) },
    );

    expect(dailyDrill).toMatchObject({
      target: { skillKey: 'SJ.accuracy' },
      reason: 'unseen',
    });
  });

  test('starts a new user on the first section', () => {
    expect(
      chooseDailyDrill(
        DATE,
        createPracticeContext({ unlockedPacks: TASTER_PACKS }),
      ),
    ).toEqual({
      date: DATE,
      target: { skillKey: 'VR.accuracy', sectionId: 'VR' },
      reason: 'unrated',
      isDone: false,
    });
  });

  test('picks an unrated section before a lower rated skill', () => {
    expect(
      chooseForSkills({
        'SJ.accuracy': { evidenceCount: 19 },
        pace: { value: 5 },
      }),
    ).toMatchObject({
      target: { skillKey: 'SJ.accuracy' },
      reason: 'unrated',
    });
  });

  test('picks the unrated section with the least evidence', () => {
    const { target } = chooseForSkills({
      'VR.accuracy': { evidenceCount: 12 },
      'QR.accuracy': { evidenceCount: 9 },
    });
    expect(target.skillKey).toBe('QR.accuracy');
  });

  test('prefers an unrated section that still has unseen questions', () => {
    const { target } = chooseForSkills(
      {
        'VR.accuracy': { evidenceCount: 0 },
        'QR.accuracy': { evidenceCount: 9 },
      },
      {
        unlockedPacks: TASTER_PACKS,
        seenIds: listQuestionIds('vr-taster', 1, 12),
      },
    );
    expect(target.skillKey).toBe('QR.accuracy');
  });

  test.each(['DM.accuracy', 'pace', 'triage', 'guess', 'fatigue'])(
    'picks %s when it is the lowest rated skill',
    skillKey => {
      expect(chooseForSkills({ [skillKey]: { value: 59 } })).toMatchObject({
        target: { skillKey },
        reason: 'lowest',
      });
    },
  );

  test('ignores an unrated behaviour', () => {
    const { target } = chooseForSkills({
      guess: { value: 5, evidenceCount: 19 },
      triage: { value: 55 },
    });
    expect(target.skillKey).toBe('triage');
  });
});

describe('createDailyDrillRequest', () => {
  const createRequest = (skillKey, contextFields) =>
    createDailyDrillRequest(
      {
        date: DATE,
        target: { skillKey, sectionId: 'QR' },
        reason: 'lowest',
        isDone: false,
      },
      createPracticeContext(contextFields),
    );

  test('opens the drill of the chosen skill, with the date', () => {
    expect(createRequest('fatigue', { unlockedPacks: ALL_PACKS })).toEqual({
      type: 'drill',
      mode: 'stamina',
      sectionId: 'QR',
      dailyDrillDate: DATE,
    });
  });

  test.each([
    [
      'a free user with one unseen taster question gets a taster',
      {
        unlockedPacks: TASTER_PACKS,
        seenIds: TASTER_IDS.filter(id => id !== 'qr-taster-12'),
        missedIds: ['vr-taster-1'],
      },
      { mode: 'pack', packId: 'qr-taster' },
    ],
    [
      'a free user who has seen every taster question gets the review',
      {
        unlockedPacks: TASTER_PACKS,
        seenIds: TASTER_IDS,
        missedIds: ['vr-taster-1'],
      },
      { mode: 'review' },
    ],
    [
      'a free user with no taster question to review repeats a taster',
      {
        unlockedPacks: TASTER_PACKS,
        seenIds: TASTER_IDS,
        missedIds: ['sprint-1-vr-1'],
      },
      { mode: 'pack', packId: 'qr-taster' },
    ],
    [
      'a premium user who has seen every question repeats a pack',
      {
        unlockedPacks: ALL_PACKS,
        seenIds: ALL_PACKS.flatMap(pack => pack.questionIds),
        missedIds: ['vr-taster-1'],
      },
      { mode: 'pack' },
    ],
  ])('%s', (_, contextFields, expected) => {
    expect(createRequest('QR.accuracy', contextFields)).toMatchObject(expected);
  });
});
