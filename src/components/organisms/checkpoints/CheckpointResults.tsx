import { StyleSheet } from 'react-native';
import {
  describeCheckpoint,
  describeMeasure,
} from '../../../config/checkpointPhrases';
import {
  CircleCheckIcon,
  CircleIcon,
  CircleXIcon,
} from '../../../config/icons';
import type { CheckpointResult } from '../../../modules/checkpoints/checkpointResults';
import { useTheme } from '../../../theme';
import { Column, Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';

const VERDICTS = {
  met: { prefix: 'Met · ', icon: CircleCheckIcon, color: 'good' },
  missed: { prefix: 'Missed · ', icon: CircleXIcon, color: 'danger' },
  unknown: { prefix: '', icon: CircleIcon, color: 'textMuted' },
} as const;

function getVerdict(isMet: boolean | null) {
  if (isMet === null) {
    return VERDICTS.unknown;
  }
  return isMet ? VERDICTS.met : VERDICTS.missed;
}

export function CheckpointResults({
  results,
}: {
  results: readonly CheckpointResult[];
}) {
  const { colors } = useTheme();
  return results.map(({ checkpoint, isMet, measure }) => {
    const { prefix, icon: VerdictIcon, color } = getVerdict(isMet);
    return (
      <Row
        key={checkpoint.secondsLeft}
        testID="checkpoint-result"
        accessible
        style={styles.row}
      >
        <VerdictIcon size={20} color={colors[color]} />
        <Column gap="none" fill>
          <Text color="text">{describeCheckpoint(checkpoint)}</Text>
          <Text variant="captionBold" color={color}>
            {`${prefix}${describeMeasure(measure)}`}
          </Text>
        </Column>
      </Row>
    );
  });
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
