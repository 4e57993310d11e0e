import { FlashList } from '@shopify/flash-list';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Chip } from '../../../components/atoms/Chip';
import { Column, Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { Message } from '../../../components/molecules/Message';
import { PillGroup } from '../../../components/molecules/PillGroup';
import { splitStem } from '../../../components/organisms/question/stem';
import { contentStyles } from '../../../components/templates/Screen';
import { CheckIcon, FlagIcon } from '../../../config/icons';
import { LIST_OVERRIDE_PROPS } from '../../../config/lists';
import { MaxFontScaleContext } from '../../../context/MaxFontScaleContext';
import { useSessionState } from '../../../hooks/useStoreState';
import type { Response } from '../../../modules/exam/records';
import { getSectionResponses } from '../../../modules/exam/selectors';
import { MAX_FIXED_FONT_SCALE } from '../../../theme';
import {
  getQuestionStatus,
  matchesFilter,
  REVIEW_FILTERS,
  type ReviewFilter,
  STATUS_CHIPS,
} from '../helpers';
import { useStyles } from '../styles';

const FILTER_OPTIONS = REVIEW_FILTERS.map(filter => ({
  value: filter,
  label: filter,
}));

interface Props {
  /** Omit to make the list read-only. */
  onOpenQuestion?(index: number): void;
}

interface RowProps extends Props {
  number: number;
  stem: string;
  response: Response;
}

const ReviewRow = memo(function ReviewRowView({
  number,
  stem,
  response,
  onOpenQuestion,
}: RowProps) {
  const styles = useStyles();
  return (
    <Touchable
      testID="review-row"
      disabled={!onOpenQuestion}
      onPress={() => onOpenQuestion?.(response.orderInSession)}
      style={styles.reviewRow}
    >
      <Row wrap>
        <Text variant="label">{`Question ${number}`}</Text>
        <Chip {...STATUS_CHIPS[getQuestionStatus(response)]} />
        {response.flagged && (
          <Chip label="Flagged" tone="warning" icon={FlagIcon} />
        )}
      </Row>
      <Text variant="caption" numberOfLines={1}>
        {splitStem(stem).prompt}
      </Text>
    </Touchable>
  );
});

export function SectionReview({ onOpenQuestion }: Props) {
  const styles = useStyles();
  const [filter, setFilter] = useState<ReviewFilter>('All');
  const responses = useSessionState(useShallow(getSectionResponses));
  const questions = useSessionState(state => state.questions);
  return (
    <Column gap="none" fill style={contentStyles.column}>
      <Column style={styles.panelHeader}>
        <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
          <Text role="heading" variant="title" color="heading">
            Section review
          </Text>
          <PillGroup
            label="Filter"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        </MaxFontScaleContext>
      </Column>
      <View style={styles.reviewList}>
        <FlashList
          key={filter}
          overrideProps={LIST_OVERRIDE_PROPS}
          data={responses.filter(response => matchesFilter(response, filter))}
          keyExtractor={response => response.questionId}
          ListEmptyComponent={
            <Message
              icon={CheckIcon}
              text={`No ${filter.toLowerCase()} questions.`}
            />
          }
          renderItem={({ item }) => (
            <ReviewRow
              number={responses.indexOf(item) + 1}
              stem={questions[item.orderInSession].stem}
              response={item}
              onOpenQuestion={onOpenQuestion}
            />
          )}
        />
      </View>
    </Column>
  );
}
