import { groupBy, sortBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { Row } from '../../../components/atoms/Flex';
import { SectionTile } from '../../../components/atoms/IconTile';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { ListRow } from '../../../components/molecules/ListRow';
import { ChevronDownIcon, ChevronUpIcon } from '../../../config/icons';
import { QUESTION_TYPE_NAMES } from '../../../config/questionTypeNames';
import { getTypeSectionId } from '../../../content/questionTypes';
import { getSection } from '../../../content/sections';
import type { SectionId } from '../../../content/types';
import { useMistakes } from '../../../hooks/useMistakes';
import type { Mistake } from '../../../modules/mistakes/mistake';
import { createThemedStyles, useTheme } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { MistakeRows } from './MistakeRows';

/** `mistakes` share one question type. */
function TypeGroup({ mistakes }: { mistakes: readonly Mistake[] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const name = QUESTION_TYPE_NAMES[mistakes[0].questionType];
  const ChevronIcon = isExpanded ? ChevronUpIcon : ChevronDownIcon;
  return (
    <View style={styles.group}>
      <Touchable
        aria-label={`${name}, ${formatCount(mistakes.length, 'question')}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row>
          <Text color="text" fill>
            {name}
          </Text>
          <Chip label={String(mistakes.length)} />
          <ChevronIcon size={18} color={colors.outline} />
        </Row>
      </Touchable>
      {isExpanded && <MistakeRows mistakes={mistakes} />}
    </View>
  );
}

/** One section's mistakes by question type, the largest group first. */
export function SectionMistakes({ sectionId }: { sectionId: SectionId }) {
  const { mistakes } = useMistakes();
  const groups = useMemo(() => {
    const sectionMistakes = mistakes.filter(
      mistake => getTypeSectionId(mistake.questionType) === sectionId,
    );
    return sortBy(
      Object.values(groupBy(sectionMistakes, mistake => mistake.questionType)),
      [group => -group.length],
    );
  }, [mistakes, sectionId]);
  return (
    groups.length > 0 && (
      <Card>
        <ListRow
          leading={<SectionTile sectionId={sectionId} />}
          title={getSection(sectionId).name}
          subtitle={formatCount(groups.flat().length, 'question')}
        />
        <View>
          {groups.map(group => (
            <TypeGroup key={group[0].questionType} mistakes={group} />
          ))}
        </View>
      </Card>
    )
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { borderTopWidth: 1, borderTopColor: colors.border },
}));
