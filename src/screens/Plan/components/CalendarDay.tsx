import dayjs from 'dayjs';
import { compact } from 'es-toolkit';
import { View } from 'react-native';
import type { ChipProps } from '../../../components/atoms/Chip';
import { Text } from '../../../components/atoms/Text';
import { CheckIcon, FileTextIcon, FlagIcon } from '../../../config/icons';
import { createThemedStyles, radii, tones, useTheme } from '../../../theme';

const ICON_SIZE = 11;

export const DAY_MARKS = {
  practised: { label: 'Practised', tone: 'dayPractised', icon: CheckIcon },
  paper: { label: 'Paper', tone: 'dayPlanned', icon: FileTextIcon },
  test: { label: 'Your test', tone: 'dayOfTest', icon: FlagIcon },
} satisfies Record<string, ChipProps>;

interface Props {
  date: string;
  isToday: boolean;
  mark: Required<ChipProps> | null;
}

export function CalendarDay({ date, isToday, mark }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = mark && tones[mark.tone];
  const day = dayjs(date);
  return (
    <View
      accessible
      role="img"
      aria-label={compact([
        day.format('D MMMM'),
        isToday && 'today',
        mark?.label,
      ]).join(', ')}
      style={[
        styles.day,
        tone && { backgroundColor: colors[tone.background] },
        isToday && styles.today,
      ]}
    >
      <Text variant="captionBold" color={tone?.foreground ?? 'textBody'}>
        {day.format(day.date() === 1 ? 'MMM' : 'D')}
      </Text>
      {mark && tone && (
        <mark.icon size={ICON_SIZE} color={colors[tone.foreground]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    flex: 1,
    minHeight: 44,
    borderWidth: 2,
    borderColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  today: { borderColor: colors.todayOutline },
}));
