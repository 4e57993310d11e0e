import {
  getButton,
  getHeading,
  getImage,
  getText,
  openApp,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { getHistoryRows, getSkillBar } from './support/progress';

const READINESS_SKILL_NAMES = [
  'Verbal Reasoning',
  'Decision Making',
  'Quantitative Reasoning',
  'Situational Judgement',
  'Pace',
];

/** Reads the eight skill bars in Progress, keyed by name. Starts and ends on Home. */
async function readSkillValues(page) {
  await tapButton(page, 'Progress');
  const skillBars = getButton(page, / Skill \d+$/);
  await expect(skillBars).toHaveCount(8);
  const texts = await skillBars.allTextContents();
  await tapButton(page, 'Back');
  return Object.fromEntries(
    texts.map(text => {
      const [name, value] = text.split('Skill ');
      return [name, Number(value)];
    }),
  );
}

function getBandName(value) {
  if (value >= 70) {
    return 'Ready';
  }
  return value >= 50 ? 'Close' : 'Building';
}

test.beforeEach(({ page }) => openApp(page, 'veteran'));

test('the readiness band follows the lowest of the section skills and pace', async ({
  page,
}) => {
  const values = await readSkillValues(page);
  const lowestValue = Math.min(
    ...READINESS_SKILL_NAMES.map(name => values[name]),
  );

  const card = page.getByTestId('readiness');
  await expect(
    card.getByText(getBandName(lowestValue), { exact: true }),
  ).toBeVisible();
  for (const name of READINESS_SKILL_NAMES) {
    await expect(
      getImage(card, `${name}: Skill ${values[name]}`),
    ).toBeVisible();
  }
  // The bank decides whether the veteran's recent results would earn the next band.
  const namePattern = READINESS_SKILL_NAMES.filter(
    name => values[name] === lowestValue,
  ).join('|');
  await expect(card).toContainText(
    new RegExp(
      `(${namePattern}) holds you back: that skill is at ${lowestValue}|More evidence needed: your recent (${namePattern}) results`,
    ),
  );
  await expect(card).toContainText(/Rising|Steady|Falling/);
});

test('the daily drill trains the lowest skill', async ({ page }) => {
  const values = await readSkillValues(page);

  const text = await getText(page, /^Daily drill: /).textContent();
  const skillName = Object.keys(values).find(name => text.includes(name));
  expect(values[skillName]).toBe(Math.min(...Object.values(values)));
});

test('Home opens the latest report', async ({ page }) => {
  await tapButton(page, /^Full mock 2: /);

  await expect(getHeading(page, 'Full mock 2')).toBeVisible();
  await expect(getHeading(page, 'Where your marks went')).toBeVisible();
});

test('Progress charts the marks lost in each of the five mocks', async ({
  page,
}) => {
  await tapButton(page, 'Progress');

  await expect(
    getImage(page, /^Percentage of marks lost/),
  ).toHaveAccessibleName(/Time: (\d+, ){4}\d+\. Rushing: (\d+, ){4}\d+\.$/);
});

test('a skill bar opens its drill', async ({ page }) => {
  await tapButton(page, 'Progress');

  await getSkillBar(page, 'Guess discipline').click();

  await expect(getHeading(page, 'Guess drill')).toBeVisible();
});

test('a drill’s history row opens its summary', async ({ page }) => {
  await tapButton(page, 'Progress');
  await getButton(page, /^Full mock 2/).scrollIntoViewIfNeeded();

  await getHistoryRows(page)
    .filter({ hasText: '28 Feb', hasNotText: 'Full mock' })
    .click();

  await expect(getHeading(page, 'Drill summary')).toBeVisible();
  await expect(getText(page, 'Sun 28 Feb')).toBeVisible();
});
