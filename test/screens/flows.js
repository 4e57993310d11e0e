// Each flow calls `inspect(stateName, expectedText, maxPageCount)` at every state that it reaches.
import { maxBy } from '../../src/utils/collections';
import {
  getRadio,
  restartApp,
  tapButton,
  tapModalButton,
} from '../journeys/support/app';
import { getQuestions } from '../journeys/support/bank';
import {
  backgroundApp,
  DAY_SECONDS,
  HOUR_SECONDS,
  skipSeconds,
} from '../journeys/support/clock';
import { openPractice, startBehaviourDrill } from '../journeys/support/drill';
import {
  finishMock,
  getSectionReview,
  goToQuestion,
  SECTION_IDS,
  skipToSection,
  startMock,
} from '../journeys/support/mock';
import {
  setBillingOutcome,
  setNotificationsAllowed,
} from '../journeys/support/services';
import { failWrites } from '../journeys/support/storage';

async function visitOnboarding(page, inspect) {
  for (const [stateName, text] of [
    ['triage', 'Solve it'],
    ['timing', 'each second'],
    ['reporting', 'honest report'],
  ]) {
    await inspect(stateName, text);
    await tapButton(page, 'Next');
  }
  await inspect('details', 'not affiliated', 3);
  await tapButton(page, /^Test date/);
  await tapButton(page, '15');
  await inspect('date', '15 July');
  await tapModalButton(page, 'Save date');
  await tapButton(page, 'Start practising');
  await inspect('home', 'No practice yet', 6);
  await tapButton(page, 'Progress');
  await inspect('progress', 'No sessions yet', 4);
}

async function visitSettings(page, inspect) {
  await tapButton(page, 'Settings');
  await inspect('free', 'Your test', 5);
  await setNotificationsAllowed(page, false);
  await page.getByRole('switch').click();
  await inspect('blocked', 'Enable in system settings');
  await tapButton(page, /^Reminder time/);
  await inspect('time', 'Remind me at');
  await tapModalButton(page, 'Cancel');
  await tapButton(page, 'Reset all progress');
  await inspect('reset', 'Type RESET', 2);
  await tapModalButton(page, 'Cancel');
  for (const title of [
    'How this is measured',
    'How the questions were made',
    'Terms of use',
    'Privacy',
  ]) {
    await tapButton(page, title);
    await inspect(title.replaceAll(' ', '-').toLowerCase(), title);
    await tapButton(page, 'Back');
  }
}

async function visitPaywall(page, inspect) {
  await openPractice(page, 'SJ');
  await inspect('packs', 'Locked', 4);
  for (const [outcome, text] of [
    ['success', '£9.99'],
    ['offline', 'offline'],
    ['noAnswer', 'Loading'],
  ]) {
    await setBillingOutcome(page, outcome);
    await tapButton(page, /^Importance/);
    await inspect(outcome, text, outcome === 'success' ? 5 : 1);
    await tapButton(page, 'Back');
  }
}

async function visitPlayerPanels(page, inspect) {
  await tapButton(page, 'Start sprint mock');
  await inspect('intro', 'Before you start', 3);
  await tapButton(page, 'Start');
  await tapButton(page, 'Flag');
  await inspect('passage', 'VR · 1 of');
  await page.getByRole('radio').first().click();
  await tapButton(page, 'Next');
  await tapButton(page, 'Navigator');
  await inspect('navigator', 'Unseen');
  await tapButton(page, 'End section');
  await inspect('review', 'Question 1');
  await tapButton(getSectionReview(page), 'End section');
  await inspect('end', 'cannot come back');
  await tapModalButton(page, 'Keep working');
  await tapButton(page, 'Leave');
  await inspect('leave', 'keeps running');
  await tapModalButton(page, 'Leave mock');
  await page.getByTestId('resume').scrollIntoViewIfNeeded();
  await inspect('resume', 'clock is running');
  await tapButton(page, 'Start today’s drill');
  await inspect('conflict', 'in progress');
  await tapModalButton(page, 'Resume it');
  await backgroundApp(page, 400);
  await inspect('away', 'while you were away');
  await skipSeconds(page, 600);
  await page.getByText('Time’s up').waitFor();
  // The read-only review continues by itself only in the foreground.
  await page.evaluate(() => window.pacemarkDev.clock.setForeground(false));
  await inspect('expired', 'Time’s up');
}

