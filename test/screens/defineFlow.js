import { getText } from '../journeys/support/app';
import { test } from '../journeys/support/fixtures';
import { inspectScreen } from './inspectScreen';

const SMALL_VIEWPORT = { width: 320, height: 568 };

// Roles, labels and colours are the same at every size, so axe runs at one.
const DISPLAYS = [
  {
    name: 'phone',
    viewport: { width: 390, height: 844 },
    schemes: ['light', 'dark'],
    hasAxe: true,
  },
  { name: 'small', viewport: SMALL_VIEWPORT, schemes: ['light', 'dark'] },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, schemes: ['dark'] },
  {
    name: 'large-text',
    viewport: SMALL_VIEWPORT,
    schemes: ['light'],
    query: '&largeText',
  },
];

/**
 * Registers one test for each display. `visitStates(page, inspect)` starts from `scenario`, and calls
 * `inspect(stateName, expectedText, maxPageCount = 1)` at every state that it reaches.
 */
export function defineFlow(flowName, scenario, visitStates) {
  for (const display of DISPLAYS) {
    const { name, viewport, schemes, query = '' } = display;
    test.describe(`${name} display`, () => {
      test.use({ viewport, colorScheme: schemes[0] });

      test(`${flowName} passes the inspection`, async ({ page }) => {
        async function inspect(stateName, expectedText, maxPageCount = 1) {
          await getText(page, expectedText).first().waitFor();
          await inspectScreen(
            page,
            display,
            `${flowName}-${stateName}`,
            maxPageCount,
          );
        }

        await page.goto(`/?scenario=${scenario}${query}`);
        await visitStates(page, inspect);
      });
    });
  }
}
