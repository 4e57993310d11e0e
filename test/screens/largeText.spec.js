import { maxBy } from 'es-toolkit';
import { getButton } from '../journeys/support/app';
import { getQuestions } from '../journeys/support/bank';
import { expect, test } from '../journeys/support/fixtures';
import {
  goToQuestion,
  skipToSection,
  startMock,
} from '../journeys/support/mock';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/?scenario=free&largeText');
  await startMock(page, 'sprint');
});

test('at 200% text, every option can be chosen with the clock and Next in view', async ({
  page,
}) => {
  await expect(page.getByTestId('stem')).toHaveCSS('font-size', '32px');
  await expect(page.getByRole('radio')).toHaveCount(
    getQuestions('sprint-1-vr')[0].options.length,
  );

  for (const option of await page.getByRole('radio').all()) {
    await option.click();

    await expect(option).toBeChecked();
    await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Next')).toBeInViewport({ ratio: 1 });
  }
});

test('at 200% text, a wide table scrolls to its last column', async ({
  page,
}) => {
  const question = maxBy(
    getQuestions('sprint-1-qr'),
    ({ stimulus }) =>
      stimulus.blocks.find(block => block.type === 'table')?.columns.length ??
      0,
  );
  await skipToSection(page, 'QR');
  await goToQuestion(page, question.number);
  const headers = page.getByRole('table').first().getByRole('columnheader');
  await headers.first().hover();
  await expect(headers.last()).not.toBeInViewport({ ratio: 0.9 });

  await page.mouse.wheel(1000, 0);

  await expect(headers.last()).toBeInViewport({ ratio: 0.9 });
});
