import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import * as announcementModule from '../../src/hooks/useAnnouncement';
import {
  advanceSeconds,
  mockHardwareBack,
  pressButton,
  pressDialogButton,
  renderHome,
  renderSprint,
} from './renderApp';

// An import would load this before `renderApp` has mocked it.
const { activateKeepAwake, deactivateKeepAwake } = jest.requireMock(
  '@sayem314/react-native-keep-awake',
);

async function renderPacer() {
  await renderHome();
  await pressButton('Practice');
  await pressButton(/^Pacer/);
  activateKeepAwake.mockClear();
  deactivateKeepAwake.mockClear();
  await pressButton('Start pacer');
  await advanceSeconds(10);
}

test('neither Next nor a tick renders the cue between checkpoints', async () => {
  // The cue calls this hook on each render.
  const hookSpy = jest.spyOn(announcementModule, 'useAnnouncement');
  const cueText = expect.stringMatching(/^Finish question/);
  await renderSprint();
  expect(hookSpy).toHaveBeenCalledWith(cueText);
  hookSpy.mockClear();

  await pressButton('Next');
  await advanceSeconds(3);

  expect(hookSpy).not.toHaveBeenCalledWith(cueText);
});

describe('the pacer', () => {
  test('asks before Android Back closes it', async () => {
    const pressBack = mockHardwareBack();
    await renderPacer();

    await pressBack();

    expect(screen.getByText('Leave the pacer?')).toBeOnTheScreen();
  });

  test('turns off the iOS back swipe', async () => {
    await renderPacer();

    expect(
      screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.gestureEnabled,
    ).toBe(false);
  });

  test('keeps the screen on until it stops', async () => {
    await renderPacer();
    expect(activateKeepAwake).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();

    await pressButton('Back');
    await pressDialogButton('Stop it');

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  test('saves a paper that has no entries', async () => {
    await renderPacer();
    await pressButton('End section');
    await pressDialogButton('End now');

    await pressButton('Save');

    expect(screen.getByText('No marks entered')).toBeOnTheScreen();
  });
});
