import { tapButton, tapModalButton } from '../../journeys/support/app';
import { backgroundApp } from '../../journeys/support/clock';
import { expect } from '../../journeys/support/fixtures';
import {
  expireRound,
  openTrainer,
  openTrainers,
  startRound,
} from '../../journeys/support/trainers';
import { defineFlow } from '../defineFlow';

async function leaveRound(page) {
  await tapButton(page, 'Leave');
  await tapModalButton(page, 'Leave round');
}

defineFlow('trainers', 'premium', async (page, inspectState) => {
  await openTrainers(page);
  await inspectState('list', 'Get faster');

  await openTrainer(page, 'calculator');
  let answerItem = await startRound(page, 'calculator');
  await answerItem('right');
  await backgroundApp(page, 60);
  await inspectState('paused', 'Paused');
  await tapButton(page, 'Resume');
  await expireRound(page);
  answerItem = await startRound(page, 'calculator', {
    buttonName: 'Play again',
  });
  await answerItem('right');
  await answerItem('long');
  await expect(page.getByTestId('right-flash')).toHaveCSS('opacity', '0');
  await inspectState('calculator', 'The last one took you');
  await answerItem('wrong');
  await inspectState('calculator-miss', 'Right answer');
  await tapButton(page, 'Continue');
  await expireRound(page);
  await inspectState('result', 'accuracy', 3);
  await page.getByTestId('round-misses').getByRole('button').click();
  await inspectState('miss', 'Miss 1 of 1');
  await tapButton(page, 'Close');
  await tapButton(page, 'Done');

  await openTrainer(page, 'mentalMaths');
  await startRound(page, 'mentalMaths');
  await inspectState('mental-maths', 'Pass');
  await leaveRound(page);

  await openTrainer(page, 'dataLookup');
  answerItem = await startRound(page, 'dataLookup');
  await inspectState('data-lookup', 'Pass');
  await answerItem('wrong');
  await inspectState('data-lookup-miss', 'Right answer');
  await leaveRound(page);

  await openTrainer(page, 'syllogisms');
  answerItem = await startRound(page, 'syllogisms');
  await inspectState('syllogisms', 'Pass');
  while (!(await answerItem('wrong')).diagram) {
    await tapButton(page, 'Continue');
  }
  await inspectState('counter-example', 'Right answer', 2);
  await leaveRound(page);

  await openTrainer(page, 'scanning');
  await inspectState('intro', 'Passages are limited');
  answerItem = await startRound(page, 'scanning');
  await inspectState('scanning', 'New passage');
  await answerItem('wrong');
  await inspectState('scanning-miss', 'Right answer');
});
