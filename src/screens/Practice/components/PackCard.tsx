import { TouchableCard } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { Column, Row } from '../../../components/atoms/Flex';
import { SectionTile } from '../../../components/atoms/IconTile';
import { Meter } from '../../../components/atoms/Meter';
import { ListRow } from '../../../components/molecules/ListRow';
import { ChevronRightIcon, LockIcon } from '../../../config/icons';
import { describeQuestionCounts } from '../../../config/labels';
import type { Pack } from '../../../content/types';
import { sectionRoles, useTheme } from '../../../theme';

interface Props {
  pack: Pack;
  unseenCount: number;
  isLocked: boolean;
  onPress(): void;
}

export function PackCard({ pack, unseenCount, isLocked, onPress }: Props) {
  const { colors } = useTheme();
  const questionCount = pack.questionIds.length;
  return (
    <TouchableCard onPress={onPress}>
      <ListRow
        leading={<SectionTile sectionId={pack.sectionId} />}
        title={pack.title}
        subtitle={describeQuestionCounts(questionCount, unseenCount)}
      />
      <Row gap="compact">
        <Column fill>
          <Meter
            fraction={1 - unseenCount / questionCount}
            color={sectionRoles[pack.sectionId].mark}
          />
        </Column>
        {pack.isTaster && <Chip label="Free" tone="brand" />}
        {isLocked ? (
          <Chip label="Locked" tone="warning" icon={LockIcon} />
        ) : (
          <ChevronRightIcon size={18} color={colors.outline} />
        )}
      </Row>
    </TouchableCard>
  );
}
