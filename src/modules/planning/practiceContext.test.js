import {
  createQuestions,
  listQuestionIds,
} from '../../../test/support/questionFixtures';
import {
  applySteps,
  createPracticeContext,
  sendTriage,
  setVisibility,
  startDrill,
} from '../../../test/support/sessionFixtures';
import { listOpenSections } from './practiceContext';

test('the questions that a paused drill has displayed count as seen', () => {
  const activeRecord = applySteps(
    startDrill('pack', createQuestions('dm-taster', 12)),
    [sendTriage('skip'), setVisibility('hidden')],
  );
  expect([...createPracticeContext({ activeRecord }).seenIds]).toEqual([
    'dm-taster-1',
    'dm-taster-2',
  ]);
});

describe('after the VR taster, listOpenSections', () => {
  const seenIds = listQuestionIds('vr-taster', 1, 12);

  test.each([
    ['omits VR for a free user', ['DM', 'QR', 'SJ'], { isPremium: false }],
    [
      'keeps VR for a premium user',
      ['VR', 'DM', 'QR', 'SJ'],
      { isPremium: true },
    ],
    [
      'has VR again four months later',
      ['VR', 'DM', 'QR', 'SJ'],
      { isPremium: false, today: '2027-07-01' },
    ],
  ])('%s', (_, expected, inputs) => {
    expect(
      listOpenSections(createPracticeContext({ seenIds, ...inputs })),
    ).toEqual(expected);
  });
});
