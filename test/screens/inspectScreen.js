import { expect, test } from '@playwright/test';
import { partition } from 'es-toolkit';
import {
  getSystemScheme,
  setSystemScheme,
  waitForTheme,
} from '../journeys/support/theme';
import { findAxeViolations } from './findAxeViolations';
import { findLayoutFaults } from './findLayoutFaults';

const OUTPUT_DIRECTORY = 'build/screens';
const LAYOUT_TIMEOUT_MS = 5000;

/** Screenshots are for people to look at. No check reads them, so `--ignore-snapshots` skips them. */
const isSavingScreenshots = () => !test.info().project.ignoreSnapshots;

/** Runs in the page. Falls back to the body, which does not scroll. */
function findFrontScrollView() {
  const scrollView = [...document.body.querySelectorAll('div')].findLast(
    element =>
      element.checkVisibility() &&
      getComputedStyle(element).overflowY === 'auto',
  );
  return scrollView ?? document.body;
}

/** Runs in the page. Returns false if `scrollView` was already at its end. */
function scrollOnePage(scrollView) {
  const previousOffset = scrollView.scrollTop;
  scrollView.scrollBy(0, 0.9 * scrollView.clientHeight);
  return scrollView.scrollTop !== previousOffset;
}

function waitForDialogFade(page) {
  return page.waitForFunction(() =>
    [
      ...document.querySelectorAll('[aria-modal] div:has([role=heading])'),
    ].every(element => getComputedStyle(element).opacity === '1'),
  );
}

async function resizePage(page, viewport) {
  await page.setViewportSize(viewport);
  // The app renders on the resize event, which precedes a frame's resize observers.
  await page.evaluate(
    () =>
      new Promise(resolve =>
        new ResizeObserver((_, observer) =>
          resolve(observer.disconnect()),
        ).observe(document.body),
      ),
  );
}

/** Puts the current scheme first, because a change of scheme renders every mounted screen again. */
async function orderSchemes(page, schemes) {
  const currentScheme = await getSystemScheme(page);
  return partition(schemes, scheme => scheme === currentScheme).flat();
}

/** Calls `inspectPage(pageNumber)` for up to `maxPageCount` pages of the screen, then restores its scroll offset. */
async function scrollThroughPages(page, maxPageCount, inspectPage) {
  const scrollView = await page.evaluateHandle(findFrontScrollView);
  const startOffset = await scrollView.evaluate(view => view.scrollTop);
  let pageNumber = 1;
  do {
    await inspectPage(pageNumber);
  } while (
    pageNumber++ < maxPageCount &&
    (await scrollView.evaluate(scrollOnePage))
  );
  await scrollView.evaluate(
    (view, offset) => (view.scrollTop = offset),
    startOffset,
  );
}

/**
 * Checks the current screen's layout on `display`, once, since no theme changes it. Then inspects up to
 * `maxPageCount` pages of the screen in each of the display's schemes.
 */
export async function inspectScreen(page, display, screenName, maxPageCount) {
  await waitForDialogFade(page);
  await resizePage(page, display.viewport);
  // Polled, because a list measures its rows again a few frames after a resize.
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findLayoutFaults), {
      message: `${display.name}/${screenName}`,
      timeout: LAYOUT_TIMEOUT_MS,
    })
    .toEqual([]);
  if (!display.hasAxe && !isSavingScreenshots()) {
    return;
  }

  const schemes = await orderSchemes(page, display.schemes);
  for (const scheme of schemes) {
    await setSystemScheme(page, scheme);
    await waitForTheme(page, scheme);
    await scrollThroughPages(page, maxPageCount, async pageNumber => {
      const fileName = `${display.name}-${scheme}/${screenName}-${pageNumber}`;
      if (display.hasAxe) {
        // After the first run, only the visible text and its colours are new.
        const isFirstRun = pageNumber === 1 && scheme === schemes[0];
        const ruleIds = isFirstRun ? undefined : ['color-contrast'];
        expect
          .soft(await findAxeViolations(page, ruleIds), fileName)
          .toEqual([]);
      }
      if (isSavingScreenshots()) {
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${fileName}.png`,
          animations: 'disabled',
        });
      }
    });
  }
}
