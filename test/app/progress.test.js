import { screen } from '@testing-library/react-native';
import { finishMock, startMock } from './support/actions';
import { openScreen } from './support/navigation';
import {
  getAppStorage,
  pressButton,
  pressDialogButton,
  renderHome,
  takeLogEntries,
} from './support/renderApp';

beforeEach(async () => {
  await renderHome();
  await startMock();
  await finishMock();
  await openScreen('Progress');
  await pressButton('Edit');
  await pressButton(/^Delete Sprint mock/);
});

test('a screen reader can delete a session without the swipe', async () => {
  await pressDialogButton('Delete');

  expect(screen.getByText(/No sessions yet/)).toBeOnTheScreen();
});

test('a deletion that storage refuses keeps the row, says so and logs the cause', async () => {
  const failure = new Error('Simulated failure');
  jest.spyOn(getAppStorage(), 'removeMany').mockRejectedValue(failure);

  await pressDialogButton('Delete');

  expect(screen.getByTestId('history-row')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be deleted/);
  expect(takeLogEntries()).toContainEqual([
    expect.stringMatching(/^Deleting session/),
    failure,
  ]);
});
