import { partition, range } from 'es-toolkit';
import { View } from 'react-native';
import { Card } from '../../../components/atoms/Card';
import { Column, Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { SkillMeter } from '../../../components/organisms/SkillMeter';
import { describeSkill, getSkillName } from '../../../config/labels';
import {
  listSkillChanges,
  type SessionOutcome,
} from '../../../modules/history/sessionOutcome';
import {
  isRated,
  RATED_EVIDENCE_COUNT,
  type SkillScore,
} from '../../../modules/skills/skills';
import { createThemedStyles, radii } from '../../../theme';
import { describeSkillChange, explainSkillChange } from '../wording/skills';

/** Shows one dot for each observation that a rating needs, so that it cannot be read as a value. */
function UnratedSkill({ skill }: { skill: SkillScore }) {
  const styles = useStyles();
  return (
    <Column accessible gap="xs">
      <Row gap="xs" wrap style={styles.spread}>
        <Text color="text" style={styles.label}>
          {getSkillName(skill.skillKey)}
        </Text>
        <Text variant="captionBold">{describeSkill(skill)}</Text>
      </Row>
      <Row gap="none" style={styles.spread}>
        {range(RATED_EVIDENCE_COUNT).map(index => (
          <View
            key={index}
            style={[
              styles.dot,
              index < skill.evidenceCount && styles.filledDot,
            ]}
          />
        ))}
      </Row>
    </Column>
  );
}

export function SkillChangesCard({ outcome }: { outcome: SessionOutcome }) {
  const changes = listSkillChanges(outcome);
  const [rated, unrated] = partition(changes, ({ after }) => isRated(after));
  return (
    changes.length > 0 && (
      <Card testID="skill-changes" title="Skill changes">
        {rated.map(change => (
          <Column key={change.after.skillKey} accessible gap="xs">
            <SkillMeter
              skill={change.after}
              note={describeSkillChange(change)}
            />
            <Text variant="caption">{explainSkillChange(outcome, change)}</Text>
          </Column>
        ))}
        {unrated.length > 0 && (
          <Text>This drill brought you closer to a first rating in:</Text>
        )}
        {unrated.map(({ after }) => (
          <UnratedSkill key={after.skillKey} skill={after} />
        ))}
      </Card>
    )
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  spread: { justifyContent: 'space-between' },
  label: { flexShrink: 1 },
  dot: {
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  filledDot: { borderColor: colors.timer, backgroundColor: colors.timer },
}));
