import { screen } from '@testing-library/react-native';
import { advanceSeconds, pressButton, renderSprint } from './renderApp';

const SECTION_COUNT = 4;
const LONGEST_SPRINT_SECTION_SECONDS = 10 * 60;

test('a screen reader can ask to delete a session without the swipe', async () => {
  await renderSprint();
  for (let index = 0; index < SECTION_COUNT; index++) {
    await advanceSeconds(LONGEST_SPRINT_SECTION_SECONDS);
    await advanceSeconds(10);
  }
  await pressButton('Home');
  await pressButton('Progress');

  await pressButton('Edit');
  await pressButton(/^Delete Sprint mock/);

  expect(screen.getByText('Delete this session?')).toBeOnTheScreen();
});
