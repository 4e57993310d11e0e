import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { ScrollView } from 'react-native';
import { createQuestions } from '../../../../test/support/questionFixtures';
import { QuestionPanes } from './QuestionPanes';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

test('a new question is committed once, however its panes then measure', () => {
  const onCommit = jest.fn();
  const [firstPanes, secondPanes] = createQuestions('dm', 2).map(question => (
    <Profiler id="panes" onRender={onCommit}>
      <QuestionPanes question={question} stimulus={null} />
    </Profiler>
  ));
  render(firstPanes);
  onCommit.mockClear();

  ScrollView.prototype.getNativeScrollRef.mockReturnValue({
    clientHeight: 200,
    scrollHeight: 900,
  });
  screen.rerender(secondPanes);

  expect(onCommit).toHaveBeenCalledTimes(1);
});
