import { TRAINER_IDS, TRAINERS } from '../../src/modules/trainers/trainers';
import {
  getButton,
  getHeading,
  getImage,
  openApp,
  restartApp,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { buyPlan } from './support/purchases';
import { tapQuickly } from './support/taps';
import {
  expireRound,
  openTrainer,
  openTrainers,
  startRound,
} from './support/trainers';

for (const trainerId of TRAINER_IDS) {
  test(`a round of ${TRAINERS[trainerId].name} explains its miss, and lists it in the result`, async ({
    page,
  }) => {
    await openApp(page, 'premium');
    await openTrainers(page);
    await openTrainer(page, trainerId);
    const answerItem = await startRound(page, trainerId);
    await answerItem('right');
    await answerItem('wrong');
    const feedback = page.getByTestId('miss-feedback');
    await expect(feedback).toContainText(/Your answer.*Right answer/);
    const feedbackText = await feedback.textContent();
    await tapButton(page, 'Continue');
    await answerItem('right');
    await expireRound(page);

    await expect(page.getByTestId('round-score')).toContainText(
      /2 right in .* 1 miss/,
    );
    await page.getByTestId('round-misses').getByRole('button').click();
    await expect(feedback).toHaveText(feedbackText);
  });
}

test('answers in quick series all count, and the new level survives a restart', async ({
  page,
}) => {
  await openApp(page, 'premium');
  await openTrainers(page);
  await openTrainer(page, 'syllogisms');
  const answerItem = await startRound(page, 'syllogisms');
  await answerItem('right');
  await tapQuickly(page, async () => {
    for (let count = 1; count < 12; count++) {
      await answerItem('right');
    }
  });
  await expect(getImage(page, '12 right, 0 missed')).toBeVisible();
  await expireRound(page);
  await expect(getHeading(page, 'Up to level 2')).toBeVisible();

  await restartApp(page);
  await openTrainers(page);
  await expect(getButton(page, /^Syllogisms/)).toContainText('Level 2 of 5');
});

test('a free user can start a locked trainer after buying from its intro', async ({
  page,
}) => {
  await openApp(page, 'free');
  await openTrainers(page);
  await openTrainer(page, 'dataLookup');
  await tapButton(page, 'See Premium');
  await buyPlan(page, 'Lifetime');
  await startRound(page, 'dataLookup');
  await expect(page.getByRole('timer')).toHaveText('2:00');
});
