import { Card } from '../../../components/atoms/Card';
import { Column, Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import {
  EqualIcon,
  type Icon,
  ThumbsUpIcon,
  TrendingDownIcon,
  TrendingUpIcon,
} from '../../../config/icons';
import { useLayout } from '../../../hooks/useLayout';
import type { Coaching } from '../../../modules/findings/coaching';
import { createThemedStyles, spacing, useTheme } from '../../../theme';
import { describeFinding } from '../wording/finding';
import {
  describeChange,
  describeStrength,
  getChangeTitle,
} from '../wording/highlights';

const CHANGE_ICONS = {
  rose: TrendingUpIcon,
  fell: TrendingDownIcon,
  unclear: EqualIcon,
};

function Highlight({
  icon: HighlightIcon,
  title,
  text,
}: {
  icon: Icon;
  title: string;
  text: string;
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Column accessible gap="xs" style={styles.highlight}>
      <Row>
        <HighlightIcon size={16} color={colors.onHeroAccent} />
        <Text variant="label" color="onHeroAccent" fill>
          {title}
        </Text>
      </Row>
      <Text color="onHero">{text}</Text>
    </Column>
  );
}

export function FindingCard({
  coaching: { finding, strength, change },
}: {
  coaching: Coaching;
}) {
  // At 200%, a long word in the larger variants would not fit a 320-point screen.
  const { isTextLarge } = useLayout();
  const [lead, detail] = describeFinding(finding);
  return (
    <Card testID="finding" isHero>
      <Column gap="xs">
        <Text variant={isTextLarge ? 'label' : 'header'} color="onHero">
          {lead}
        </Text>
        {detail && (
          <Text variant={isTextLarge ? 'body' : 'passage'} color="onHero">
            {detail}
          </Text>
        )}
      </Column>
      {strength && (
        <Highlight
          icon={ThumbsUpIcon}
          title="What went well"
          text={describeStrength(strength)}
        />
      )}
      {change && (
        <Highlight
          icon={CHANGE_ICONS[change.direction]}
          title={getChangeTitle(change)}
          text={describeChange(change)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlight: {
    paddingTop: spacing.compact,
    borderTopWidth: 1,
    borderTopColor: colors.heroControl,
  },
}));
