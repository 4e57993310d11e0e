import { getButton, openApp, tapButton } from './support/app';
import { getQuestions } from './support/bank';
import { expect, test } from './support/fixtures';
import { getHeadlineScore, SECTION_IDS, startMock } from './support/mock';
import { getChoice, getPosition } from './support/player';

test.use({
  viewport: { width: 1280, height: 900 },
  hasTouch: false,
  isClockFrozen: false,
});

test.beforeEach(({ page }) => openApp(page, 'free'));

test('the dev panel’s time controls take a sprint to its report', async ({
  page,
}) => {
  await startMock(page, 'sprint');
  await getChoice(page, getQuestions('sprint-1-vr')[0], 'correct').click();

  for (const sectionId of SECTION_IDS) {
    await expect(getPosition(page)).toContainText(`${sectionId} · 1 of`);
    await tapButton(page, 'Send to background');
    await tapButton(page, '+40 min');
    await tapButton(page, 'Bring to foreground');
  }

  await expect(getHeadlineScore(page, 'sprint-1', 1)).toBeVisible();
});

test('the dev panel restarts the preview as another user', async ({ page }) => {
  await expect(getButton(page, 'Start full mock, locked')).toBeVisible();

  await tapButton(page, 'premium');

  await expect(getButton(page, 'Start full mock')).toBeVisible();
});
