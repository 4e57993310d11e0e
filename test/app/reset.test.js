import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';
import { blockCall } from '../support/testStorage';
import {
  getAppStorage,
  leaveMock,
  pressButton,
  renderSprint,
  resetProgress,
} from './renderApp';

const readSeenQuestions = async () =>
  JSON.parse(await getAppStorage().getItem('seenQuestions')).data;

beforeEach(async () => {
  await renderSprint();
  await leaveMock();
  await pressButton('Settings');
});

test('the dialog names the session in progress', async () => {
  await pressButton('Reset all progress');

  expect(
    screen.getByText(/So is “Sprint mock 1”, which is in progress/),
  ).toBeOnTheScreen();
});

test('the dialog says whether the seen questions are kept', async () => {
  await pressButton('Reset all progress');
  expect(screen.getByText(/have seen stay seen/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('checkbox'));

  expect(screen.queryByText(/have seen stay seen/)).not.toBeOnTheScreen();
  expect(screen.getByText(/have seen are forgotten/)).toBeOnTheScreen();
});

test('the dialog scrolls to its field when the keyboard opens', async () => {
  await pressButton('Reset all progress');
  const { scrollToEnd } = ScrollView.prototype;
  scrollToEnd.mockClear();

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

test.each([
  ['the same user keeps', false, 1],
  ['someone else clears', true, 0],
])('a reset for %s the seen questions', async (_, isForNewUser, groupCount) => {
  await resetProgress({ isForNewUser });

  expect(
    screen.queryByRole('button', { name: 'Resume' }),
  ).not.toBeOnTheScreen();
  expect(await readSeenQuestions()).toHaveLength(groupCount);
});

test('a reset shows as busy until storage has answered', async () => {
  getAppStorage().removeMany = blockCall;

  await resetProgress();

  expect(screen.getByRole('button', { name: 'Resetting' })).toBeBusy();
});

test('a reset that storage refuses stays on Settings, says so and logs the cause', async () => {
  const failure = new Error('Simulated failure');
  const logSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(getAppStorage(), 'removeMany').mockRejectedValue(failure);

  await resetProgress();

  expect(screen.getByText(/The reset didn’t finish/)).toBeOnTheScreen();
  expect(logSpy).toHaveBeenCalledWith('Resetting all progress failed', failure);
  logSpy.mockRestore();
});
