import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screens';

/** Runs in the page. Returns one description per layout fault. */
function findLayoutFaults() {
  const MIN_TARGET_SIZE = 44;
  const MIN_FONT_SIZE = 12;
  const faults = [];
  const queryVisible = selector =>
    [...document.body.querySelectorAll(selector)].filter(element =>
      element.checkVisibility(),
    );

  for (const control of queryVisible(
    '[role=button], [role=radio], [role=switch], input',
  )) {
    const { width, height } = control.getBoundingClientRect();
    // Seven calendar columns cannot each be 44 points wide on a 320-point screen.
    const minSize = control.closest('[data-testid=calendar]')
      ? 40
      : MIN_TARGET_SIZE;
    if (Math.round(Math.min(width, height)) < minSize) {
      faults.push(
        `Target of ${width} × ${height}: ${control.ariaLabel ?? control.textContent}`,
      );
    }
  }

  const textNodes = queryVisible('*').flatMap(element =>
    [...element.childNodes].filter(node => node.nodeType === Node.TEXT_NODE),
  );
  for (const node of textNodes) {
    if (
      parseFloat(getComputedStyle(node.parentElement).fontSize) < MIN_FONT_SIZE
    ) {
      faults.push(`Text under ${MIN_FONT_SIZE} points: ${node.data}`);
    }
    const mayOverflow =
      node.parentElement.closest('[role=table]') ||
      getComputedStyle(node.parentElement).textOverflow === 'ellipsis';
    for (const { 0: word, index } of node.data.matchAll(/\w+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      const lineTops = new Set(
        [...range.getClientRects()].map(({ top }) => top),
      );
      if (lineTops.size > 1) {
        faults.push(`Word broken across lines: ${word}`);
      } else if (!mayOverflow && (left < 0 || right > window.innerWidth)) {
        faults.push(`Word outside the screen: ${word}`);
      }
    }
  }

  for (const bar of queryVisible(
    '[data-testid=header], [data-testid=footer]',
  )) {
    const { top, bottom } = bar.getBoundingClientRect();
    if (top < 0 || Math.floor(bottom) > window.innerHeight) {
      faults.push(`Fixed bar outside the screen: ${bar.dataset.testid}`);
    }
  }
  return faults;
}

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

/** Checks the current screen's accessibility and layout, and saves up to `maxPageCount` screenshots of it. */
export async function inspectScreen(page, fileName, maxPageCount) {
  await waitForDialogFade(page);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect
    .soft(
      [...seriousViolations, ...(await page.evaluate(findLayoutFaults))],
      fileName,
    )
    .toEqual([]);

  let pageNumber = 1;
  do {
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${fileName}-${pageNumber}.png`,
    });
  } while (pageNumber++ < maxPageCount && (await page.evaluate(scrollOnePage)));
}
