const DELIBERATE_INTERVAL_MS = 60 * 60 * 1000;
const QUICK_INTERVAL_MS = 150;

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

export async function getCentre(locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Double-taps `point` as on a fast phone, which shows the locator `result` between the two taps. */
export async function doubleTapPoint({ x, y }, result) {
  const page = result.page();
  await page.touchscreen.tap(x, y);
  await result.waitFor();
  await tapQuickly(page, () => page.touchscreen.tap(x, y));
}

export async function doubleTap(control, result) {
  await doubleTapPoint(await getCentre(control), result);
}

export async function getBoxes(locator) {
  await locator.first().waitFor();
  return Promise.all((await locator.all()).map(item => item.boundingBox()));
}

/** Returns a point that is inside one box of each list. */
export function findSharedPoint(...boxLists) {
  const containsPoint = (box, { x, y }) =>
    x > box.x + 2 &&
    x < box.x + box.width - 2 &&
    y > box.y + 2 &&
    y < box.y + box.height - 2;
  const fractions = [0.5, 0.25, 0.75];
  const point = boxLists[0]
    .flatMap(({ x, y, width, height }) =>
      fractions.map(fraction => ({
        x: x + fraction * width,
        y: y + fraction * height,
      })),
    )
    .find(candidate =>
      boxLists.every(boxes => boxes.some(box => containsPoint(box, candidate))),
    );
  if (!point) {
    throw new Error(`No point is shared by ${JSON.stringify(boxLists)}`);
  }
  return point;
}
