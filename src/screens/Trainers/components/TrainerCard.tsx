import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { TouchableCard } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Flex';
import { IconTile } from '../../../components/atoms/IconTile';
import { LockedChip } from '../../../components/atoms/LockedChip';
import { Text } from '../../../components/atoms/Text';
import { ListRow } from '../../../components/molecules/ListRow';
import {
  describeStanding,
  formatRoundLength,
  TRAINER_COPY,
} from '../../../config/trainers';
import {
  useIsTrainerLocked,
  useTrainerRecord,
} from '../../../hooks/useTrainers';
import {
  type Level,
  LEVELS,
  type TrainerId,
  TRAINERS,
} from '../../../modules/trainers/trainers';
import { createThemedStyles, radii, spacing } from '../../../theme';

/** Decorative: the text beside it gives the level. */
function LevelMeter({ level }: { level: Level }) {
  const styles = useStyles();
  return (
    <Row gap="xs">
      {LEVELS.map(other => (
        <View
          key={other}
          style={[styles.segment, other <= level && styles.reached]}
        />
      ))}
    </Row>
  );
}

export function TrainerCard({ trainerId }: { trainerId: TrainerId }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const record = useTrainerRecord(trainerId);
  const isLocked = useIsTrainerLocked(trainerId);
  const { name, roundSeconds } = TRAINERS[trainerId];
  const { icon, summary } = TRAINER_COPY[trainerId];
  return (
    <TouchableCard
      onPress={() => navigation.navigate('TrainerIntro', { trainerId })}
    >
      <ListRow
        leading={<IconTile icon={icon} tone={isLocked ? 'quiet' : 'brand'} />}
        title={name}
        subtitle={summary}
      />
      <Row wrap>
        {isLocked ? (
          <LockedChip />
        ) : (
          <>
            <LevelMeter level={record.level} />
            <Text variant="captionBold" style={styles.standing}>
              {describeStanding(record)}
            </Text>
          </>
        )}
        <Text variant="captionBold" style={styles.length}>
          {formatRoundLength(roundSeconds)}
        </Text>
      </Row>
    </TouchableCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: {
    width: 5,
    height: spacing.compact,
    borderRadius: radii.xs,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.accent },
  standing: { flexShrink: 1 },
  length: { marginLeft: 'auto' },
}));
