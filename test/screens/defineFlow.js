import { getText } from '../journeys/support/app';
import { test } from '../journeys/support/fixtures';
import { inspectScreen } from './inspectScreen';

// Roles, labels and colours are the same at every size, so axe runs at one.
const PHONE = {
  name: 'phone',
  viewport: { width: 390, height: 844 },
  schemes: ['light', 'dark'],
  hasAxe: true,
};
const SMALL_PHONE = {
  name: 'small',
  viewport: { width: 320, height: 568 },
  schemes: ['dark', 'light'],
};
const TABLET = {
  name: 'tablet',
  viewport: { width: 820, height: 1180 },
  schemes: ['dark'],
};
const LARGE_TEXT = { ...SMALL_PHONE, name: 'large-text', schemes: ['light'] };

// Reaching a state costs more than inspecting it, so one run resizes the page at each state.
const TEXT_SIZES = [
  { name: 'default', query: '', displays: [TABLET, SMALL_PHONE, PHONE] },
  { name: 'largest', query: '&largeText', displays: [LARGE_TEXT] },
];

/**
 * Registers one test for each text size. `visitStates(page, inspectState)` starts from `scenario`, and calls
 * `inspectState(stateName, expectedText, maxPageCount = 1)` at every state that it reaches.
 */
export function defineFlow(flowName, scenario, visitStates) {
  for (const { name, query, displays } of TEXT_SIZES) {
    test(`${flowName} passes the inspection at the ${name} text size`, async ({
      page,
    }) => {
      async function inspectState(stateName, expectedText, maxPageCount = 1) {
        await getText(page, expectedText).first().waitFor();
        const screenName = `${flowName}-${stateName}`;
        for (const display of displays) {
          await inspectScreen(page, display, screenName, maxPageCount);
        }
      }

      await page.setViewportSize(displays.at(-1).viewport);
      await page.goto(`/?scenario=${scenario}${query}`);
      await visitStates(page, inspectState);
    });
  }
}
