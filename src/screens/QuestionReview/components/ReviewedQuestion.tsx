import { Chip } from '../../../components/atoms/Chip';
import { Column, Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { QuestionBody } from '../../../components/organisms/question/QuestionBody';
import { QuestionPanes } from '../../../components/organisms/question/QuestionPanes';
import { ScrollPane } from '../../../components/organisms/question/ScrollPane';
import { StimulusView } from '../../../components/organisms/question/StimulusView';
import type { Question } from '../../../content/types';
import { useLayout } from '../../../hooks/useLayout';
import type { GradedResponse } from '../../../modules/exam/grading';
import { formatDuration } from '../../../utils/format';
import { describeTriage, getResultChip } from '../helpers';
import { useStyles } from '../styles';

interface Props {
  question: Question;
  result: GradedResponse;
  /** Counts from 1 within the section. */
  number: number;
  isLossCauseVisible: boolean;
}

function Panel({ title, text }: { title: string; text: string }) {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.panel}>
      <Text role="heading" variant="label" color="heading">
        {title}
      </Text>
      <Text color="text">{text}</Text>
    </Column>
  );
}

export function ReviewedQuestion({
  question,
  result,
  number,
  isLossCauseVisible,
}: Props) {
  const styles = useStyles();
  const { isTwoColumn, paneContentWidth } = useLayout();
  const { response, lossCause, targetSeconds } = result;
  const chips = (
    <Row gap="xs" wrap>
      <Chip label={`${question.sectionId} question ${number}`} tone="quiet" />
      <Chip {...getResultChip(result)} />
      {isLossCauseVisible && lossCause && (
        <Chip label={`Lost to ${lossCause}`} />
      )}
      {!response.isFirstSight && <Chip label="Repeat: not counted" />}
    </Row>
  );
  const stimulus = (
    <StimulusView
      stimulus={question.stimulus}
      width={paneContentWidth}
      quotes={question.quotes}
    />
  );
  const answer = (
    <>
      <QuestionBody
        question={question}
        answer={response.answer}
        isKeyRevealed
      />
      <Panel title="Explanation" text={question.explanation} />
      <Panel
        title="Your timing"
        text={`${formatDuration(response.secondsSpent)} against a target of ${formatDuration(targetSeconds)}. ${describeTriage(response)}`}
      />
    </>
  );

  if (isTwoColumn) {
    return (
      <QuestionPanes question={question} stimulus={stimulus}>
        {chips}
        {answer}
      </QuestionPanes>
    );
  }
  // A passage follows the answer, which quotes it. Other stimuli are needed to understand the stem.
  const isPassage = question.quotes !== undefined;
  return (
    <ScrollPane
      testID="review-pane"
      contentId={question.id}
      style={styles.page}
    >
      {chips}
      {!isPassage && stimulus}
      {answer}
      {isPassage && (
        <>
          <Text role="heading" variant="label" color="heading">
            The passage, with the deciding words marked
          </Text>
          {stimulus}
        </>
      )}
    </ScrollPane>
  );
}
