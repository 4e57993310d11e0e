import { screen, within } from '@testing-library/react-native';
import { touchControl } from '../support/touches';
import { createRound, playOutcomes } from '../trainers/support/rounds';
import { startRound } from './support/actions';
import { suspendApp } from './support/deviceEvents';
import { createHistory } from './support/histories';
import { openScreen } from './support/navigation';
import {
  advanceSeconds,
  pressButton,
  pressDialogButton,
  renderHome,
} from './support/renderApp';

/** Resolves to a copy of the round on screen, which the app seeds with its clock. */
async function renderRound(trainerId) {
  await renderHome('lifetime');
  await startRound(trainerId);
  return createRound({ trainerId, seed: Date.now() });
}

const touchButton = name => touchControl(screen.getByRole('button', { name }));

describe('leaving', () => {
  test('asks first, and the clock waits for the reply', async () => {
    await renderRound('mentalMaths');
    await pressButton('Leave');
    await advanceSeconds(10);

    expect(screen.getByText('Leave this round?')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('2:00');
  });

  test('"Keep playing" returns to the same item', async () => {
    const { item } = await renderRound('mentalMaths');
    await pressButton('Leave');
    await pressDialogButton('Keep playing');

    expect(screen.getByText(item.stem)).toBeVisible();
  });
});

describe('a pause', () => {
  test('hides the item', async () => {
    const { item } = await renderRound('mentalMaths');
    await suspendApp();

    expect(screen.queryByText(item.stem)).toBeNull();
  });

  test('keeps the typed keys', async () => {
    await renderRound('calculator');
    await pressButton('7');
    await suspendApp();
    await pressButton('Resume');

    expect(screen.getByTestId('calculator-display')).toHaveTextContent('7');
  });
});

describe('touches at one point', () => {
  test('all answer if they are 300 ms apart', async () => {
    const { attempts } = playOutcomes(
      await renderRound('syllogisms'),
      'R'.repeat(12),
    );
    await advanceSeconds(1);
    for (const { item, answer } of attempts) {
      await advanceSeconds(0.3);
      touchButton(item.options[answer].text);
    }

    expect(screen.getByLabelText('12 right, 0 missed')).toBeOnTheScreen();
  });

  test('answer once if they are a double tap', async () => {
    const { item } = await renderRound('syllogisms');
    for (const seconds of [1, 0.15]) {
      await advanceSeconds(seconds);
      touchButton(item.options[item.correctIndex].text);
    }

    expect(screen.getByLabelText('1 right, 0 missed')).toBeOnTheScreen();
  });

  test('do not dismiss the feedback that the first one opened', async () => {
    const { item } = await renderRound('syllogisms');
    await advanceSeconds(1);
    touchButton(item.options[1 - item.correctIndex].text);
    await advanceSeconds(0.15);
    touchButton('Continue');

    expect(screen.getByTestId('miss-feedback')).toBeOnTheScreen();
  });
});

test('a screen reader can press the sentence with the phrase', async () => {
  await renderRound('scanning');
  const phrase = screen.getByTestId('highlight').props.children;
  await advanceSeconds(1);
  const sentence = within(screen.getByTestId('scanning-passage')).getByText(
    phrase,
    { exact: false },
  ).props.children;
  await pressButton(sentence);

  expect(screen.getByLabelText('1 right, 0 missed')).toBeOnTheScreen();
});

describe('a slow question type', () => {
  const FULL_MOCK = { type: 'mock', kind: 'full' };

  beforeEach(async () => {
    const history = createHistory([FULL_MOCK, FULL_MOCK], {
      accuracy: 0.9,
      rushRate: 0,
      deferRate: 0,
      timeFactor: 0.6,
      typeOverrides: { syllogism: { timeFactor: 1.8 } },
    });
    await renderHome('lifetime', history);
    await openScreen('SectionDetail', { sectionId: 'DM' });
  });

  test.each([
    ['row', []],
    ['screen', [/^Syllogisms/]],
  ])('opens its trainer from its %s', async (_, buttonNames) => {
    for (const name of [...buttonNames, /^Speed trainer: Syllogisms/]) {
      await pressButton(name);
    }

    expect(screen.getByText(/^Tap Yes or No/)).toBeOnTheScreen();
  });
});
