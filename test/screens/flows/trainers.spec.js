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

defineFlow('trainers', 'premium', async (page, inspect) => {
  await openTrainers(page);
  await inspect('list', 'Get faster');

  await openTrainer(page, 'calculator');
  let answerItem = await startRound(page, 'calculator');
  await answerItem('right');
  await backgroundApp(page, 60);
  await inspect('paused', 'Paused');
  await tapButton(page, 'Resume');
  await expireRound(page);
  answerItem = await startRound(page, 'calculator', {
    buttonName: 'Play again',
  });
  await answerItem('right');
  await answerItem('long');
  await expect(page.getByTestId('right-flash')).toHaveCSS('opacity', '0');
  await inspect('calculator', 'The last one took you');
  await answerItem('wrong');
  await inspect('calculator-miss', 'Right answer');
  await tapButton(page, 'Continue');
  await expireRound(page);
  await inspect('result', 'accuracy', 3);
  await page.getByTestId('round-misses').getByRole('button').click();
  await inspect('miss', 'Miss 1 of 1');
  await tapButton(page, 'Close');
  await tapButton(page, 'Done');

  await openTrainer(page, 'mentalMaths');
  await startRound(page, 'mentalMaths');
  await inspect('mental-maths', 'Pass');
  await leaveRound(page);

  await openTrainer(page, 'dataLookup');
  answerItem = await startRound(page, 'dataLookup');
  await inspect('data-lookup', 'Pass');
  await answerItem('wrong');
  await inspect('data-lookup-miss', 'Right answer');
  await leaveRound(page);

  await openTrainer(page, 'syllogisms');
  answerItem = await startRound(page, 'syllogisms');
  await inspect('syllogisms', 'Pass');
  while (!(await answerItem('wrong')).diagram) {
    await tapButton(page, 'Continue');
  }
  await inspect('counter-example', 'Right answer', 2);
  await leaveRound(page);

  await openTrainer(page, 'scanning');
  await inspect('intro', 'Passages are limited');
  answerItem = await startRound(page, 'scanning');
  await inspect('scanning', 'New passage');
  await answerItem('wrong');
  await inspect('scanning-miss', 'Right answer');
});
