/* eslint-env jest */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getRemainingSeconds } from '../../../src/modules/exam/timing';
import { formatClock } from '../../../src/utils/format';
import { openScreen } from './navigation';
import {
  advanceSeconds,
  getStores,
  pressButton,
  pressDialogButton,
} from './renderApp';

export function getSession() {
  return getStores().session.getState().current.session;
}

export function getSecondsLeft() {
  return getRemainingSeconds(getStores().session.getState().current);
}

export function expectClock(seconds) {
  expect(screen.getByRole('timer')).toHaveTextContent(
    new RegExp(`^${formatClock(seconds)}`),
  );
}

export async function startMock(options = { kind: 'sprint' }) {
  await openScreen('MockIntro', { request: { type: 'mock', ...options } });
  await pressButton('Start');
}

export async function startDrill(mode = 'pace', sectionId = 'QR') {
  await openScreen('DrillIntro', {
    request: { type: 'drill', mode, sectionId },
  });
  await pressButton('Start');
}

export async function startRound(trainerId = 'mentalMaths') {
  await openScreen('TrainerIntro', { trainerId });
  await advanceSeconds(1);
  await pressButton('Start');
}

export async function startPacer() {
  await openScreen('PacerSetup');
  await pressButton('Start pacer');
  await pressButton('Start section now');
}

/** Ends on the form for the paper's marks. */
export async function finishPacer() {
  await startPacer();
  await pressButton('End section');
  await pressDialogButton('End now');
}

/** Ends each section of the mock in progress. Ends on its report. */
export async function finishMock() {
  const { dispatchEvent } = getStores().session;
  await act(async () => {
    for (const sectionIndex of getSession().sections.keys()) {
      dispatchEvent({ type: 'endInstructions' });
      dispatchEvent({ type: 'endSection', sectionIndex });
    }
  });
  await advanceSeconds(0);
}

export async function leaveSession() {
  await pressButton('Leave');
  await pressDialogButton(/^Leave (mock|drill)$/);
}

export async function setReminderOn(isOn) {
  fireEvent(screen.getByLabelText('Daily reminder'), 'valueChange', isOn);
  await advanceSeconds(0);
}

export async function resetProgress({ isForNewUser = false } = {}) {
  await pressButton('Reset all progress');
  if (isForNewUser) {
    fireEvent.press(
      screen.getByRole('checkbox', { name: 'Someone else will use this app' }),
    );
  }
  fireEvent.changeText(screen.getByLabelText('Type RESET to confirm'), 'RESET');
  await pressDialogButton('Reset');
}
