import { Card } from '../../../components/atoms/Card';
import { Column, Row } from '../../../components/atoms/Flex';
import { IconTile } from '../../../components/atoms/IconTile';
import { Text } from '../../../components/atoms/Text';
import type { Icon } from '../../../config/icons';
import { describeQuestionCounts } from '../../../config/labels';
import { getSection } from '../../../content/sections';
import type { SectionId } from '../../../content/types';
import { useLayout } from '../../../hooks/useLayout';
import { SESSION_RULES } from '../../../modules/exam/sessionKinds';
import type { DrillRequest } from '../../../modules/planning/requests';
import { MAX_FIXED_FONT_SCALE } from '../../../theme';
import { formatDuration } from '../../../utils/format';
import { describeLateAnswers } from '../helpers';

interface Props {
  request: DrillRequest;
  sectionId: SectionId;
  icon: Icon;
  budgetSeconds: number;
  questionCount: number;
  unseenCount: number;
}

export function BudgetCard({
  request,
  sectionId,
  icon,
  budgetSeconds,
  questionCount,
  unseenCount,
}: Props) {
  const { isTextLarge } = useLayout();
  return (
    <Card testID="budget" isHero>
      <Row>
        <Column gap="none" fill>
          <Text variant="captionBold" color="onHeroAccent">
            {`Time budget · ${getSection(sectionId).name}`}
          </Text>
          <Text
            testID="budget-time"
            variant="hero"
            color="onHero"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {formatDuration(budgetSeconds)}
          </Text>
          <Text color="onHeroMuted">
            {describeQuestionCounts(questionCount, unseenCount)}
          </Text>
        </Column>
        {!isTextLarge && <IconTile icon={icon} tone="onHeroAccent" />}
      </Row>
      <Text color="onHero">
        {describeLateAnswers(SESSION_RULES[request.mode], unseenCount)}
      </Text>
    </Card>
  );
}
