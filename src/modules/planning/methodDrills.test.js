import { createPracticeContext } from '../../../test/support/sessionFixtures';
import { CATALOGUE } from '../../content';
import { METHOD_CARDS } from '../../content/methods/cards';
import { canStart } from './launch';
import { createMethodDrillRequest, findDrillMethod } from './methodDrills';

const DRILLED_CARD_IDS = Object.keys(METHOD_CARDS).filter(
  id => id !== 'calculator',
);

function listDrillableCards(isPremium) {
  const context = createPracticeContext({ catalogue: CATALOGUE, isPremium });
  return DRILLED_CARD_IDS.filter(cardId =>
    canStart(createMethodDrillRequest(cardId, context), context),
  );
}

test('a premium user can start the drill of every card', () => {
  expect(listDrillableCards(true)).toEqual(DRILLED_CARD_IDS);
});

test('a free user can start the drills of the technique cards only', () => {
  expect(listDrillableCards(false)).toEqual([
    'pacing',
    'triage',
    'guessing',
    'stamina',
  ]);
});

test.each(['venn', 'pacing', 'triage', 'guessing', 'stamina'])(
  'the drill of the %s card links back to it',
  cardId => {
    expect(
      findDrillMethod(
        createMethodDrillRequest(cardId, createPracticeContext()),
        CATALOGUE,
      ),
    ).toEqual({ cardId });
  },
);

test.each([
  [['venn', 'venn'], { cardId: 'venn' }],
  [['venn', 'puzzle'], { sectionId: 'DM' }],
])('a pack of the types %j links to %j', (questionTypes, expected) => {
  const catalogue = {
    packs: [{ id: 'dm-pack', sectionId: 'DM', questionTypes }],
  };
  expect(
    findDrillMethod({ mode: 'pack', packId: 'dm-pack' }, catalogue),
  ).toEqual(expected);
});
