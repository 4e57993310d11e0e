import { Card } from '../../../components/atoms/Card';
import { Column, Row } from '../../../components/atoms/Flex';
import { IconTile } from '../../../components/atoms/IconTile';
import { Text } from '../../../components/atoms/Text';
import type { Icon } from '../../../config/icons';
import { describeQuestionCounts } from '../../../config/labels';
import { useLayout } from '../../../hooks/useLayout';
import { SESSION_RULES } from '../../../modules/exam/sessionKinds';
import type { DrillRequest } from '../../../modules/planning/requests';
import { formatDuration } from '../../../utils/format';
import { describeLateAnswers } from '../helpers';
import { useDrillBudget } from '../hooks/useDrillBudget';

interface Props {
  request: DrillRequest;
  icon: Icon;
  questionCount: number;
  unseenCount: number;
}

export function BudgetCard({
  request,
  icon,
  questionCount,
  unseenCount,
}: Props) {
  const { isTextLarge } = useLayout();
  const budgetSeconds = useDrillBudget(request);
  return (
    <Card testID="budget" isHero>
      <Row>
        <Column gap="none" fill>
          <Text variant="captionBold" color="onHeroAccent">
            Time budget
          </Text>
          <Text testID="budget-time" variant="hero" color="onHero">
            {budgetSeconds === null ? '…' : formatDuration(budgetSeconds)}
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