async function visitQuestionKinds(page, inspect) {
  await startMock(page, 'sprint');
  await goToQuestion(page, 5);
  await inspect('true-false', 'VR · 5 of');
  await skipToSection(page, 'DM');
  await inspect('statements', 'DM · 1 of');
  await skipToSection(page, 'QR');
  await inspect('table', 'QR · 1 of');
  await tapButton(page, 'Calculator');
  await inspect('calculator', 'MRC');
  await goToQuestion(page, 5);
  await inspect('chart', 'QR · 5 of');
  await skipToSection(page, 'SJ');
  await inspect('rating', 'SJ · 1 of');
  await goToQuestion(page, 17);
  await inspect('most-least', 'SJ · 17 of');
  await finishMock(page);
  await inspect('locked-report', 'Unlock the full report', 4);
}

async function visitDrills(page, inspect) {
  await openPractice(page, 'QR');
  await tapButton(page, /^Pace drill/);
  await inspect('intro', 'How it works', 2);
  await tapButton(page, 'Start');
  await tapButton(page, 'Calculator');
  await skipSeconds(page, 140);
  await inspect('pace', 'behind');
  for (let skipCount = 0; skipCount < 20; skipCount++) {
    await tapButton(page, 'Skip');
  }
  await inspect('summary', 'Skill changes', 3);
  await tapButton(page, 'Home');
  await startBehaviourDrill(page, 'Guess drill', 'VR');
  await skipSeconds(page, 90);
  await inspect('guess', 'Time to commit');
}

async function visitHistory(page, inspect) {
  await inspect('home', 'Latest report', 4);
  await tapButton(page, /^Full mock 2/);
  await inspect('report', 'Pacing curve', 10);
  await tapButton(page, 'Review questions');
  await inspect('review-passage', 'Explanation', 3);
  await getRadio(page, /^DM/).click();
  await inspect('review-logic', 'DM question 1', 3);
  await tapButton(page, 'Back');
  await tapButton(page, 'Home');
  await tapButton(page, 'Progress');
  await inspect('progress', 'History', 6);
  await page
    .getByRole('button', { name: /^Delete/ })
    .first()
    .click();
  await inspect('delete', 'Delete this session?');
}

async function visitLongestContent(page, inspect) {
  await startMock(page, 'full');
  for (const sectionId of SECTION_IDS) {
    const questions = getQuestions(`full-1-${sectionId.toLowerCase()}`);
    const longest = maxBy(
      questions,
      ({ stem, options }) => [stem, ...options].join('').length,
    );
    const number = questions.indexOf(longest) + 1;
    await skipToSection(page, sectionId);
    await goToQuestion(page, number);
    await inspect(sectionId, `${sectionId} · ${number} of`, 2);
  }
  await tapButton(page, 'Navigator');
  await inspect('navigator', 'Unseen');
}

async function visitNotices(page, inspect) {
  await startBehaviourDrill(page, 'Stamina drill', 'SJ');
  await skipSeconds(page, HOUR_SECONDS);
  await inspect('unreached', 'not reached', 3);
  await tapButton(page, 'Home');
  await startMock(page, 'sprint');
  await backgroundApp(page, DAY_SECONDS + 1);
  await page
    .getByRole('alert')
    .filter({ hasText: 'abandoned' })
    .scrollIntoViewIfNeeded();
  await inspect('abandoned', 'has been abandoned');
  await restartApp(page);
  await page.evaluate(() =>
    window.pacemarkDev.appStorage.setItem('overview', '{'),
  );
  await restartApp(page);
  await inspect('damaged', 'has been set aside');
}

async function visitErrors(page, inspect) {
  await startMock(page, 'sprint');
  await failWrites(page);
  await tapButton(page, 'Next');
  await inspect('write', 'Couldn’t save');
  await finishMock(page);

  const failAppReads = () => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (this.transaction.db.name === 'pacemark') {
        throw new DOMException('Injected read failure', 'UnknownError');
      }
      return get.call(this, key);
    };
  };
  await page.evaluate(failAppReads);
  await tapButton(page, 'Review questions');
  await inspect('session', 'couldn’t be opened');
  await page.addInitScript(failAppReads);
  await page.reload();
  await inspect('launch', 'couldn’t be read');
}

export const FLOWS = [
  { name: 'onboarding', scenario: 'new', visitStates: visitOnboarding },
  { name: 'settings', scenario: 'free', visitStates: visitSettings },
  { name: 'paywall', scenario: 'free', visitStates: visitPaywall },
  { name: 'player', scenario: 'free', visitStates: visitPlayerPanels },
  { name: 'questions', scenario: 'free', visitStates: visitQuestionKinds },
  { name: 'drills', scenario: 'premium', visitStates: visitDrills },
  { name: 'history', scenario: 'veteran', visitStates: visitHistory },
  { name: 'longest', scenario: 'premium', visitStates: visitLongestContent },
  { name: 'notices', scenario: 'free', visitStates: visitNotices },
  { name: 'errors', scenario: 'premium', visitStates: visitErrors },
];
