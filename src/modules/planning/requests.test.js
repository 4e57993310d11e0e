import {
  createPack,
  listQuestionIds,
  TASTER_PACKS,
} from '../../../test/support/questionFixtures';
import {
  createPracticeContext,
  createSkills,
} from '../../../test/support/sessionFixtures';
import { getDrillKey } from '../history/completions';
import {
  createDrillRequest,
  createNextActionRequest,
  getSkillTarget,
} from './requests';

describe('getSkillTarget', () => {
  const skills = createSkills({
    'QR.accuracy': { value: 30 },
    'SJ.accuracy': { value: 40 },
  });
  const createContext = seenIds =>
    createPracticeContext({ isPremium: false, skills, seenIds });

  test('trains an accuracy skill in its own section', () => {
    expect(getSkillTarget('DM.accuracy', createContext([]))).toEqual({
      skillKey: 'DM.accuracy',
      sectionId: 'DM',
    });
  });

  test.each([
    ['the weakest section', [], 'QR'],
    [
      'the next weakest, when the weakest has no unseen question',
      listQuestionIds('qr-taster', 1, 12),
      'SJ',
    ],
    [
      'the weakest section, when every question is seen',
      TASTER_PACKS.flatMap(pack => pack.questionIds),
      'QR',
    ],
  ])('trains a behaviour in %s', (_, seenIds, sectionId) => {
    expect(getSkillTarget('triage', createContext(seenIds))).toEqual({
      skillKey: 'triage',
      sectionId,
    });
  });

  test.each([
    [[], 'QR'],
    [['QR'], 'SJ'],
    [['DM', 'QR', 'SJ', 'VR'], 'DM'],
  ])(
    'after guess drills in %j, trains guessing in %s',
    (drilledIds, expected) => {
      const completions = Object.fromEntries(
        drilledIds.map((sectionId, sequenceNumber) => [
          getDrillKey('guess', sectionId),
          { date: '2027-03-01', sequenceNumber },
        ]),
      );
      const context = createPracticeContext({
        skills,
        summary: { completions },
      });
      expect(getSkillTarget('guess', context).sectionId).toBe(expected);
    },
  );
});

describe('createDrillRequest', () => {
  const packs = ['vr-themed', 'qr-rates', 'qr-money'].map(createPack);
  const createRequest = (skillKey, seenIds) =>
    createDrillRequest(
      { skillKey, sectionId: 'QR' },
      createPracticeContext({ catalogue: { packs, mocks: [] }, seenIds }),
    );

  test.each([
    ['pace', 'pace'],
    ['triage', 'triage'],
    ['guess', 'guess'],
    ['fatigue', 'stamina'],
  ])('the %s skill opens the %s drill', (skillKey, mode) => {
    expect(createRequest(skillKey, [])).toEqual({
      type: 'drill',
      mode,
      sectionId: 'QR',
    });
  });

  test.each([
    ['the first pack of its section', [], 'qr-rates'],
    ['the pack with the most unseen questions', ['qr-rates-1'], 'qr-money'],
    [
      'the least recently seen pack, when every question is seen',
      [
        ...listQuestionIds('qr-money', 1, 20),
        ...listQuestionIds('qr-rates', 1, 20),
      ],
      'qr-money',
    ],
  ])('an accuracy skill opens %s', (_, seenIds, packId) => {
    expect(createRequest('QR.accuracy', seenIds)).toEqual({
      type: 'drill',
      mode: 'pack',
      packId,
    });
  });
});

test.each([
  ['DM.accuracy', { mode: 'type', questionType: 'puzzle' }],
  ['triage', { mode: 'triage', sectionId: 'DM' }],
])('a next action for %s opens %j', (skillKey, expected) => {
  const action = { skillKey, sectionId: 'DM', questionType: 'puzzle' };
  expect(createNextActionRequest(action, createPracticeContext())).toEqual({
    type: 'drill',
    ...expected,
  });
});
