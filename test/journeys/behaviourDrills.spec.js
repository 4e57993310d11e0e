import {
  getButton,
  getHeading,
  getImage,
  getText,
  openApp,
  tapButton,
} from './support/app';
import { sumTargetSeconds } from './support/bank';
import { backgroundApp, skipSeconds } from './support/clock';
import { startBehaviourDrill, submitAnswers } from './support/drill';
import { expect, test } from './support/fixtures';
import { findDisplayedQuestion } from './support/player';

async function readRemainingSeconds(page) {
  const [minutes, seconds] = (await page.getByRole('timer').textContent())
    .split(':')
    .map(Number);
  return 60 * minutes + seconds;
}

test.beforeEach(({ page }) => openApp(page, 'premium'));

test.describe('the pace drill', () => {
  test.beforeEach(({ page }) => startBehaviourDrill(page, 'Pace drill', 'QR'));

  test('shows a running total ahead of or behind the targets', async ({
    page,
  }) => {
    const first = await findDisplayedQuestion(page);
    await submitAnswers(page, 1, { seconds: first.targetSeconds - 12 });
    await expect(getText(page, /^12 s ahead$/)).toBeVisible();

    const second = await findDisplayedQuestion(page);
    await submitAnswers(page, 1, { seconds: second.targetSeconds + 32 });
    await expect(getText(page, /^20 s behind$/)).toBeVisible();
  });

  test('marks the window on the bar, and counts the answers inside it', async ({
    page,
  }) => {
    await expect(page.getByTestId('pace-window')).toBeVisible();

    await submitAnswers(page, 7);
    await submitAnswers(page, 2, { seconds: 3 });
    await submitAnswers(page, 1, { seconds: 120 });

    await expect(
      getText(page, 'You answered 7 of 10 questions inside the window'),
    ).toBeVisible();
  });
});

test.describe('the triage drill', () => {
  test.beforeEach(({ page }) =>
    startBehaviourDrill(page, 'Triage drill', 'DM'),
  );

  test('has one clock, of the summed target times', async ({ page }) => {
    const budgetSeconds = await readRemainingSeconds(page);

    const questions = await submitAnswers(page, 10);

    expect(budgetSeconds).toBe(sumTargetSeconds(questions));
  });

  test('serves the longest questions first', async ({ page }) => {
    const questions = await submitAnswers(page, 10);

    const targets = questions.map(question => question.targetSeconds);
    expect(targets).toEqual([...targets].sort((a, b) => b - a));
  });

  test('prompts for a decision at the target time', async ({ page }) => {
    const { targetSeconds } = await findDisplayedQuestion(page);
    await skipSeconds(page, targetSeconds - 1);
    await expect(page.getByTestId('target-time')).toHaveText(
      `${targetSeconds - 1} s of ${targetSeconds} s target`,
    );

    await skipSeconds(page, 1);

    await expect(page.getByTestId('target-time')).toContainText(
      'Solve, flag or skip?',
    );
  });

  test('ends when its clock runs out', async ({ page }) => {
    await submitAnswers(page, 2);

    await skipSeconds(page, await readRemainingSeconds(page));

    await expect(
      getText(page, 'The clock ran out with 7 questions not reached.'),
    ).toBeVisible();
  });
});

test.describe('the guess drill', () => {
  test.beforeEach(({ page }) => startBehaviourDrill(page, 'Guess drill', 'VR'));

  test('forces a decision at the target time', async ({ page }) => {
    const { targetSeconds } = await findDisplayedQuestion(page);
    await expect(getHeading(page, 'Time to commit')).toBeHidden();

    await skipSeconds(page, targetSeconds);

    await expect(getHeading(page, 'Time to commit')).toBeVisible();
  });

  test('drops the clock to its final 10% after the first pass', async ({
    page,
  }) => {
    const budgetSeconds = await readRemainingSeconds(page);

    await tapButton(page, 'Skip');
    await submitAnswers(page, 9);

    await expect(getText(page, 'Guess now: 1 left')).toBeVisible();
    expect(await readRemainingSeconds(page)).toBe(
      Math.floor(budgetSeconds / 10),
    );
  });

  test('brings every blank back for a guess that cannot be skipped', async ({
    page,
  }) => {
    await tapButton(page, 'Skip');
    await tapButton(page, 'Flag');
    await submitAnswers(page, 8);

    await expect(getButton(page, 'Skip')).toBeDisabled();
    await expect(getButton(page, 'Flag')).toBeDisabled();
    await submitAnswers(page, 2, { seconds: 2 });

    await expect(
      getText(page, '2 of 2 guesses planned, and 0 questions left blank.'),
    ).toBeVisible();
  });
});

test.describe('the stamina drill', () => {
  test.beforeEach(({ page }) =>
    startBehaviourDrill(page, 'Stamina drill', 'VR'),
  );

  test('serves 20 questions, and shows the accuracy by quarter', async ({
    page,
  }) => {
    await submitAnswers(page, 17);
    await submitAnswers(page, 3, { result: 'wrong' });

    await expect(getImage(page, /^Accuracy by quarter/)).toHaveAccessibleName(
      /1st.+100%; 2nd.+100%; 3rd.+100%; 4th.+ 40%/,
    );
    await expect(
      getText(page, 'Your accuracy fell by 60 points'),
    ).toBeVisible();
  });

  test('does not pause while the user is away', async ({ page }) => {
    const budgetSeconds = await readRemainingSeconds(page);

    await backgroundApp(page, 100);

    await expect
      .poll(() => readRemainingSeconds(page))
      .toBe(budgetSeconds - 100);
  });
});
