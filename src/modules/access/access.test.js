import {
  getIds,
  TASTER_PACKS,
  THEMED_PACKS,
} from '../../../test/support/questionFixtures';
import { TRAINER_IDS } from '../trainers/trainers';
import { getAccess } from './access';

const catalogue = {
  packs: [...THEMED_PACKS, ...TASTER_PACKS],
  mocks: [
    { id: 'full-1', kind: 'full', sections: [] },
    { id: 'sprint-1', kind: 'sprint', sections: [] },
    { id: 'sprint-2', kind: 'sprint', sections: [] },
  ],
};

const newUser = getAccess(catalogue, false, false);
const sprintUsed = getAccess(catalogue, false, true);
const premium = getAccess(catalogue, true, true);

describe('getAccess', () => {
  test('a free user has the tasters only', () => {
    expect(newUser.unlockedPacks).toEqual(TASTER_PACKS);
  });

  test('the free sprint is the first sprint paper', () => {
    expect(getIds(newUser.unlockedMocks)).toEqual(['sprint-1']);
  });

  test('a free user has no mock after the free sprint', () => {
    expect(sprintUsed.unlockedMocks).toEqual([]);
  });

  test('a free user has the calculator and mental maths trainers only', () => {
    expect(newUser.unlockedTrainerIds).toEqual(['calculator', 'mentalMaths']);
  });

  test('premium opens everything', () => {
    expect(premium).toMatchObject({
      unlockedPacks: catalogue.packs,
      unlockedMocks: catalogue.mocks,
      unlockedTrainerIds: TRAINER_IDS,
      isPremium: true,
    });
  });
});
