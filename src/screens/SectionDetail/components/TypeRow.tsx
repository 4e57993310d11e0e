import { useNavigation } from '@react-navigation/native';
import { Chip, type ChipProps } from '../../../components/atoms/Chip';
import { Column, Row } from '../../../components/atoms/Flex';
import { Meter } from '../../../components/atoms/Meter';
import { RowChevron } from '../../../components/atoms/RowChevron';
import { Touchable } from '../../../components/atoms/Touchable';
import { ListRow } from '../../../components/molecules/ListRow';
import { TypeStats } from '../../../components/organisms/questionTypes/TypeStats';
import { QUESTION_TYPE_NAMES } from '../../../config/questionTypeNames';
import { useLayout } from '../../../hooks/useLayout';
import type {
  TypeAssessment,
  TypeVerdict,
} from '../../../modules/questionTypes/typeAssessment';
import { createThemedStyles, sectionRoles, spacing } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { describeDrillChange } from '../wording';

const VERDICT_CHIPS: Partial<Record<TypeVerdict, ChipProps>> = {
  weakAndSlow: { label: 'Weak and slow', tone: 'danger' },
  weak: { label: 'Weak', tone: 'danger' },
  slow: { label: 'Slow', tone: 'warning' },
  improved: { label: 'Improved', tone: 'good' },
};

function describeAnswerCount({ figures, verdict }: TypeAssessment): string {
  if (!figures) {
    return 'No answers counted yet';
  }
  const answers = `${formatCount(figures.answerCount, 'answer')} counted`;
  return verdict === 'tooEarly' ? `${answers} · Too early to tell` : answers;
}

export function TypeRow({ assessment }: { assessment: TypeAssessment }) {
  const { questionType, sectionId, figures, verdict } = assessment;
  const navigation = useNavigation();
  const { isTextLarge } = useLayout();
  const styles = useStyles();
  const chip = VERDICT_CHIPS[verdict];
  const drillChange = describeDrillChange(assessment);
  return (
    <Touchable
      testID={`type-${questionType}`}
      accessibilityHint="Opens this question type"
      onPress={() => navigation.navigate('QuestionType', { questionType })}
      style={styles.row}
    >
      <Row gap={isTextLarge ? 'none' : 'sm'}>
        <Column fill>
          <ListRow
            title={QUESTION_TYPE_NAMES[questionType]}
            subtitle={describeAnswerCount(assessment)}
          >
            {chip && <Chip {...chip} />}
          </ListRow>
        </Column>
        <RowChevron />
      </Row>
      {figures && (
        <>
          <Meter
            fraction={figures.accuracy}
            color={sectionRoles[sectionId].mark}
          />
          <TypeStats figures={figures} valueVariant="label" />
        </>
      )}
      {drillChange && <Chip label={drillChange} tone="selected" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
