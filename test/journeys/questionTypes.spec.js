import {
  getHeading,
  getRadio,
  openApp,
  restartApp,
  tapButton,
} from './support/app';
import { getQuestions } from './support/bank';
import { enterDrill, startTaster, submitAnswers } from './support/drill';
import { expect, test } from './support/fixtures';
import { getSkillBar } from './support/progress';

const PAPER_PUZZLE_COUNT = [1, 2, 3]
  .flatMap(number => getQuestions(`full-${number}-dm`))
  .filter(question => question.type === 'puzzle').length;

test('a report leads to the weak type, its card and its drill, which moves the type’s figures', async ({
  page,
}) => {
  await openApp(page, 'weak-type');
  await tapButton(page, /^Full mock 3/);
  await expect(page.getByTestId('order-adherence')).toContainText(
    'You did not follow it in Decision Making.',
  );
  await tapButton(page.getByTestId('next-action'), 'Work on logic puzzles');
  await expect(page.getByTestId('type-verdict')).toContainText(
    'Logic puzzles cost you both marks and time.',
  );

  await tapButton(page, /^Method: Logic puzzles/);
  await expect(getHeading(page, 'The idea')).toBeVisible();
  await expect(getHeading(page, 'Logic puzzles')).toBeVisible();

  await tapButton(page, 'Drill this type');
  await enterDrill(page);
  const questions = await submitAnswers(page, 10);
  expect(questions.map(question => question.type)).toEqual(
    Array(10).fill('puzzle'),
  );

  const changeLabel = await page
    .getByTestId('type-change')
    .getByRole('group', { name: /^Accuracy/ })
    .getAttribute('aria-label');
  const [before, after] = changeLabel.match(/\d+/g).map(Number);
  expect(after).toBeGreaterThan(before + 15);

  await tapButton(page, 'See all DM types');
  const row = page.getByTestId('type-puzzle');
  await expect(row).toContainText(`${PAPER_PUZZLE_COUNT + 10} answers counted`);
  await expect(row).toContainText(`accuracy ${before}% to ${after}%`);
});

test('a free user’s section detail renders no figures', async ({ page }) => {
  await openApp(page, 'free');
  await startTaster(page, 'QR');
  await submitAnswers(page, getQuestions('qr-taster').length);
  await tapButton(page, 'Home');
  await tapButton(page, 'Progress');
  await getSkillBar(page, 'Quantitative Reasoning').click();
  await expect(getHeading(page, 'Find what to fix')).toBeVisible();
  await expect(page.getByText(/answers? counted|100%/)).toHaveCount(0);
});

test('the section detail shows the commonest reason for its mistakes, also after a restart', async ({
  page,
}) => {
  await openApp(page, 'premium');
  await startTaster(page, 'QR');
  await submitAnswers(page, getQuestions('qr-taster').length, {
    result: 'wrong',
  });
  await tapButton(page, 'Review questions');
  await getRadio(page, 'Misread').click();
  await tapButton(page, 'Next');
  await getRadio(page, 'Misread').click();
  await restartApp(page);
  await tapButton(page, 'Progress');
  await getSkillBar(page, 'Quantitative Reasoning').click();
  await expect(page.getByTestId('commonest-reason')).toContainText(
    'Misread: 2',
  );
});
