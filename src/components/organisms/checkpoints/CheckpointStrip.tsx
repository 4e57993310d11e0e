import { describeCheckpoint } from '../../../config/checkpointPhrases';
import { useLayout } from '../../../hooks/useLayout';
import type { Checkpoint } from '../../../modules/checkpoints/checkpoints';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { formatClock } from '../../../utils/format';
import { Column, Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';

/** The width that a cell needs at the default text size. */
const MIN_CELL_WIDTH = 62;

interface Props {
  checkpoints: readonly Checkpoint[];
  /** Outlines the checkpoint that is next on a running clock. */
  nextIndex?: number;
}

/** A section's checkpoints side by side, as they are memorised. */
export function CheckpointStrip({ checkpoints, nextIndex }: Props) {
  const styles = useStyles();
  const { cardContentWidth, fontScale } = useLayout();
  const fitsOneRow =
    checkpoints.length * MIN_CELL_WIDTH * fontScale <= cardContentWidth;
  return (
    <Row testID="checkpoints" gap="xs" wrap>
      {checkpoints.map((checkpoint, index) => (
        <Column
          key={checkpoint.secondsLeft}
          accessible
          role="img"
          aria-label={`${index === nextIndex ? 'Next: ' : ''}${describeCheckpoint(checkpoint)}`}
          gap="none"
          style={[
            styles.cell,
            !fitsOneRow && styles.halfCell,
            index === nextIndex && styles.nextCell,
          ]}
        >
          <Text variant="captionBold" color="textBody">
            {checkpoint.kind === 'sweep'
              ? 'Sweep'
              : `Q${checkpoint.questionCount}`}
          </Text>
          <Text variant="cardTitle" color="heading">
            {formatClock(checkpoint.secondsLeft)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.quietFill,
    backgroundColor: colors.quietFill,
  },
  halfCell: { flexBasis: '45%' },
  nextCell: {
    borderColor: colors.selected,
    backgroundColor: colors.selectedFill,
  },
}));
