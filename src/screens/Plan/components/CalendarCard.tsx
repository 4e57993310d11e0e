import dayjs from 'dayjs';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { Column, Row } from '../../../components/atoms/Flex';
import { IconButton } from '../../../components/atoms/IconButton';
import { Text } from '../../../components/atoms/Text';
import { ChevronLeftIcon, ChevronRightIcon } from '../../../config/icons';
import { formatWeekday, WEEKDAYS } from '../../../config/planPhrases';
import { MaxFontScaleContext } from '../../../context/MaxFontScaleContext';
import { useSettings, useToday } from '../../../hooks/useStoreState';
import { usePracticeLog } from '../../../hooks/useStudyPlan';
import { getPractisedDates } from '../../../modules/studyPlan/practiceLog';
import { MAX_FIXED_FONT_SCALE, sizes, spacing } from '../../../theme';
import { getMonthRange, listWeeks, shiftMonth } from '../calendar';
import { CalendarDay, DAY_MARKS } from './CalendarDay';

/** A day without practice has no mark, and nothing counts a run of days. */
export function CalendarCard({
  paperDates,
}: {
  paperDates: readonly string[];
}) {
  const today = useToday();
  const testDate = useSettings(settings => settings.testDate);
  const practisedDates = getPractisedDates(usePracticeLog());
  const [monthOffset, setMonthOffset] = useState(0);
  const month = shiftMonth(today, monthOffset);
  const { firstMonth, lastMonth } = getMonthRange(
    compact([...practisedDates, ...paperDates, testDate]),
    today,
  );

  function findMark(date: string) {
    if (date === testDate) {
      return DAY_MARKS.test;
    }
    if (practisedDates.has(date)) {
      return DAY_MARKS.practised;
    }
    return paperDates.includes(date) ? DAY_MARKS.paper : null;
  }

  return (
    <Card testID="calendar" title="Days practised" gap="xs">
      <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
        <Row gap="none">
          <View style={styles.arrow}>
            {month > firstMonth && (
              <IconButton
                icon={ChevronLeftIcon}
                label="Previous month"
                onPress={() => setMonthOffset(monthOffset - 1)}
              />
            )}
          </View>
          <Text variant="label" color="heading" isCentred fill>
            {dayjs(month).format('MMMM YYYY')}
          </Text>
          <View style={styles.arrow}>
            {month < lastMonth && (
              <IconButton
                icon={ChevronRightIcon}
                label="Next month"
                onPress={() => setMonthOffset(monthOffset + 1)}
              />
            )}
          </View>
        </Row>
        <Row gap="xs" aria-hidden>
          {WEEKDAYS.map(weekday => (
            <Text key={weekday} variant="caption" isCentred fill>
              {formatWeekday(weekday, 'dd')}
            </Text>
          ))}
        </Row>
        {listWeeks(month).map((week, weekIndex) => (
          <Row key={weekIndex} gap="xs">
            {week.map((date, columnIndex) => (
              <Column key={columnIndex} fill>
                {date && (
                  <CalendarDay
                    date={date}
                    isToday={date === today}
                    mark={findMark(date)}
                  />
                )}
              </Column>
            ))}
          </Row>
        ))}
        <Row wrap style={styles.legend}>
          {Object.values(DAY_MARKS).map(mark => (
            <Chip key={mark.label} {...mark} />
          ))}
        </Row>
      </MaxFontScaleContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  arrow: { width: sizes.touchTarget, height: sizes.touchTarget },
  legend: { justifyContent: 'center', paddingTop: spacing.sm },
});
