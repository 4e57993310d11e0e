import { test } from '../journeys/support/fixtures';
import { FLOWS } from './flows';
import { inspectScreen } from './inspectScreen';

const DISPLAYS = [
  { name: 'small', viewport: { width: 320, height: 568 } },
  { name: 'phone', viewport: { width: 390, height: 844 } },
  { name: 'tablet', viewport: { width: 820, height: 1180 } },
  {
    name: 'large-text',
    viewport: { width: 320, height: 568 },
    query: '&largeText',
  },
];

for (const { name: displayName, viewport, query = '' } of DISPLAYS) {
  test.describe(`${displayName} display`, () => {
    test.use({ viewport });

    for (const { name, scenario, visitStates } of FLOWS) {
      test(`${name}: no layout fault or serious axe finding`, async ({
        page,
      }) => {
        await page.goto(`/?scenario=${scenario}${query}`);
        await visitStates(
          page,
          async (stateName, expectedText, maxPageCount = 1) => {
            await page
              .getByText(expectedText)
              .filter({ visible: true })
              .first()
              .waitFor();
            await inspectScreen(
              page,
              `${displayName}/${name}-${stateName}`,
              maxPageCount,
            );
          },
        );
      });
    }
  });
}
