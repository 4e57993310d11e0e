import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Text } from '../../components/atoms/Text';
import { SectionPills } from '../../components/molecules/SectionPills';
import { PendingRecordScreen } from '../../components/templates/PendingRecordScreen';
import { contentStyles, Screen } from '../../components/templates/Screen';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useStores } from '../../context/StoresContext';
import { useAccess } from '../../hooks/useAccess';
import { useStoredRecord } from '../../hooks/useStoredRecord';
import { gradeSession } from '../../modules/exam/grading';
import type { SessionState } from '../../modules/exam/records';
import { getQuestionNumber, isMock } from '../../modules/exam/selectors';
import type { RouteParams, ScreenProps } from '../../navigation/types';
import { MAX_FIXED_FONT_SCALE } from '../../theme';
import { ReviewedQuestion } from './components/ReviewedQuestion';
import { useStyles } from './styles';

type PagerProps = RouteParams['QuestionReview'] & {
  title: string;
  state: SessionState;
};

function QuestionPager({
  title,
  state,
  lossCause,
  startIndex = 0,
}: PagerProps) {
  const styles = useStyles();
  const { hasFullReport } = useAccess();
  // Questions that a drill never showed stay hidden, so that they are still unseen next time.
  const seenResults = useMemo(
    () => gradeSession(state).slice(0, state.session.seenCount),
    [state],
  );
  const results = seenResults.filter(
    result => !lossCause || result.lossCause === lossCause,
  );
  const [index, setIndex] = useState(startIndex);
  const result = results[index];
  if (!result) {
    // The responses behind this cause were damaged after the report was stored.
    return <PendingRecordScreen title={title} status="failed" />;
  }
  const footer = (
    <>
      <Button
        label="Previous"
        tone="quiet"
        shape="footer"
        disabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <Text
        testID="review-position"
        variant="captionBold"
        isCentred
        fill
      >{`${index + 1} of ${results.length}`}</Text>
      <Button
        label="Next"
        shape="footer"
        disabled={index === results.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer} isScrollable={false}>
      {isMock(state.session) && !lossCause && (
        <View style={[contentStyles.column, styles.sections]}>
          <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
            <SectionPills
              value={result.sectionId}
              onChange={sectionId =>
                setIndex(
                  results.findIndex(other => other.sectionId === sectionId),
                )
              }
            />
          </MaxFontScaleContext>
        </View>
      )}
      <ReviewedQuestion
        question={state.questions[result.response.orderInSession]}
        result={result}
        number={getQuestionNumber(
          state.session,
          result.response.orderInSession,
        )}
        isLossCauseVisible={hasFullReport || !isMock(state.session)}
      />
    </Screen>
  );
}

export function QuestionReviewScreen({
  route: { params },
}: ScreenProps<'QuestionReview'>) {
  const title = params.lossCause
    ? `Lost to ${params.lossCause}`
    : 'Question review';
  const result = useStoredRecord(
    useStores().progress.loadSessionState,
    params.sessionId,
  );
  return result.status === 'loaded' ? (
    <QuestionPager {...params} title={title} state={result.value} />
  ) : (
    <PendingRecordScreen title={title} status={result.status} />
  );
}
