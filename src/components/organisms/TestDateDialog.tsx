import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
// Metro's inline requires defer evaluating this large package until the dialog first renders.
import DateTimePicker, {
  type CalendarComponents,
} from 'react-native-ui-datepicker';
import {
  ChevronLeftIcon,
  ChevronRightIcon,
  type Icon,
} from '../../config/icons';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useStores } from '../../context/StoresContext';
import { usePracticeContext } from '../../hooks/usePractice';
import { getOpeningMonth } from '../../modules/schedule/testDate';
import { getComingTestDate } from '../../modules/studyPlan/days';
import {
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { formatDate } from '../../utils/format';
import { toLocalDate } from '../../utils/time';
import { Text } from '../atoms/Text';
import { Dialog } from '../molecules/Dialog';

const MONDAY = 1;

function MonthArrow({ icon: ArrowIcon }: { icon: Icon }) {
  return <ArrowIcon color={useTheme().colors.action} />;
}

const CALENDAR_COMPONENTS: CalendarComponents = {
  IconPrev: <MonthArrow icon={ChevronLeftIcon} />,
  IconNext: <MonthArrow icon={ChevronRightIcon} />,
  MonthSelector: ({ text }) => (
    <Text variant="cardTitle" color="heading">
      {text}
    </Text>
  ),
  YearSelector: ({ year }) => (
    <Text variant="cardTitle" color="heading">
      {year}
    </Text>
  ),
  Weekday: weekday => <Text variant="captionBold">{weekday.name.min}</Text>,
  Day: day => (
    <Text color={day.isSelected ? 'onPrimary' : 'text'}>{day.text}</Text>
  ),
};

export function TestDateDialog({ onClose }: { onClose(): void }) {
  const { updateSettings } = useStores().settings;
  const context = usePracticeContext();
  const { settings, today } = context;
  const calendarStyles = useCalendarStyles();
  const upcomingDate = getComingTestDate(context);
  const [selectedDate, setSelectedDate] = useState(upcomingDate);
  const initialDate = dayjs(
    upcomingDate ?? getOpeningMonth(settings.region, today),
  );
  return (
    <Dialog
      title={selectedDate ? formatDate(selectedDate) : 'When is your test?'}
      confirmLabel="Save date"
      isConfirmDisabled={selectedDate === null}
      onConfirm={() => updateSettings({ testDate: selectedDate })}
      onClose={onClose}
    >
      <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
        <DateTimePicker
          mode="single"
          date={selectedDate ?? undefined}
          minDate={today}
          month={initialDate.month()}
          year={initialDate.year()}
          firstDayOfWeek={MONDAY}
          disableMonthPicker
          disableYearPicker
          onChange={({ date }) => setSelectedDate(toLocalDate(date))}
          components={CALENDAR_COMPONENTS}
          style={styles.calendar}
          styles={calendarStyles}
        />
      </MaxFontScaleContext>
    </Dialog>
  );
}

const arrowStyle = {
  width: sizes.touchTarget,
  height: sizes.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

const useCalendarStyles = createThemedStyles(({ colors }) => ({
  button_prev: arrowStyle,
  button_next: arrowStyle,
  selected: { borderRadius: radii.pill, backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
}));

// The negative margin widens the seven columns into the dialog's padding.
const styles = StyleSheet.create({
  calendar: { marginHorizontal: -spacing.md },
});
