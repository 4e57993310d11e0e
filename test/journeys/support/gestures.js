import { expect } from '@playwright/test';
import { getCentre } from './taps';

const SWIPE_STEP_COUNT = 10;

/** Drags one finger `distance` points to the left from the centre of `locator`, with touch events. */
export async function swipeLeft(locator, distance) {
  const page = locator.page();
  const { x, y } = await getCentre(locator);
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [{ x, y }]);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    const offset = (distance * step) / SWIPE_STEP_COUNT;
    await dispatchTouch('touchMove', [{ x: x - offset, y }]);
  }
  await dispatchTouch('touchEnd', []);
  await session.detach();
}

export function getScrollOffset(scrollView) {
  return scrollView.evaluate(element => Math.round(element.scrollTop));
}

/** Scrolls with wheel input, by `distance` points or to the end. Resolves to the new offset. */
export async function scrollDown(scrollView, distance) {
  const maxOffset = await scrollView.evaluate(
    element => element.scrollHeight - element.clientHeight,
  );
  const startOffset = await getScrollOffset(scrollView);
  await scrollView.hover();
  await scrollView.page().mouse.wheel(0, distance);
  await expect
    .poll(() => getScrollOffset(scrollView))
    .toBeGreaterThanOrEqual(Math.min(startOffset + distance, maxOffset));
  return getScrollOffset(scrollView);
}
