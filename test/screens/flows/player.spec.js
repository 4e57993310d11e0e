import { tapButton, tapModalButton } from '../../journeys/support/app';
import { backgroundApp, skipSeconds } from '../../journeys/support/clock';
import {
  endSection,
  enterSection,
  finishMock,
  getSectionReview,
} from '../../journeys/support/mock';
import { defineFlow } from '../defineFlow';

defineFlow('player', 'free', async (page, inspectState) => {
  await tapButton(page, 'Start sprint mock');
  await inspectState('intro', 'Before you start', 3);
  await tapButton(page, 'Start');
  await tapButton(page, 'Flag');
  await tapButton(page, 'Show more');
  await inspectState('passage-expanded', 'Show both');
  await tapButton(page, 'Show both');
  await page.getByRole('radio').first().click();
  await inspectState('passage', 'VR · 1 of');
  await tapButton(page, 'Next');
  await tapButton(page, 'Navigator');
  await inspectState('navigator', 'Unseen');
  await tapButton(page, 'End section');
  await inspectState('review', 'Question 1');
  await tapButton(getSectionReview(page), 'End section');
  await inspectState('end', 'cannot come back');
  await tapModalButton(page, 'Keep working');
  await tapButton(page, 'Leave');
  await inspectState('leave', 'keeps running');
  await tapModalButton(page, 'Leave mock');
  await page.getByTestId('resume').scrollIntoViewIfNeeded();
  await inspectState('resume', 'clock is running');
  await tapButton(page, /^Daily drill/);
  await tapButton(page, 'Start');
  await inspectState('conflict', 'in progress');
  await tapModalButton(page, 'Resume it');
  await backgroundApp(page, 400);
  await inspectState('away', 'while you were away');
  await skipSeconds(page, 600);
  await inspectState('expired', 'Time’s up');
  await tapButton(page, 'Continue');
  await enterSection(page, 'QR');
  await endSection(page);
  await enterSection(page, 'SJ');
  await finishMock(page);
  await inspectState('locked-report', 'Unlock the full report', 4);
});
