// Mounts every screen. A route with no entry in `VISITS` is opened without parameters.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { difference, uniq } from 'es-toolkit';
import { METHOD_CARDS } from '../../../src/content/methods/cards';
import { QUESTION_TYPES } from '../../../src/content/questionTypes';
import { TRAINER_IDS, TRAINERS } from '../../../src/modules/trainers/trainers';
import {
  finishMock,
  getSecondsLeft,
  startPacer,
  startRound,
} from '../support/actions';
import { suspendApp } from '../support/deviceEvents';
import { findNativeFaults } from '../support/findNativeFaults';
import { createHistory } from '../support/histories';
import { getNavigation, getRouteName, openScreen } from '../support/navigation';
import {
  advanceSeconds,
  getStores,
  pressButton,
  pressDialogButton,
  renderHome,
  renderReleaseApp,
  takeLogEntries,
} from '../support/renderApp';

const DRILL = { type: 'drill', mode: 'pace', sectionId: 'QR' };
const SPRINT = { type: 'mock', kind: 'sprint' };
const FULL_MOCK = { type: 'mock', kind: 'full' };

let inspectedRouteNames;

beforeEach(() => {
  inspectedRouteNames = [];
});

function inspectScreen() {
  expect(takeLogEntries()).toEqual([]);
  const routeName = getRouteName();
  const faults = uniq(findNativeFaults(screen.toJSON()));
  expect({ routeName, faults }).toEqual({ routeName, faults: [] });
  inspectedRouteNames.push(routeName);
}

async function pressAndInspect(...buttonNames) {
  for (const name of buttonNames) {
    await pressButton(name);
    inspectScreen();
  }
}

async function visitScreen(name, params, ...buttonNames) {
  await openScreen('Home');
  await openScreen(name, params);
  inspectScreen();
  await pressAndInspect(...buttonNames);
}

async function visitRound(trainerId) {
  await startRound(trainerId);
  await advanceSeconds(1);
  inspectScreen();
  await pressAndInspect('Pass', 'Continue');
  await advanceSeconds(TRAINERS[trainerId].roundSeconds);
  await advanceSeconds(1);
  inspectScreen();
  await visitScreen('TrainerMiss', { index: 0 });
}

const VISITS = {
  async results() {
    await visitScreen('Progress', undefined, 'Edit');
    const { entries } = getStores().progress.getState();
    for (const { type, sessionId } of entries) {
      await visitScreen(type === 'drill' ? 'DrillSummary' : 'Report', {
        sessionId,
      });
      await visitScreen('QuestionReview', { sessionId }, /^Map/);
    }
    await visitScreen('SectionDetail', { sectionId: 'DM' });
    await visitScreen('QuestionType', { questionType: QUESTION_TYPES[0] });
  },
  async coaching({ isPremium }) {
    await visitScreen('Mistakes');
    fireEvent.press(screen.getAllByRole('button', { expanded: false })[0]);
    await advanceSeconds(0);
    inspectScreen();
    await visitScreen('Redo', undefined, 'Show answer');
    await visitScreen('MethodCard', { cardId: QUESTION_TYPES[0] });
    // The examples, which are the same on every plan, cover each kind of question.
    for (const cardId of isPremium
      ? Object.keys(METHOD_CARDS)
      : ['calculator']) {
      await visitScreen('WorkedExample', { cardId }, 'First step');
    }
    await visitScreen('Article', { articleId: 'measures' });
    await visitScreen('Practice', { sectionId: 'VR' });
    await visitScreen('Paywall', {});
  },
  async trainers() {
    const { access } = getStores().practice.getState();
    for (const trainerId of TRAINER_IDS) {
      await visitScreen('TrainerIntro', { trainerId });
      if (access.unlockedTrainerIds.includes(trainerId)) {
        await visitRound(trainerId);
      }
    }
  },
  async pacer() {
    await visitScreen('PacerSetup');
    await startPacer();
    await suspendApp(10 * 60);
    await pressAndInspect('End section');
    await pressDialogButton('End now');
    inspectScreen();
    await pressAndInspect('Save');
  },
  async players({ isPremium }) {
    const request = isPremium ? FULL_MOCK : SPRINT;
    await visitScreen('MockIntro', { request }, 'Start');
    if (isPremium) {
      await pressAndInspect('Start section');
    }
    await pressAndInspect('Navigator', 'End section');
    await suspendApp(getSecondsLeft() - 1);
    await advanceSeconds(1);
    inspectScreen();
    await pressButton('Continue');
    await finishMock();
    inspectScreen();
    await visitScreen(
      'DrillIntro',
      { request: DRILL },
      'Start',
      'Calculator',
      'Leave',
    );
    await pressDialogButton('Leave drill');
    inspectScreen();
  },
};

test('every step of onboarding mounts', async () => {
  await renderReleaseApp();
  inspectScreen();

  await pressAndInspect('Next', 'Next', 'Next', /^Test date/);
});

test.each([
  ['free', null, [DRILL]],
  ['premium', 'lifetime', [FULL_MOCK, DRILL]],
])('every screen mounts for a %s user', async (_, planId, requests) => {
  await renderHome(planId, createHistory(requests));
  act(() => getStores().settings.updateSettings({ testDate: '2027-04-15' }));
  const { routeNames } = getNavigation().getRootState();

  for (const visitFeature of Object.values(VISITS)) {
    await visitFeature({ isPremium: planId !== null });
  }
  for (const name of difference(routeNames, inspectedRouteNames)) {
    await visitScreen(name);
  }

  expect(difference(routeNames, inspectedRouteNames)).toEqual([]);
});
