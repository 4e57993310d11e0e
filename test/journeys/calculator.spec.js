import { getButton, getText, openApp, tapButton } from './support/app';
import { findQuestion, hasBlock } from './support/bank';
import { backgroundApp, skipSeconds } from './support/clock';
import { startBehaviourDrill, startTaster } from './support/drill';
import { expect, test } from './support/fixtures';
import { scrollDown } from './support/gestures';
import { goToQuestion, skipToSection, startMock } from './support/mock';

const getDisplay = page => page.getByTestId('calculator-display');

async function pressKeys(page, names) {
  for (const name of names) {
    await tapButton(page, name);
  }
}

test.beforeEach(({ page }) => openApp(page, 'free'));

test.describe('in a mock', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page }) => {
    await startMock(page, 'sprint');
    await skipToSection(page, 'QR');
    await goToQuestion(
      page,
      findQuestion('sprint-1-qr', question => hasBlock(question, 'table'))
        .number,
    );
    await tapButton(page, 'Calculator');
  });

  test('the calculator closes and clears on a new question', async ({
    page,
  }) => {
    await pressKeys(page, ['4', '2', 'M plus']);
    await expect(getDisplay(page)).toHaveText('42');

    await tapButton(page, 'Next');

    await expect(getDisplay(page)).toBeHidden();
    await tapButton(page, 'Calculator');
    await expect(getDisplay(page)).toHaveText('0');
    await pressKeys(page, ['MRC, recall memory']);
    await expect(getDisplay(page)).toHaveText('0');
  });

  test('the calculator leaves the data uncovered and scrollable', async ({
    page,
  }) => {
    const dataPane = page.getByTestId('stimulus-pane');
    const dataBox = await dataPane.boundingBox();
    const calculatorBox = await page.getByTestId('calculator').boundingBox();
    expect(dataBox.y + dataBox.height).toBeLessThanOrEqual(calculatorBox.y);

    expect(await scrollDown(dataPane, 1000)).toBeGreaterThan(0);

    await expect(dataPane.getByText(/\w/).last()).toBeInViewport();
    await expect(getButton(page, 'Equals')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('on a small phone with 200% text', () => {
  /** Two lines of a stem at that size. */
  const MIN_PANE_HEIGHT = 88;

  async function expectUsablePanes(page) {
    for (const testId of ['stimulus-pane', 'question-pane']) {
      const { height } = await page.getByTestId(testId).boundingBox();
      expect(height, testId).toBeGreaterThanOrEqual(MIN_PANE_HEIGHT);
    }
    await page.getByRole('radio').last().click();
    await expect(page.getByRole('radio').last()).toBeChecked();
    await expect(getButton(page, 'Equals')).toBeInViewport({ ratio: 1 });
  }

  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(({ page }) => page.goto('/?scenario=free&largeText'));

  test('both panes stay usable in a mock with a notice', async ({ page }) => {
    await startMock(page, 'sprint');
    await backgroundApp(page, 7 * 60);
    await expect(page.getByRole('alert')).toContainText('while you were away');

    await tapButton(page, 'Calculator');

    await expectUsablePanes(page);
  });

  test('both panes stay usable in a drill', async ({ page }) => {
    await startBehaviourDrill(page, 'Triage drill', 'QR');

    await tapButton(page, 'Calculator');

    await expectUsablePanes(page);
  });
});

test.describe('in a drill', () => {
  test('the calculator evaluates from left to right', async ({ page }) => {
    await startTaster(page, 'QR');
    await tapButton(page, 'Calculator');

    await pressKeys(page, ['3', 'Plus', '4', 'Multiply', '5', 'Equals']);

    await expect(getDisplay(page)).toHaveText('35');
  });

  test('question time runs while the calculator is open', async ({ page }) => {
    await startTaster(page, 'DM');
    await tapButton(page, 'Calculator');

    await skipSeconds(page, 25);

    await expect(getText(page, /^25\ss of \d+\ss target$/)).toBeVisible();
  });

  test('SJ has no calculator', async ({ page }) => {
    await startTaster(page, 'SJ');

    await expect(getButton(page, 'Calculator')).toBeHidden();
  });
});
