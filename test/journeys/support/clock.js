/** A Monday, at 10:00 in London. */
export const START_TIME = '2027-03-01T10:00:00Z';
export const HOUR_SECONDS = 60 * 60;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

/**
 * Fixes the app's clock at `startTime` plus the time skipped, so that recorded durations do not
 * depend on machine speed. Browser timers and animations keep running. Call before navigating.
 */
export function freezeAppClock(page, startTime) {
  return page.addInitScript(startMs => {
    let devControls;
    // The preview assigns `pacemarkDev` before the app's first render.
    Object.defineProperty(window, 'pacemarkDev', {
      get: () => devControls,
      set(value) {
        devControls = value;
        const { clock } = devControls;
        const { getState } = clock.store;
        clock.getUptimeMs = () => getState().skippedMs;
        clock.getEpochMs = () =>
          startMs + getState().skippedMs + getState().wallClockOffsetMs;
      },
    });
  }, Date.parse(startTime));
}

/** The app reads the new time at the next tap or one-second tick. */
export function skipSeconds(page, seconds) {
  return page.evaluate(
    value => window.pacemarkDev.clock.skipSeconds(value),
    seconds,
  );
}

export function shiftWallClock(page, seconds) {
  return page.evaluate(
    value => window.pacemarkDev.clock.shiftWallClock(value),
    seconds,
  );
}

export function setForeground(page, isForeground) {
  return page.evaluate(
    value => window.pacemarkDev.clock.setForeground(value),
    isForeground,
  );
}

/** Sends the app to the background for `seconds`, then returns it to the foreground. */
export async function backgroundApp(page, seconds) {
  await setForeground(page, false);
  await skipSeconds(page, seconds);
  await setForeground(page, true);
}

/** Pauses the browser's timers, which then fire only through `page.clock.runFor`. */
export async function pauseTimers(page) {
  // `pauseAt` rejects a past time. The frozen app clock does not follow this jump.
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(nowMs + HOUR_SECONDS * 1000);
}

/** Advances the app's clock and the paused timers together, one second at a time. */
export async function advanceTimers(page, seconds) {
  for (let elapsed = 0; elapsed < seconds; elapsed++) {
    await skipSeconds(page, 1);
    await page.clock.runFor(1000);
  }
}
