import {
  getButton,
  getHeading,
  getText,
  openApp,
  tapButton,
} from './support/app';
import { backgroundApp, skipSeconds } from './support/clock';
import {
  enterDrill,
  openBehaviourDrill,
  readBudgetSeconds,
  readTargetSeconds,
  startBehaviourDrill,
  startTaster,
  submitAnswers,
} from './support/drill';
import { expect, test } from './support/fixtures';
import { getPosition, leavePlayer, readClockSeconds } from './support/player';

const getStrip = page => page.getByTestId('target-time');

test.beforeEach(({ page }) => openApp(page, 'premium'));

test.describe('the pace drill', () => {
  test.beforeEach(({ page }) => startBehaviourDrill(page, 'Pace drill', 'QR'));

  test('shows a running total ahead of or behind the targets', async ({
    page,
  }) => {
    await submitAnswers(page, 1, {
      seconds: (await readTargetSeconds(page)) - 12,
    });
    await expect(getText(page, /^12\ss ahead$/)).toBeVisible();

    await submitAnswers(page, 1, {
      seconds: (await readTargetSeconds(page)) + 32,
    });
    await expect(getText(page, /^20\ss behind$/)).toBeVisible();
  });

  test('marks the second half of the bar as the window', async ({ page }) => {
    const paceWindow = page.getByTestId('pace-window');
    const windowBox = await paceWindow.boundingBox();
    const barBox = await paceWindow.locator('..').boundingBox();

    expect(windowBox.x).toBeCloseTo(barBox.x + barBox.width / 2, 0);
    expect(windowBox.width).toBeCloseTo(barBox.width / 2, 0);
  });
});

test.describe('the triage drill', () => {
  test.beforeEach(({ page }) =>
    startBehaviourDrill(page, 'Triage drill', 'VR'),
  );

  test('prompts for a decision at 70% of the target time, and moves no option', async ({
    page,
  }) => {
    const lastQuietSecond =
      Math.ceil(0.7 * (await readTargetSeconds(page))) - 1;
    const paneBox = await page.getByTestId('question-panes').boundingBox();
    await skipSeconds(page, lastQuietSecond);
    await expect(getStrip(page)).toContainText(`${lastQuietSecond} s of`);

    await skipSeconds(page, 1);

    await expect(getStrip(page)).toHaveText('Solve, or guess and flag?');
    expect(await page.getByTestId('question-panes').boundingBox()).toEqual(
      paneBox,
    );
  });

  test('parks a whole passage, which returns with its guesses', async ({
    page,
  }) => {
    const parkButton = getButton(page, /^Park passage/);
    const setSize = Number(
      (await parkButton.getAttribute('aria-label')).match(/\d+/),
    );

    await parkButton.click();
    await expect(getStrip(page)).toContainText(`${setSize} parked`);
    await submitAnswers(page, 10 - setSize);

    await expect(getPosition(page)).toHaveText('VR · 1 of 10');
    await expect(getText(page, 'keep or change your guess')).toBeVisible();
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(1);
  });

  test('ends when its clock runs out', async ({ page }) => {
    await submitAnswers(page, 2);

    await skipSeconds(page, await readClockSeconds(page));

    await expect(getHeading(page, 'Drill summary')).toBeVisible();
  });
});

test.describe('the guess drill', () => {
  test('states its clock first: 60% of the summed targets', async ({
    page,
  }) => {
    await openBehaviourDrill(page, 'Guess drill', 'DM');
    const budgetSeconds = await readBudgetSeconds(page);
    await enterDrill(page);
    expect(await readClockSeconds(page)).toBe(budgetSeconds);

    let targetSum = 0;
    for (let count = 0; count < 10; count++) {
      targetSum += await readTargetSeconds(page);
      await tapButton(page, 'Guess and flag');
    }

    expect(budgetSeconds).toBe(Math.ceil(0.6 * targetSum));
  });

  test('teaches guessing at once, not leaving blanks for the end', async ({
    page,
  }) => {
    await openBehaviourDrill(page, 'Guess drill', 'DM');

    await expect(
      getText(
        page,
        'Guess, flag and move on, and never leave a blank for later.',
      ),
    ).toBeVisible();
  });

  test('guesses, flags and moves on in one tap', async ({ page }) => {
    await startBehaviourDrill(page, 'Guess drill', 'VR');

    await tapButton(page, 'Guess and flag');
    await submitAnswers(page, 9, { seconds: 5 });

    await expect(getPosition(page)).toHaveText('VR · 1 of 10');
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(1);
  });

  test('hides the passage at the target time, and moves no option', async ({
    page,
  }) => {
    await startBehaviourDrill(page, 'Guess drill', 'VR');
    const option = page.getByRole('radio').first();
    const optionBox = await option.boundingBox();

    await skipSeconds(page, await readTargetSeconds(page));

    await expect(getHeading(page, 'Time to commit')).toBeInViewport();
    await expect(page.getByTestId('stimulus-pane')).toMatchAriaSnapshot(`
      - /children: equal
      - heading "Time to commit"
      - text: Answer now, or guess and flag.
    `);
    await expect(getButton(page, 'Show more')).toBeHidden();
    expect(await option.boundingBox()).toEqual(optionBox);
  });

  test('has an intro that counts repeats, and does not say that they are uncounted', async ({
    page,
  }) => {
    await startTaster(page, 'DM');
    await submitAnswers(page, 2);
    await leavePlayer(page);

    await openBehaviourDrill(page, 'Guess drill', 'DM');

    await expect(getText(page, '10 questions · 7 new')).toBeVisible();
    await expect(getText(page, 'do not count')).toBeHidden();
  });
});

test.describe('the stamina drill', () => {
  test.beforeEach(({ page }) =>
    startBehaviourDrill(page, 'Stamina drill', 'VR'),
  );

  test('serves 20 questions', async ({ page }) => {
    await expect(getPosition(page)).toHaveText('VR · 1 of 20');
  });

  test('does not pause while the user is away', async ({ page }) => {
    const budgetSeconds = await readClockSeconds(page);

    await backgroundApp(page, 100);

    await expect.poll(() => readClockSeconds(page)).toBe(budgetSeconds - 100);
  });
});
