import { getRightAnswer } from '../../../dev/scenarios/playRound';
import { TRAINERS } from '../../../src/modules/trainers/trainers';
import { createRound, submitAnswer } from '../../trainers/support/rounds';
import { tapButton } from './app';
import { skipSeconds } from './clock';

const ANSWER_SECONDS = 5;
const KEY_NAMES = {
  '.': 'Point',
  '+': 'Plus',
  '−': 'Minus',
  '×': 'Multiply',
  '÷': 'Divide',
  '=': 'Equals',
  '%': 'Percent',
  '√': 'Square root',
  'M+': 'M plus',
  'M−': 'M minus',
  MRC: /^MRC/,
};

/** Begins on Home. */
export async function openTrainers(page) {
  await tapButton(page, /^Practice/);
  await tapButton(page, /^Speed trainers/);
}

/** Begins on the list of trainers. */
export function openTrainer(page, trainerId) {
  return tapButton(page, new RegExp(`^${TRAINERS[trainerId].name}`));
}

async function enterAnswer(page, item, answer) {
  if (item.kind === 'calculator') {
    for (const key of answer) {
      await tapButton(page, KEY_NAMES[key] ?? key);
    }
    await tapButton(page, 'Check');
  } else {
    await tapButton(page, item.options[answer].text);
  }
}

function chooseAnswer(item, outcome) {
  if (outcome === 'right') {
    return getRightAnswer(item);
  }
  return item.kind === 'calculator'
    ? [...item.keys, '×', outcome === 'long' ? '1' : '2', '=']
    : (item.correctIndex + 1) % item.options.length;
}

/** Works up to level 3, where the prompt quotes the sentence. */
async function tapSentence(page, outcome) {
  const cue = await page
    .getByTestId('scanning-prompt')
    .getByTestId('highlight')
    .textContent();
  await skipSeconds(page, ANSWER_SECONDS);
  await page
    .getByTestId('scanning-passage')
    .getByRole('button')
    .filter(outcome === 'right' ? { hasText: cue } : { hasNotText: cue })
    .first()
    .tap();
}

/**
 * Presses the button that starts a round, and returns a function that answers its next item. That
 * function's `outcome` is "right", "wrong" or, for a right answer with too many keys, "long".
 */
export async function startRound(
  page,
  trainerId,
  { level = 1, buttonName = 'Start' } = {},
) {
  await tapButton(page, buttonName);
  if (trainerId === 'scanning') {
    return outcome => tapSentence(page, outcome);
  }
  // The app seeds a round with its clock, which is frozen, so the test can play the same round.
  const seed = await page.evaluate(() => window.pacemarkDev.clock.getEpochMs());
  let round = createRound({ trainerId, level, seed });
  return async outcome => {
    const { item } = round;
    const answer = chooseAnswer(item, outcome);
    await page.getByTestId('trainer-item').getByText(item.stem).waitFor();
    await skipSeconds(page, ANSWER_SECONDS);
    await enterAnswer(page, item, answer);
    round = submitAnswer(round, answer, 1000 * ANSWER_SECONDS);
    return item;
  };
}

export async function expireRound(page) {
  await skipSeconds(page, 120);
  await page.getByTestId('round-score').waitFor();
}
