import { maxBy, minBy } from 'es-toolkit';
import { getButton, openApp, tapButton } from './support/app';
import { getQuestions } from './support/bank';
import { expect, test } from './support/fixtures';
import { getScrollOffset, scrollDown } from './support/gestures';
import { goToQuestion, skipToSection, startMock } from './support/mock';
import { getStem } from './support/player';

const VR_QUESTIONS = getQuestions('sprint-1-vr');
const LONG_QUESTION = maxBy(
  VR_QUESTIONS.slice(0, -1),
  ({ options }) => options.join('').length,
);

/** `paneName` is "stimulus" or "question". */
const getPaneBox = (page, paneName) =>
  page.getByTestId(`${paneName}-pane`).boundingBox();

async function getScreenShare(page, paneName) {
  return (await getPaneBox(page, paneName)).height / page.viewportSize().height;
}

test.beforeEach(({ page }) => openApp(page, 'premium'));

test('a short stimulus sits next to its question, with nothing to expand', async ({
  page,
}) => {
  const question = minBy(
    getQuestions('sprint-1-dm').filter(({ stimulus }) =>
      stimulus.blocks.every(block => block.text),
    ),
    ({ stimulus }) => JSON.stringify(stimulus).length,
  );
  await startMock(page, 'sprint');
  await skipToSection(page, 'DM');

  await goToQuestion(page, question.number);

  const textBox = await page
    .getByText(question.stimulus.blocks.at(-1).text)
    .boundingBox();
  const stemBox = await getStem(page, question).boundingBox();
  expect(stemBox.y - (textBox.y + textBox.height)).toBeLessThan(48);
  await expect(getButton(page, 'Show more')).toBeHidden();
});

test('a question that is cut off reaches the calculator, with no gap', async ({
  page,
}) => {
  await startMock(page, 'sprint');
  await skipToSection(page, 'DM');

  await tapButton(page, 'Calculator');

  await expect(getButton(page, 'Expand question')).toBeVisible();
  const paneBox = await getPaneBox(page, 'question');
  const calculatorBox = await page.getByTestId('calculator').boundingBox();
  expect(paneBox.y + paneBox.height).toBeCloseTo(calculatorBox.y, 0);
});

test('the prerendered following question is hidden', async ({ page }) => {
  const [, { stem }] = getQuestions('sprint-1-dm');
  await startMock(page, 'sprint');

  await skipToSection(page, 'DM');

  await expect(page.getByText(stem)).toBeAttached();
  await expect(page.getByText(stem)).toBeHidden();
});

test('a shared passage keeps its scroll offset on the next question', async ({
  page,
}) => {
  await startMock(page, 'sprint');
  const passage = page.getByTestId('stimulus-pane');
  await scrollDown(passage, 150);

  await tapButton(page, 'Next');

  await expect(getStem(page, VR_QUESTIONS[1])).toBeInViewport();
  expect(await getScrollOffset(passage)).toBe(150);
});

test('a new passage opens at its top', async ({ page }) => {
  await startMock(page, 'sprint');
  // A passage has four questions.
  await goToQuestion(page, 4);
  const passage = page.getByTestId('stimulus-pane');
  expect(await scrollDown(passage, 150)).toBe(150);

  await tapButton(page, 'Next');

  await expect.poll(() => getScrollOffset(passage)).toBe(0);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page }) => {
    await startMock(page, 'sprint');
    await goToQuestion(page, LONG_QUESTION.number);
  });

  test('one tap gives the passage most of the screen, with the stem still in view', async ({
    page,
  }) => {
    expect(await getScreenShare(page, 'stimulus')).toBeLessThan(0.4);

    await tapButton(page, 'Show more');

    expect(await getScreenShare(page, 'stimulus')).toBeGreaterThan(0.6);
    await expect(getStem(page, LONG_QUESTION)).toBeInViewport();
  });

  test('an expanded passage says that there is more, until its end', async ({
    page,
  }) => {
    await tapButton(page, 'Show more');
    await expect(page.getByText('Scroll for more')).toBeVisible();

    await scrollDown(page.getByTestId('stimulus-pane'), 5000);

    await expect(page.getByText('Scroll for more')).toBeHidden();
  });

  test('one tap gives the question most of the screen', async ({ page }) => {
    await tapButton(page, 'Expand question');

    expect(await getScreenShare(page, 'question')).toBeGreaterThan(0.5);
  });

  test('"Show both" restores the split', async ({ page }) => {
    const initialBox = await getPaneBox(page, 'question');
    await tapButton(page, 'Show more');

    await tapButton(page, 'Show both');

    expect(await getPaneBox(page, 'question')).toEqual(initialBox);
  });

  test('the next question opens with both panes', async ({ page }) => {
    await tapButton(page, 'Show more');

    await tapButton(page, 'Next');

    await expect(getButton(page, 'Show more')).toBeVisible();
    await expect(page.getByRole('radio').first()).toBeInViewport();
  });

  test('Next brings the new stem into view after a long question was scrolled', async ({
    page,
  }) => {
    const pane = page.getByTestId('question-pane');
    expect(await scrollDown(pane, 500)).toBeGreaterThan(0);

    await tapButton(page, 'Next');

    await expect(
      getStem(page, VR_QUESTIONS[LONG_QUESTION.number]),
    ).toBeInViewport();
    await expect.poll(() => getScrollOffset(pane)).toBe(0);
  });
});
