import type { PropsWithChildren } from 'react';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { Response } from '../../../modules/exam/records';
import { createThemedStyles, spacing } from '../../../theme';
import { formatCount, formatMarks } from '../../../utils/format';
import { Chip } from '../../atoms/Chip';
import { Column, Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { describeStatements, getOutcomeChip } from './resultText';

interface Props extends PropsWithChildren {
  title: string;
  response: Pick<Response, 'answer' | 'key' | 'credit' | 'marksAvailable'>;
}

/** The outcome and the marks of one answer. `children` add detail. */
export function ResultHeader({ title, response, children }: Props) {
  const styles = useStyles();
  const { answer, key, credit, marksAvailable } = response;
  const chip = getOutcomeChip(response);
  const label = `${chip.label} · ${formatMarks(credit * marksAvailable)} of ${formatCount(marksAvailable, 'mark')}`;
  const statementText = describeStatements(answer, key);
  useAnnouncement(`${title}. ${label}`);
  return (
    <Column testID="question-result" style={styles.header}>
      <Row wrap style={styles.titleRow}>
        <Text role="heading" variant="cardTitle" color="heading">
          {title}
        </Text>
        <Chip {...chip} label={label} />
      </Row>
      {statementText && <Text color="text">{statementText}</Text>}
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    paddingBottom: spacing.compact,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titleRow: { justifyContent: 'space-between' },
}));
