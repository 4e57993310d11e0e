import { getButton, tapButton } from './app';
import { answerQuestion, findDisplayedQuestion } from './player';

/** Answers the redo on screen so that it earns `result`, and ends on its explanation. Resolves to the question. */
export async function answerRedo(page, result) {
  await getButton(page, 'Check').waitFor();
  const question = await findDisplayedQuestion(page);
  await answerQuestion(page, question, { result });
  await tapButton(page, 'Check');
  return question;
}

/** Starts and ends on Mistakes. `results` has one entry for each question that is due. Resolves to the questions. */
export async function redoDueQuestions(page, results) {
  const questions = [];
  await tapButton(page, new RegExp(`^Redo ${results.length} question`));
  for (const result of results) {
    questions.push(await answerRedo(page, result));
    await tapButton(page, /^(Next question|Finish)$/);
  }
  await tapButton(page, 'Done');
  return questions;
}
