import { expect } from '@playwright/test';
import {
  activateControl,
  getButton,
  getHeading,
  getImage,
  getModal,
  tapButton,
  tapControl,
} from './app';
import { countPaperMarks, getQuestions } from './bank';
import { answerQuestion, getPosition } from './player';

export const SECTION_IDS = ['VR', 'DM', 'QR', 'SJ'];

export function getSectionReview(page) {
  return page.getByRole('dialog', { name: 'Section review' });
}

/** Matches the rows of the section review, or the cells of the navigator. */
export function getQuestionButtons(page) {
  return page.getByRole('button', { name: /^Question \d+/ });
}

/** Matches the report's headline score, which leaves out SJ. */
export function getHeadlineScore(page, paperId, marks) {
  return getImage(page, `${marks} of ${countPaperMarks(paperId)} marks`);
}

/** Waits for the section's first question, and ends its timed instructions if it has any. */
export async function enterSection(page, sectionId) {
  const startButton = getButton(page, 'Start section');
  await startButton.or(getButton(page, 'Navigator')).waitFor();
  if (await startButton.isVisible()) {
    await startButton.click();
  }
  await expect(getPosition(page)).toContainText(`${sectionId} · 1 of`);
}

/** Starts from Home, and ends on the first question. `kind` is "sprint" or "full". */
export async function startMock(page, kind) {
  await tapButton(page, `Start ${kind} mock`);
  await tapButton(page, 'Start');
  await enterSection(page, 'VR');
}

/**
 * Plays the open section from its first question, and taps Next after each step. A step holds the
 * options of `answerQuestion`, and `isFlagged` to flag the question before answering.
 */
export async function playQuestions(page, setId, steps) {
  const questions = getQuestions(setId);
  for (const [index, step] of steps.entries()) {
    if (step.isFlagged) {
      await tapButton(page, 'Flag');
    }
    await answerQuestion(page, questions[index], step);
    await tapButton(page, 'Next');
  }
}

export function createCorrectSteps(count) {
  return Array(count).fill({ result: 'correct' });
}

/** Ends the open section, from a question or from the section review. */
export async function endSection(page, pressControl = tapControl) {
  if (await getSectionReview(page).isHidden()) {
    await pressControl(getButton(page, 'End section'));
  }
  await pressControl(getButton(getSectionReview(page), 'End section'));
  await pressControl(getButton(getModal(page), 'End now'));
  await expect(getModal(page)).toBeHidden();
}

/** Gives the keyed answer to every question of the open section, then ends it. */
export async function completeSection(page, setId) {
  const steps = createCorrectSteps(getQuestions(setId).length);
  await playQuestions(page, setId, steps);
  await endSection(page);
}

/** Ends each section before `sectionId`. */
export async function skipToSection(page, sectionId) {
  const [currentId] = (await getPosition(page).textContent()).split(' ');
  const nextIds = SECTION_IDS.slice(
    SECTION_IDS.indexOf(currentId) + 1,
    SECTION_IDS.indexOf(sectionId) + 1,
  );
  for (const nextId of nextIds) {
    await endSection(page, activateControl);
    await enterSection(page, nextId);
  }
}

/** Ends the open section and every later one, and ends on the report. */
export async function finishMock(page) {
  await skipToSection(page, 'SJ');
  await endSection(page, activateControl);
  await expect(getHeading(page, 'Report')).toBeVisible();
  await expect(getButton(page, 'Home')).toBeVisible();
}

/** `number` counts from 1 within the open section. */
export async function goToQuestion(page, number) {
  await tapButton(page, 'Navigator');
  await tapButton(page, new RegExp(`^Question ${number},`));
}
