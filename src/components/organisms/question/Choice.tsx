import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ArrowRightIcon, CheckIcon, XIcon } from '../../../config/icons';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';

export type SelectHandler = (slot: number, value: number) => void;

export interface ChoiceProps {
  label: string;
  spokenLabel?: string;
  /** The share of the row's width. "fitted" fits the label, and "flexible" also divides what is left. */
  layout: 'row' | 'half' | 'third' | 'flexible' | 'fitted' | 'figure';
  slot: number;
  value: number;
  isSelected: boolean;
  /** Undefined until the key is revealed. */
  isKey?: boolean;
  /** Set on a statement that was left blank, where a green tick would read as a right answer. */
  isSlotBlank?: boolean;
  isRuledOut?: boolean;
  onSelect?: SelectHandler;
  /** Drawn below the label. `spokenLabel` must describe it. */
  figure?: ReactNode;
}

function getVerdict({ isKey, isSelected, isSlotBlank }: ChoiceProps) {
  if (isKey && isSlotBlank) {
    return {
      icon: ArrowRightIcon,
      color: 'warning',
      styleName: 'missed',
      text: 'Correct answer',
    } as const;
  }
  if (isKey) {
    return {
      icon: CheckIcon,
      color: 'good',
      styleName: 'correct',
      text: isSelected ? 'You were right' : 'Correct answer',
    } as const;
  }
  return isKey === false && isSelected
    ? ({
        icon: XIcon,
        color: 'danger',
        styleName: 'wrong',
        text: 'Your answer',
      } as const)
    : null;
}

const Indicator = memo(function IndicatorView({
  isSelected,
}: Pick<ChoiceProps, 'isSelected'>) {
  const styles = useStyles();
  return (
    <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
  );
});

/** One value of one answer slot. */
export const Choice = memo(function ChoiceView(props: ChoiceProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const {
    label,
    spokenLabel = label,
    layout,
    slot,
    value,
    isSelected,
    isRuledOut,
    onSelect,
    figure,
  } = props;
  const verdict = getVerdict(props);
  const status = verdict?.text ?? (isRuledOut && 'Ruled out');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={status ? `${spokenLabel}. ${status}` : spokenLabel}
      disabled={!onSelect}
      onPress={() => onSelect?.(slot, value)}
      style={[
        styles.choice,
        styles[layout],
        isSelected && styles.selected,
        verdict && styles[verdict.styleName],
      ]}
    >
      {verdict ? (
        <verdict.icon size={INDICATOR_SIZE} color={colors[verdict.color]} />
      ) : (
        <Indicator isSelected={isSelected} />
      )}
      <Text color="text" style={styles.label}>
        {isRuledOut ? (
          <Text color="textMuted" style={styles.ruledOut}>
            {label}
          </Text>
        ) : (
          label
        )}
        {verdict && (
          <Text
            variant="captionBold"
            color={verdict.color}
          >{`\n${verdict.text}`}</Text>
        )}
      </Text>
      {figure}
    </Touchable>
  );
});

const INDICATOR_SIZE = 18;

const useStyles = createThemedStyles(({ colors }) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { width: '100%' },
  half: { minWidth: '48.5%' },
  figure: {
    width: '48.5%',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    alignContent: 'space-between',
  },
  third: {
    flexGrow: 1,
    minWidth: '31.4%',
    gap: spacing.xs,
    paddingRight: spacing.xs,
  },
  fitted: { gap: spacing.xs },
  flexible: { flexGrow: 1, gap: spacing.xs },
  selected: {
    borderColor: colors.selected,
    backgroundColor: colors.selectedFill,
  },
  correct: { borderColor: colors.good, backgroundColor: colors.goodFill },
  missed: { borderColor: colors.warning },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerFill },
  indicator: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    borderRadius: INDICATOR_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  selectedIndicator: { borderWidth: 6, borderColor: colors.selected },
  label: { flexShrink: 1 },
  ruledOut: { textDecorationLine: 'line-through' },
}));
