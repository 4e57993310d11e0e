import { fireEvent, screen } from '@testing-library/react-native';
import * as questionBodyModule from '../../src/components/organisms/question/QuestionBody';
import { expectClock, getSecondsLeft, startMock } from './support/actions';
import { resumeSession } from './support/navigation';
import {
  advanceSeconds,
  expectText,
  pressButton,
  renderHome,
  takeLogEntries,
} from './support/renderApp';

let renderSpy;
let sectionSeconds;

beforeEach(async () => {
  renderSpy = jest.spyOn(questionBodyModule, 'QuestionBody');
  await renderHome();
  await startMock();
  sectionSeconds = getSecondsLeft();
});

afterEach(() => renderSpy.mockRestore());

test('expiry closes the leave dialog', async () => {
  await pressButton('Leave');

  await advanceSeconds(sectionSeconds);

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
