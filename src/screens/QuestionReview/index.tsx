import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Text } from '../../components/atoms/Text';
import { SectionPills } from '../../components/molecules/SectionPills';
import { PendingRecordScreen } from '../../components/templates/PendingRecordScreen';
import { contentStyles, Screen } from '../../components/templates/Screen';
import type { RouteParams, ScreenProps } from '../../config/routes';
import { SECTION_IDS } from '../../content/sections';
import type { Question } from '../../content/types';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useStores } from '../../context/StoresContext';
import { useAccess } from '../../hooks/usePractice';
import { useStoredRecord } from '../../hooks/useStoredRecord';
import { getRules } from '../../modules/exam/sessionKinds';
import type { SessionOutcome } from '../../modules/history/sessionOutcome';
import { MAX_FIXED_FONT_SCALE } from '../../theme';
import { ReviewedQuestion } from './components/ReviewedQuestion';
import { useStyles } from './styles';

type PagerProps = RouteParams['QuestionReview'] & {
  title: string;
  outcome: SessionOutcome;
  /** Indexed by `orderInSession`. */
  questions: Question[];
};

function QuestionPager({
  title,
  outcome,
  questions,
  lossCause,
  startIndex = 0,
}: PagerProps) {
  const styles = useStyles();
  const { isPremium } = useAccess();
  // Questions that a drill never showed stay hidden, so that they are still unseen next time.
  const results = outcome.results.filter(
    result => result.isSeen && (!lossCause || result.lossCause === lossCause),
  );
  const [index, setIndex] = useState(() =>
    results.findIndex(result => result.response.orderInSession >= startIndex),
  );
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
        isRepeatable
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
        isRepeatable
        disabled={index === results.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer} isScrollable={false}>
      {outcome.report.pacing.length === SECTION_IDS.length && !lossCause && (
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
        question={questions[result.response.orderInSession]}
        result={result}
        number={result.number}
        isLossCauseVisible={
          isPremium || getRules(outcome.session).player === 'drill'
        }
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
  const { progress } = useStores();
  const loadReview = useCallback(
    async (sessionId: string) => {
      const outcome = await progress.loadOutcome(sessionId);
      return (
        outcome && {
          outcome,
          questions: await progress.loadQuestions(outcome.session),
        }
      );
    },
    [progress],
  );
  const result = useStoredRecord(loadReview, params.sessionId);
  return result.status === 'loaded' ? (
    <QuestionPager {...params} title={title} {...result.value} />
  ) : (
    <PendingRecordScreen title={title} status={result.status} />
  );
}
