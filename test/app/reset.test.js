import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';
import { blockCall } from '../support/testStorage';
import { leaveSession, resetProgress, startMock } from './support/actions';
import { openScreen } from './support/navigation';
import {
  getAppStorage,
  getStores,
  pressButton,
  renderHome,
  takeLogEntries,
} from './support/renderApp';

const readSeenQuestions = async () =>
  JSON.parse(await getAppStorage().getItem('seenQuestions')).data;

beforeEach(async () => {
  await renderHome();
  await startMock();
  await leaveSession();
  await openScreen('Settings');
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

  expect(getStores().session.getState().current).toBeNull();
  expect(await readSeenQuestions()).toHaveLength(groupCount);
});

test('a reset shows as busy until storage has answered', async () => {
  getAppStorage().removeMany = blockCall;

  await resetProgress();

  expect(screen.getByRole('button', { name: 'Resetting' })).toBeBusy();
});

test('a reset that storage refuses stays on Settings, says so and logs the cause', async () => {
  const failure = new Error('Simulated failure');
  jest.spyOn(getAppStorage(), 'removeMany').mockRejectedValue(failure);

  await resetProgress();

  expect(screen.getByText(/The reset didn’t finish/)).toBeOnTheScreen();
  expect(takeLogEntries()).toContainEqual([
    'Resetting all progress failed',
    failure,
  ]);
});
