import { screen } from '@testing-library/react-native';
import {
  advanceSeconds,
  getAppStorage,
  pressButton,
  pressDialogButton,
  renderSprint,
} from './renderApp';

const SECTION_COUNT = 4;
const LONGEST_SPRINT_SECTION_SECONDS = 10 * 60;

beforeEach(async () => {
  await renderSprint();
  for (let index = 0; index < SECTION_COUNT; index++) {
    await advanceSeconds(LONGEST_SPRINT_SECTION_SECONDS);
    await advanceSeconds(10);
  }
  await pressButton('Home');
  await pressButton('Progress');
  await pressButton('Edit');
  await pressButton(/^Delete Sprint mock/);
});

test('a screen reader can delete a session without the swipe', async () => {
  await pressDialogButton('Delete');

  expect(screen.getByText(/No sessions yet/)).toBeOnTheScreen();
});

test('a deletion that storage refuses keeps the row, says so and logs the cause', async () => {
  const failure = new Error('Simulated failure');
  const logSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(getAppStorage(), 'removeMany').mockRejectedValue(failure);

  await pressDialogButton('Delete');

  expect(screen.getByTestId('history-row')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be deleted/);
  expect(logSpy).toHaveBeenCalledWith(
    expect.stringMatching(/^Deleting session/),
    failure,
  );
  logSpy.mockRestore();
});
