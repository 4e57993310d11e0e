const DELIBERATE_INTERVAL_MS = 60 * 60 * 1000;
const QUICK_INTERVAL_MS = 150;
const MIN_OVERLAP = 6;

/**
 * Stamps each tap as long after the one before, so that the app's tap guard takes it as deliberate
 * however soon the test makes it. Call before navigating.
 */
export function stampTaps(page) {
  return page.addInitScript(intervalMs => {
    let timeStamp = 0;
    window.tapIntervalMs = intervalMs;
    addEventListener(
      'pointerdown',
      () => (timeStamp += window.tapIntervalMs),
      true,
    );
    for (const type of ['mousedown', 'mouseup', 'touchstart', 'touchend']) {
      addEventListener(
        type,
        event =>
          Object.defineProperty(event, 'timeStamp', { value: timeStamp }),
        true,
      );
    }
  }, DELIBERATE_INTERVAL_MS);
}

function setTapInterval(page, intervalMs) {
  return page.evaluate(value => (window.tapIntervalMs = value), intervalMs);
}

/** Stamps each tap that `makeTaps` makes as 150 ms after the one before, whatever the machine's speed. */
export async function tapQuickly(page, makeTaps) {
  await setTapInterval(page, QUICK_INTERVAL_MS);
  await makeTaps();
  await setTapInterval(page, DELIBERATE_INTERVAL_MS);
}

function getBoxCentre({ x, y, width, height }) {
  return { x: x + width / 2, y: y + height / 2 };
}

export async function getCentre(locator) {
  await locator.scrollIntoViewIfNeeded();
  return getBoxCentre(await locator.boundingBox());
}

function waitForControlAt(page, point) {
  return page.waitForFunction(
    ({ x, y }) =>
      document
        .elementFromPoint(x, y)
        .closest('[tabindex]:not([aria-disabled=true])'),
    point,
  );
}

/**
 * Double-taps `point` as on a fast phone, which shows the locator `result` between the two taps.
 * It fails if the second tap would hit no control, since that would test nothing.
 */
export async function doubleTapPoint(point, result) {
  const page = result.page();
  await page.touchscreen.tap(point.x, point.y);
  await result.waitFor();
  await waitForControlAt(page, point);
  await tapQuickly(page, () => page.touchscreen.tap(point.x, point.y));
}

export async function doubleTap(control, result) {
  await doubleTapPoint(await getCentre(control), result);
}

export async function getBoxes(locator) {
  await locator.first().waitFor();
  return Promise.all((await locator.all()).map(item => item.boundingBox()));
}

function intersectBoxes(first, second) {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  return {
    x,
    y,
    width: Math.min(first.x + first.width, second.x + second.width) - x,
    height: Math.min(first.y + first.height, second.y + second.height) - y,
  };
}

/** Returns a point that is inside one box of each list. */
export function findSharedPoint(firstBoxes, secondBoxes) {
  const sharedBox = firstBoxes
    .flatMap(first => secondBoxes.map(second => intersectBoxes(first, second)))
    .find(({ width, height }) => Math.min(width, height) >= MIN_OVERLAP);
  if (!sharedBox) {
    throw new Error(
      `No box of ${JSON.stringify(firstBoxes)} overlaps one of ${JSON.stringify(secondBoxes)}`,
    );
  }
  return getBoxCentre(sharedBox);
}
