import { chunk, compact } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { Row } from '../../../components/atoms/Flex';
import { IconButton } from '../../../components/atoms/IconButton';
import { Text } from '../../../components/atoms/Text';
import { ChevronLeftIcon, ChevronRightIcon } from '../../../config/icons';
import { formatWeekday, WEEKDAYS } from '../../../config/planPhrases';
import { MaxFontScaleContext } from '../../../context/MaxFontScaleContext';
import { useSettings, useToday } from '../../../hooks/useStoreState';
import { usePracticeLog } from '../../../hooks/useStudyPlan';
import { getPractisedDates } from '../../../modules/studyPlan/practiceLog';
import { MAX_FIXED_FONT_SCALE, sizes, spacing } from '../../../theme';
import { formatDayAndMonth } from '../../../utils/format';
import { WEEK_DAY_COUNT } from '../../../utils/time';
import { getCalendarPage } from '../calendar';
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
  const [pageIndex, setPageIndex] = useState(0);
  const page = getCalendarPage(
    pageIndex,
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
    <Card title="Calendar" gap="none">
      <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
        <Row gap="none">
          <View style={styles.arrow}>
            {page.hasPrevious && (
              <IconButton
                icon={ChevronLeftIcon}
                label="Earlier weeks"
                onPress={() => setPageIndex(pageIndex - 1)}
              />
            )}
          </View>
          <Text variant="label" color="heading" isCentred fill>
            {[page.firstDate, page.lastDate]
              .map(formatDayAndMonth)
              .join(' to ')}
          </Text>
          <View style={styles.arrow}>
            {page.hasNext && (
              <IconButton
                icon={ChevronRightIcon}
                label="Later weeks"
                onPress={() => setPageIndex(pageIndex + 1)}
              />
            )}
          </View>
        </Row>
        <Row gap="none" aria-hidden>
          {WEEKDAYS.map(weekday => (
            <Text key={weekday} variant="caption" isCentred fill>
              {formatWeekday(weekday, 'dd')}
            </Text>
          ))}
        </Row>
        {chunk(page.dates, WEEK_DAY_COUNT).map(week => (
          <Row key={week[0]} gap="none">
            {week.map(date => (
              <CalendarDay
                key={date}
                date={date}
                isToday={date === today}
                mark={findMark(date)}
              />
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
