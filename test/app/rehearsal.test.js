import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { simulateWeakType } from '../../dev/scenarios/weakType';
import { MAX_PACER_PAPER_COUNT } from '../../src/modules/pacer/records';
import { createPacerPaper, createSectionSetup } from '../support/pacerFixtures';
import { finishPacer, startMock } from './support/actions';
import { openScreen } from './support/navigation';
import { expectText, renderHome } from './support/renderApp';

test('the order of attack that a report checks is shown before each kind of paper', async () => {
  await renderHome('lifetime', simulateWeakType);

  await openScreen('MockIntro', { request: { type: 'mock', kind: 'sprint' } });
  expectText('Your order of attack in DM');

  await startMock({ kind: 'section', sectionId: 'DM' });
  expectText('Start section');
  expectText('Your order of attack in DM');
});

test.each([
  [MAX_PACER_PAPER_COUNT - 1, 0],
  [MAX_PACER_PAPER_COUNT, 1],
])(
  'with %d pacer papers, the form has %d warnings that the oldest is removed',
  async (paperCount, expected) => {
    await renderHome(null, async ({ stores }) => {
      for (const index of range(paperCount)) {
        stores.pacer.savePaper(
          createPacerPaper(createSectionSetup('VR'), `paper-${index}`),
        );
      }
      await stores.waitForWrites();
    });

    await finishPacer();

    expect(screen.queryAllByText(/removes the oldest/)).toHaveLength(expected);
  },
);
