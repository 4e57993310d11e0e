import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { IconLabel } from '../../../components/molecules/IconLabel';
import { LeadCard } from '../../../components/molecules/LeadCard';
import {
  EqualIcon,
  type Icon,
  ThumbsUpIcon,
  TrendingDownIcon,
  TrendingUpIcon,
} from '../../../config/icons';
import type { Coaching } from '../../../modules/findings/coaching';
import { createThemedStyles, spacing } from '../../../theme';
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
  icon,
  title,
  text,
}: {
  icon: Icon;
  title: string;
  text: string;
}) {
  const styles = useStyles();
  return (
    <Column accessible gap="xs" style={styles.highlight}>
      <IconLabel icon={icon} iconSize={16} color="onHeroAccent">
        {title}
      </IconLabel>
      <Text color="onHero">{text}</Text>
    </Column>
  );
}

export function FindingCard({
  coaching: { finding, strength, change },
}: {
  coaching: Coaching;
}) {
  return (
    <LeadCard testID="finding" sentences={describeFinding(finding)}>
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
    </LeadCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlight: {
    paddingTop: spacing.compact,
    borderTopWidth: 1,
    borderTopColor: colors.heroControl,
  },
}));
