import { compact } from 'es-toolkit';
import { View } from 'react-native';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { getOutcomeChip } from '../../../components/organisms/question/resultText';
import { BAR_STATUSES } from '../../../components/organisms/timeBars/StatusBadge';
import { FlagIcon } from '../../../config/icons';
import type { GradedResponse } from '../../../modules/exam/grading';
import { wasFlagged } from '../../../modules/mistakes/reviewFilters';
import {
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  outcomeTones,
  radii,
  tones,
  useTheme,
} from '../../../theme';

interface Props {
  result: GradedResponse;
  width: number;
  isCurrent: boolean;
  onPress(): void;
}

export function MapCell({ result, width, isCurrent, onPress }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[outcomeTones[result.outcome]];
  const OutcomeIcon = BAR_STATUSES[result.outcome].icon;
  const labelParts = [
    `${result.sectionId} question ${result.number}`,
    getOutcomeChip(result.response).label,
    wasFlagged(result) && 'Flagged',
    isCurrent && 'Current',
  ];
  return (
    <Touchable
      aria-label={compact(labelParts).join(', ')}
      onPress={onPress}
      style={[
        styles.cell,
        { width, backgroundColor: colors[background] },
        isCurrent && styles.current,
      ]}
    >
      <Text
        variant="label"
        color={foreground}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {result.number}
      </Text>
      <OutcomeIcon size={12} strokeWidth={3} color={colors[foreground]} />
      {wasFlagged(result) && (
        <View style={styles.flag}>
          <FlagIcon size={10} color={colors.selected} fill={colors.selected} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { minHeight: 48, alignItems: 'center', borderRadius: radii.md },
  current: { borderWidth: 2, borderColor: colors.selected },
  flag: { position: 'absolute', top: 3, right: 3 },
}));
