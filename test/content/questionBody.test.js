import { fireEvent, render, screen } from '@testing-library/react-native';
import { QuestionBody } from '../../src/components/organisms/question/QuestionBody';
import { createQuestion } from '../support/questionFixtures';
import { DIAGRAM_FIELDS } from './fixtures';

describe('verdicts', () => {
  const question = createQuestion({
    kind: 'yesno',
    correct: [1, 0, 1, 1, 0],
    verdicts: [1, 2, 3, 4, 5].map(number => `Reason ${number}`),
  });

  test("are shown with each statement's key once it is revealed", () => {
    render(<QuestionBody question={question} answer={null} isKeyRevealed />);
    expect(screen.getByLabelText('First')).toHaveTextContent(/Yes\. Reason 1$/);
    expect(screen.getByLabelText('Fifth')).toHaveTextContent(/No\. Reason 5$/);
  });

  test('are hidden while the question is being answered', () => {
    render(<QuestionBody question={question} answer={null} />);
    expect(screen.queryByText(/Reason/)).toBeNull();
  });
});

test('an option diagram is a radio button named by its text alternative', () => {
  const onSelect = jest.fn();
  render(
    <QuestionBody
      question={createQuestion(DIAGRAM_FIELDS)}
      answer={null}
      onSelect={onSelect}
    />,
  );
  fireEvent.press(
    screen.getByRole('radio', {
      name: 'Diagram C. It has these regions and no others. Chess only: 4. Chess and Choir only: 2.',
    }),
  );
  expect(onSelect).toHaveBeenCalledWith(0, 2);
});

describe('a partly filled answer', () => {
  test('has each blank statement named once the key is revealed', () => {
    render(
      <QuestionBody
        question={createQuestion({ kind: 'yesno' })}
        answer={[1, 0, null, 1, null]}
        isKeyRevealed
      />,
    );

    expect(screen.getAllByText('Left blank')).toHaveLength(2);
    expect(screen.getByLabelText('Third')).toHaveTextContent(/Left blank/);
    expect(screen.getByLabelText('Fifth')).toHaveTextContent(/Left blank/);
  });

  test('has a blank placement named once the key is revealed', () => {
    render(
      <QuestionBody
        question={createQuestion({ kind: 'multi' })}
        answer={[0, null]}
        isKeyRevealed
      />,
    );

    expect(screen.getByText(/left blank/)).toHaveTextContent(
      '“Least” left blank',
    );
  });
});
