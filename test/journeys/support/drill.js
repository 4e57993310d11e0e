import { expect } from '@playwright/test';
import { getRadio, tapButton } from './app';
import { answerQuestion, findDisplayedQuestion, getPosition } from './player';

// The functions that take a `sectionId` start from Home.

export async function openPractice(page, sectionId) {
  await tapButton(page, 'Practice');
  await getRadio(page, new RegExp(`^${sectionId},`)).click();
}

export async function startTaster(page, sectionId) {
  await openPractice(page, sectionId);
  await tapButton(page, / taster /);
  await expect(getPosition(page)).toHaveText(`${sectionId} · 1 of 12`);
}

/** `title` is the drill's name in the section picker, such as "Pace drill". */
export async function startBehaviourDrill(page, title, sectionId) {
  await openPractice(page, sectionId);
  await tapButton(page, new RegExp(`^${title}`));
  await tapButton(page, 'Start');
  await expect(getPosition(page)).toContainText(`${sectionId} · 1 of`);
}

/** Submits the next `count` answers, with the `options` of `answerQuestion`. Resolves to their questions. */
export async function submitAnswers(page, count, options) {
  const questions = [];
  while (questions.length < count) {
    const question = await findDisplayedQuestion(page);
    await answerQuestion(page, question, options);
    await tapButton(page, 'Answer');
    questions.push(question);
  }
  return questions;
}
