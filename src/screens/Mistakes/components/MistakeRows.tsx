import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { Column, Row } from '../../../components/atoms/Flex';
import { Link } from '../../../components/atoms/Link';
import { RowChevron } from '../../../components/atoms/RowChevron';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { useStores } from '../../../context/StoresContext';
import { useMistakes } from '../../../hooks/useMistakes';
import { useStoredRecord } from '../../../hooks/useStoredRecord';
import { listDueMistakes } from '../../../modules/mistakes/dueMistakes';
import type { Mistake } from '../../../modules/mistakes/mistake';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { describeMistake, getQuestionPreview } from '../helpers';

const PAGE_SIZE = 10;

/** The questions of one type, soonest due first. A row redoes its question. */
export function MistakeRows({ mistakes }: { mistakes: readonly Mistake[] }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const list = useMistakes();
  const dueIds = useMemo(
    () => new Set(listDueMistakes(list).map(mistake => mistake.questionId)),
    [list],
  );
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const visibleMistakes = useMemo(
    () =>
      sortBy(mistakes, [
        ({ questionId }) => !dueIds.has(questionId),
        'dueDate',
        'questionId',
      ]).slice(0, rowCount),
    [mistakes, dueIds, rowCount],
  );
  const result = useStoredRecord(
    useStores().mistakes.loadQuestions,
    visibleMistakes,
  );
  if (result.status !== 'loaded') {
    return (
      result.status === 'failed' && (
        <Text>These questions couldn’t be opened. Go back and try again.</Text>
      )
    );
  }
  return (
    <Column gap="xs" style={styles.rows}>
      {result.value.map(({ mistake, question }) => (
        <Touchable
          key={question.id}
          testID="mistake-row"
          onPress={() =>
            navigation.navigate('Redo', { questionId: question.id })
          }
          style={styles.row}
        >
          <Row>
            <Column gap="xs" fill>
              <Text color="text" numberOfLines={2}>
                {getQuestionPreview(question)}
              </Text>
              <Text variant="captionBold">
                {describeMistake(mistake, list.today, dueIds.has(question.id))}
              </Text>
            </Column>
            <RowChevron />
          </Row>
        </Touchable>
      ))}
      {mistakes.length > rowCount && (
        <Link
          label="Show more"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rows: { paddingBottom: spacing.sm },
  row: {
    padding: spacing.compact,
    borderRadius: radii.md,
    backgroundColor: colors.quietFill,
  },
}));
