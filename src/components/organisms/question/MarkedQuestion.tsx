import type { PropsWithChildren, ReactNode } from 'react';
import type { Question } from '../../../content/types';
import { useLayout } from '../../../hooks/useLayout';
import type { Answer } from '../../../modules/exam/records';
import { createThemedStyles, spacing } from '../../../theme';
import { Column } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { MethodCardLink } from '../MethodCardLink';
import { Explanation } from './Explanation';
import { QuestionBody } from './QuestionBody';
import { QuestionPanes } from './QuestionPanes';
import { ScrollPane } from './ScrollPane';
import { StimulusView } from './StimulusView';

interface Props extends PropsWithChildren {
  question: Question;
  answer: Answer;
  /** The result, which goes first. */
  header: ReactNode;
}

/** A question with its key, its explanation and its method card. `children` follow the explanation. */
export function MarkedQuestion({ question, answer, header, children }: Props) {
  const styles = useStyles();
  const { isTwoColumn, paneContentWidth } = useLayout();
  const stimulus = (
    <StimulusView
      stimulus={question.stimulus}
      width={paneContentWidth}
      quotes={question.quotes}
    />
  );
  const solution = (
    <Column gap="md">
      <Column>
        <QuestionBody question={question} answer={answer} isKeyRevealed />
      </Column>
      <Explanation question={question} />
      {children}
      <MethodCardLink cardId={question.type} />
    </Column>
  );

  if (isTwoColumn) {
    return (
      <QuestionPanes question={question} stimulus={stimulus}>
        {header}
        {solution}
      </QuestionPanes>
    );
  }
  // A passage follows the solution, which quotes it. Other stimuli are needed to understand the stem.
  const isPassage = question.quotes !== undefined;
  return (
    <ScrollPane
      testID="review-pane"
      contentId={question.id}
      style={styles.page}
      contentContainerStyle={styles.content}
    >
      {header}
      {!isPassage && stimulus}
      {solution}
      {isPassage && (
        <Column style={styles.passage}>
          <Text role="heading" variant="label" color="heading">
            The whole passage
          </Text>
          {stimulus}
        </Column>
      )}
    </ScrollPane>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { backgroundColor: colors.surface },
  content: { gap: spacing.compact },
  passage: {
    paddingTop: spacing.compact,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
