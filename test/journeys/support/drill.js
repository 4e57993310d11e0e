import { expect } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import {
  activateControl,
  getButton,
  getRadio,
  tapButton,
  tapControl,
} from './app';
import { answerQuestion, findDisplayedQuestion, getPosition } from './player';

// The `open…` and `start…` functions begin on Home.

export async function openPractice(page, sectionId) {
  await tapButton(page, 'Practice');
  await getRadio(page, new RegExp(`^${sectionId},`)).click();
}

/** `pack` is one of `getThemedPacks`. */
export function getPackButton(page, pack) {
  return getButton(page, new RegExp(`^${escapeRegExp(pack.title)} \\d`));
}

/** Starts from a drill's intro, and ends on its first question. */
export async function enterDrill(page) {
  await tapButton(page, 'Start');
  await expect(getPosition(page)).toContainText(' · 1 of');
}

export async function startDailyDrill(page) {
  await tapButton(page, 'Start today’s drill');
  await enterDrill(page);
}

export async function startPack(page, pack) {
  await openPractice(page, pack.sectionId);
  await getPackButton(page, pack).click();
  await enterDrill(page);
}

export async function openTaster(page, sectionId) {
  await openPractice(page, sectionId);
  await tapButton(page, / taster /);
}

export async function startTaster(page, sectionId) {
  await openTaster(page, sectionId);
  await enterDrill(page);
}

/** `title` is the drill's name in the section picker, such as "Pace drill". */
export async function openBehaviourDrill(page, title, sectionId) {
  await openPractice(page, sectionId);
  await tapButton(page, new RegExp(`^${title}`));
}

export async function startBehaviourDrill(page, title, sectionId) {
  await openBehaviourDrill(page, title, sectionId);
  await enterDrill(page);
}

/** Reads the budget that a drill's intro states. */
export async function readBudgetSeconds(page) {
  const text = await page.getByTestId('budget-time').textContent();
  const [, minutes = 0, seconds = 0] = text.match(
    /^(?:(\d+)\smin)? ?(?:(\d+)\ss)?$/,
  );
  return 60 * Number(minutes) + Number(seconds);
}

/** Reads the current question's target, which includes any reading time that it carries. */
export async function readTargetSeconds(page) {
  const text = await page.getByTestId('target-time').textContent();
  return Number(text.match(/of (\d+)\ss target/)[1]);
}

/**
 * Submits the next `count` answers, with the `options` of `answerQuestion`. Resolves to their
 * questions. The first of each kind is answered by taps.
 */
export async function submitAnswers(page, count, options) {
  const questions = [];
  while (questions.length < count) {
    const question = await findDisplayedQuestion(page);
    const isFirstOfKind = questions.every(({ kind }) => kind !== question.kind);
    const pressControl = isFirstOfKind ? tapControl : activateControl;
    await answerQuestion(page, question, { ...options, pressControl });
    await pressControl(getButton(page, 'Answer'));
    questions.push(question);
  }
  return questions;
}
