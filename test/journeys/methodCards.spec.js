import { METHOD_CARDS } from '../../src/content/methods/cards';
import {
  getButton,
  getHeading,
  getRadio,
  openApp,
  tapButton,
} from './support/app';
import { enterDrill, openBehaviourDrill, submitAnswers } from './support/drill';
import { expect, test } from './support/fixtures';
import { openMethodCard, revealSteps } from './support/methodCards';
import { findDisplayedQuestion, getPosition } from './support/player';

test('a card leads through its worked example to a drill of its type', async ({
  page,
}) => {
  await openApp(page, 'premium');
  await openMethodCard(page, 'DM', 'Logic puzzles');
  await tapButton(page, 'Worked example');
  await getRadio(page, 'Bees').click();

  await revealSteps(page, 2);
  await expect(getRadio(page, /Ruled out$/)).toHaveCount(2);
  await revealSteps(page, METHOD_CARDS.puzzle.example.steps.length - 2);
  await expect(getRadio(page, 'Bees. You were right')).toBeVisible();

  await tapButton(page, 'Drill this type');
  await enterDrill(page);
  expect((await findDisplayedQuestion(page)).type).toBe('puzzle');
});

test('a summary that blames the method links to its card', async ({ page }) => {
  await openApp(page, 'premium');
  await openMethodCard(page, 'DM', 'Logic puzzles');
  await tapButton(page, 'Drill this type');
  await enterDrill(page);
  await submitAnswers(page, 10, { result: 'wrong' });

  await tapButton(page, /^Method: Logic puzzles/);

  await expect(getHeading(page, 'The fast route')).toBeVisible();
});

test('a free user reads a card, and its drill is locked', async ({ page }) => {
  await openApp(page, 'free');
  await openMethodCard(page, 'QR', 'Ratios');
  await expect(getHeading(page, 'The fast route')).toBeVisible();

  await tapButton(page, 'Drill this type, needs Premium');

  await expect(getButton(page, 'Restore purchases')).toBeVisible();
});

test('a card that a drill’s intro opened returns to that drill', async ({
  page,
}) => {
  await openApp(page, 'free');
  await openBehaviourDrill(page, 'Triage drill', 'QR');
  await tapButton(page, /^Method: Triage/);
  await tapButton(page, 'Worked example');
  await revealSteps(page, METHOD_CARDS.triage.example.steps.length);

  await tapButton(page, 'Back to the drill');
  await enterDrill(page);

  await expect(getPosition(page)).toContainText('QR');
});

test('the calculator card leads to its trainer', async ({ page }) => {
  await openApp(page, 'free');
  await tapButton(page, 'Practice');
  await tapButton(page, /^Method cards/);
  await getRadio(page, 'General').click();
  await tapButton(page, /^The calculator/);

  await tapButton(page, 'Try the trainer');

  await expect(getHeading(page, /^Calculator/).first()).toBeVisible();
});
