import { expect } from '@playwright/test';
import { setSystemScheme, waitForTheme } from '../journeys/support/theme';
import { findAxeViolations } from './findAxeViolations';
import { findLayoutFaults } from './findLayoutFaults';

const OUTPUT_DIRECTORY = 'build/screens';

/** Runs in the page. Scrolls the front scroll view by one page, and returns false if it is at its end. */
function scrollOnePage() {
  const scrollView = [...document.body.querySelectorAll('div')].findLast(
    element =>
      element.checkVisibility() &&
      getComputedStyle(element).overflowY === 'auto',
  );
  const previousOffset = scrollView?.scrollTop;
  scrollView?.scrollBy(0, 0.9 * scrollView.clientHeight);
  return scrollView?.scrollTop !== previousOffset;
}

function waitForDialogFade(page) {
  return page.waitForFunction(() =>
    [
      ...document.querySelectorAll('[aria-modal] div:has([role=heading])'),
    ].every(element => getComputedStyle(element).opacity === '1'),
  );
}

/**
 * Checks the current screen's layout, which no theme changes. Then, for each of up to `maxPageCount`
 * pages and each of the display's schemes, runs axe if the display asks for it and saves a screenshot.
 */
export async function inspectScreen(page, display, screenName, maxPageCount) {
  await waitForDialogFade(page);
  expect.soft(await page.evaluate(findLayoutFaults), screenName).toEqual([]);

  let pageNumber = 1;
  do {
    for (const [schemeIndex, scheme] of display.schemes.entries()) {
      const fileName = `${display.name}-${scheme}/${screenName}-${pageNumber}`;
      await setSystemScheme(page, scheme);
      await waitForTheme(page, scheme);
      if (display.hasAxe) {
        // After the first run, only the visible text and its colours are new.
        const isFirstRun = pageNumber === 1 && schemeIndex === 0;
        const ruleIds = isFirstRun ? undefined : ['color-contrast'];
        expect
          .soft(await findAxeViolations(page, ruleIds), fileName)
          .toEqual([]);
      }
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
    }
  } while (pageNumber++ < maxPageCount && (await page.evaluate(scrollOnePage)));
}
