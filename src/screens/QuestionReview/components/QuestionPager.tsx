import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Message } from '../../../components/molecules/Message';
import { Screen } from '../../../components/templates/Screen';
import { InfoIcon } from '../../../config/icons';
import type { RouteParams } from '../../../config/routes';
import type { Question } from '../../../content/types';
import { useBackInterceptor } from '../../../hooks/useBackInterceptor';
import { useMistakes } from '../../../hooks/useMistakes';
import { getRules } from '../../../modules/exam/sessionKinds';
import type { SessionOutcome } from '../../../modules/history/sessionOutcome';
import {
  filterResults,
  findOpeningIndex,
  type ReviewFilter,
} from '../../../modules/mistakes/reviewFilters';
import { FILTER_NAMES, REVIEW_TITLE } from '../helpers';
import { PaperMap } from './PaperMap';
import { ReviewedQuestion } from './ReviewedQuestion';
import { ReviewFooter } from './ReviewFooter';
import { SaveButton } from './SaveButton';

type Props = RouteParams['QuestionReview'] & {
  outcome: SessionOutcome;
  /** Indexed by `orderInSession`. */
  questions: Question[];
};

export function QuestionPager({
  outcome,
  questions,
  lossCause,
  startIndex,
}: Props) {
  const navigation = useNavigation();
  const { savedIds } = useMistakes();

  // The results are fixed when a filter is chosen, so that unsaving a question does not remove it from view.
  function createSelection(filter: ReviewFilter, orderInSession?: number) {
    const results = filterResults(outcome.results, filter, savedIds);
    return {
      filter,
      results,
      index: findOpeningIndex(results, orderInSession),
    };
  }

  const [selection, setSelection] = useState(() =>
    createSelection(lossCause ?? 'all', startIndex),
  );
  const [isMapOpen, setIsMapOpen] = useState(false);
  useBackInterceptor(() => setIsMapOpen(false), isMapOpen);
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !isMapOpen }),
    [navigation, isMapOpen],
  );

  const result = selection.results.at(selection.index);
  if (!result) {
    return (
      <Screen title={REVIEW_TITLE}>
        <Message
          icon={InfoIcon}
          title="There is nothing to review"
          text="None of these questions can be shown. Go back to see the rest of your results."
        />
      </Screen>
    );
  }
  if (isMapOpen) {
    return (
      <PaperMap
        results={outcome.results}
        currentResult={result}
        initialFilter={selection.filter}
        onSelect={(filter, { response }) => {
          setSelection(createSelection(filter, response.orderInSession));
          setIsMapOpen(false);
        }}
      />
    );
  }
  const question = questions[result.response.orderInSession];
  return (
    <Screen
      title={
        selection.filter === 'all'
          ? REVIEW_TITLE
          : FILTER_NAMES[selection.filter]
      }
      headerRight={
        question.availability === 'served' && (
          <SaveButton question={result.response} />
        )
      }
      footer={
        <ReviewFooter
          index={selection.index}
          questionCount={selection.results.length}
          onIndexChange={index => setSelection({ ...selection, index })}
          onOpenMap={() => setIsMapOpen(true)}
        />
      }
      isScrollable={false}
    >
      <ReviewedQuestion
        question={question}
        result={result}
        rules={getRules(outcome.session)}
      />
    </Screen>
  );
}
