import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { ScrollView } from 'react-native';
import { createQuestions } from '../../../../test/support/questionFixtures';
import { QuestionPanes } from './QuestionPanes';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const onCommit = jest.fn();
const [firstPanes, secondPanes] = createQuestions('dm', 2).map(question => (
  <Profiler id="panes" onRender={onCommit}>
    <QuestionPanes question={question} stimulus={null} />
  </Profiler>
));

function setContentHeight(scrollHeight) {
  ScrollView.prototype.getNativeScrollRef.mockReturnValue({
    clientHeight: 200,
    scrollHeight,
  });
}

beforeEach(() => {
  setContentHeight(900);
  render(firstPanes);
  onCommit.mockClear();
});

test('a new question whose panes overflow as before is committed once', () => {
  setContentHeight(700);

  screen.rerender(secondPanes);

  expect(onCommit).toHaveBeenCalledTimes(1);
});

test('a new question that fits removes both expand buttons', () => {
  expect(screen.getAllByRole('button')).toHaveLength(2);
  setContentHeight(200);

  screen.rerender(secondPanes);

  expect(screen.queryByRole('button')).toBeNull();
});
