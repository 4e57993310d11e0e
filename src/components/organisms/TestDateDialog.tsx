import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
// Metro's inline requires defer evaluating this large package until the dialog first renders.
import DateTimePicker, {
  type CalendarComponents,
} from 'react-native-ui-datepicker';
import { ChevronLeftIcon, ChevronRightIcon } from '../../config/icons';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useStores } from '../../context/StoresContext';
import { useSettings, useToday } from '../../hooks/useStoreState';
import { getNextTestSeasonDate } from '../../modules/schedule/testDate';
import {
  colors,
  MAX_FIXED_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../theme';
import { formatDate } from '../../utils/format';
import { toLocalDate } from '../../utils/time';
import { Text } from '../atoms/Text';
import { Dialog } from '../molecules/Dialog';

const MONDAY = 1;

const CALENDAR_COMPONENTS: CalendarComponents = {
  IconPrev: <ChevronLeftIcon color={colors.navy} />,
  IconNext: <ChevronRightIcon color={colors.navy} />,
  MonthSelector: ({ text }) => (
    <Text variant="cardTitle" color="navy">
      {text}
    </Text>
  ),
  YearSelector: ({ year }) => (
    <Text variant="cardTitle" color="navy">
      {year}
    </Text>
  ),
  Weekday: weekday => <Text variant="captionBold">{weekday.name.min}</Text>,
  Day: day => <Text color={day.isSelected ? 'white' : 'ink'}>{day.text}</Text>,
};

export function TestDateDialog({ onClose }: { onClose(): void }) {
  const { updateSettings } = useStores().settings;
  const testDate = useSettings(settings => settings.testDate);
  const today = useToday();
  const upcomingDate = testDate !== null && testDate >= today ? testDate : null;
  const [selectedDate, setSelectedDate] = useState(upcomingDate);
  const initialDate = dayjs(upcomingDate ?? getNextTestSeasonDate(today));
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

const calendarStyles = {
  button_prev: arrowStyle,
  button_next: arrowStyle,
  selected: { borderRadius: radii.pill, backgroundColor: colors.navy },
  disabled: { opacity: 0.3 },
};

// The negative margin widens the seven columns into the dialog's padding.
const styles = StyleSheet.create({
  calendar: { marginHorizontal: -spacing.md },
});
