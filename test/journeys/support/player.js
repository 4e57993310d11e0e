import {
  getHeading,
  getRadio,
  tapButton,
  tapControl,
  tapModalButton,
} from './app';
import { ALL_QUESTIONS, getChoiceNames } from './bank';
import { skipSeconds } from './clock';

/** Its text has the form "VR · 3 of 12". */
export function getPosition(page) {
  return getHeading(page, /, question \d+ of \d+$/);
}

export function getStem(page, question) {
  return getHeading(page, question.stem);
}

/** Returns the first choice of the answer that earns `result`. */
export function getChoice(page, question, result) {
  return getRadio(page, getChoiceNames(question, result)[0]);
}

function getStimulusTexts({ stimulus }) {
  return stimulus.blocks.flatMap(
    block => block.text ?? block.items ?? block.title ?? [],
  );
}

/** Looks up the question on screen in the bank. Its stimulus must not be hidden. */
export async function findDisplayedQuestion(page) {
  const paneText = await page
    .getByTestId('question-panes')
    .filter({ visible: true })
    .innerText();
  const matches = ALL_QUESTIONS.filter(question =>
    [question.stem, ...question.options, ...getStimulusTexts(question)].every(
      text => paneText.includes(text),
    ),
  );
  if (matches.length !== 1) {
    throw new Error(
      `Expected 1 question to match "${paneText}", found ${matches.length}`,
    );
  }
  return matches[0];
}

/**
 * Spends `seconds` on the question, then selects the answer that earns `result`: "correct", "half",
 * "wrong" or "blank". The default time, 60% of the target, is neither rushed nor over the target.
 */
export async function answerQuestion(
  page,
  question,
  {
    result = 'correct',
    seconds = Math.ceil(0.6 * question.targetSeconds),
    pressControl = tapControl,
  } = {},
) {
  await skipSeconds(page, seconds);
  if (result !== 'blank') {
    for (const name of getChoiceNames(question, result)) {
      await pressControl(getRadio(page, name));
    }
  }
}

/** Leaves the mock or drill in progress, and ends on Home. */
export async function leavePlayer(page) {
  await tapButton(page, 'Leave');
  await tapModalButton(page, /^Leave (mock|drill)$/);
}

/** Reads the m:ss at the start of the player's clock. */
export async function readClockSeconds(page) {
  const text = await page.getByRole('timer').textContent();
  const [, minutes, seconds] = text.match(/^(\d+):(\d\d)/).map(Number);
  return 60 * minutes + seconds;
}
