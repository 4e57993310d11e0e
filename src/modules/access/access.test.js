import {
  getIds,
  TASTER_PACKS,
  THEMED_PACKS,
} from '../../../test/support/questionFixtures';
import { canStart } from '../planning/launch';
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

  test('a free user has the partial report', () => {
    expect(sprintUsed.hasFullReport).toBe(false);
  });

  test('premium opens everything', () => {
    expect(premium).toEqual({
      unlockedPacks: catalogue.packs,
      unlockedMocks: catalogue.mocks,
      hasFullReport: true,
    });
  });
});

describe('canStart', () => {
  test.each([
    [
      { type: 'mock', kind: 'sprint' },
      { newUser: true, sprintUsed: false, premium: true },
    ],
    [
      { type: 'mock', kind: 'full' },
      { newUser: false, sprintUsed: false, premium: true },
    ],
    [
      { type: 'drill', mode: 'pack', packId: 'qr-taster' },
      { newUser: true, sprintUsed: true, premium: true },
    ],
    [
      { type: 'drill', mode: 'pack', packId: 'qr-themed' },
      { newUser: false, sprintUsed: false, premium: true },
    ],
    [
      { type: 'drill', mode: 'triage', sectionId: 'QR' },
      { newUser: true, sprintUsed: true, premium: true },
    ],
    [
      { type: 'drill', mode: 'review' },
      { newUser: true, sprintUsed: true, premium: true },
    ],
  ])('%j gives %j', (request, expected) => {
    expect({
      newUser: canStart(request, newUser),
      sprintUsed: canStart(request, sprintUsed),
      premium: canStart(request, premium),
    }).toEqual(expected);
  });
});
