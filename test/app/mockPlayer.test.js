import { fireEvent, screen } from '@testing-library/react-native';
import * as stemModule from '../../src/components/organisms/question/stem';
import * as announcementModule from '../../src/hooks/useAnnouncement';
import { expectClock, getSecondsLeft, startMock } from './support/actions';
import { suspendApp } from './support/deviceEvents';
import { resumeSession } from './support/navigation';
import {
  advanceSeconds,
  expectText,
  pressButton,
  renderHome,
  takeLogEntries,
} from './support/renderApp';

// The cue calls this hook on each render.
const hookSpy = jest.spyOn(announcementModule, 'useAnnouncement');

let renderSpy;
let sectionSeconds;

beforeEach(async () => {
  // The question calls this function on each render.
  renderSpy = jest.spyOn(stemModule, 'splitStem');
  await renderHome();
  await startMock();
  sectionSeconds = getSecondsLeft();
});

afterEach(() => renderSpy.mockRestore());

test('expiry closes the leave dialog', async () => {
  await suspendApp(sectionSeconds - 1);
  await pressButton('Leave');

  await advanceSeconds(1);

  expect(screen.queryByText('Leave this mock?')).not.toBeOnTheScreen();
  expectText(/Time’s up/);
});

test('the clock ticks without rendering the question', async () => {
  expect(renderSpy).toHaveBeenCalled();
  renderSpy.mockClear();

  await advanceSeconds(10);

  expectClock(sectionSeconds - 10);
  expect(renderSpy).not.toHaveBeenCalled();
});

test('neither Next nor a tick renders the cue between checkpoints', async () => {
  const cueText = expect.stringMatching(/^Finish question/);
  expect(hookSpy).toHaveBeenCalledWith(cueText);
  hookSpy.mockClear();

  await pressButton('Next');
  await advanceSeconds(3);

  expect(hookSpy).not.toHaveBeenCalledWith(cueText);
});

test('a crashed screen leads back to the running mock, with its answer and its clock', async () => {
  renderSpy.mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  fireEvent.press(screen.getAllByRole('radio')[1]);
  renderSpy.mockRestore();
  takeLogEntries();

  await advanceSeconds(20);
  await pressButton('Back to Home');
  await resumeSession();

  expect(screen.getAllByRole('radio')[1]).toBeChecked();
  expectClock(sectionSeconds - 20);
});
