import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OUTCOMES } from '../../../modules/exam/grading';
import { spacing } from '../../../theme';
import { Column, Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { getAxisSeconds, type QuestionTime, splitIntoPages } from './barLayout';
import { BarRow, useBarStyles } from './BarRow';
import { PageTabs } from './PageTabs';
import { BAR_STATUSES, type BarStatus, StatusBadge } from './StatusBadge';

interface Props {
  width: number;
  /** At least one, in order. */
  bars: readonly QuestionTime[];
  /** Marks the range from half of each target to the whole. */
  hasWindow?: boolean;
  /** The number of the question whose page is shown first. */
  initialNumber?: number;
}

function LegendItem({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Row gap="xs">
      {children}
      <Text variant="caption" color="text">
        {label}
      </Text>
    </Row>
  );
}

function Legend({ bars, hasWindow }: Pick<Props, 'bars' | 'hasWindow'>) {
  const barStyles = useBarStyles();
  const statuses: BarStatus[] = OUTCOMES.filter(outcome =>
    bars.some(bar => bar.outcome === outcome),
  );
  if (bars.some(bar => bar.isParked)) {
    statuses.push('parked');
  }
  return (
    <Row aria-hidden gap="xs" wrap style={styles.legend}>
      <LegendItem label="Target">
        <View style={barStyles.target} />
      </LegendItem>
      {hasWindow && (
        <LegendItem label="Window">
          <View style={barStyles.window} />
        </LegendItem>
      )}
      {statuses.map(status => (
        <LegendItem key={status} label={BAR_STATUSES[status].name}>
          <StatusBadge status={status} />
        </LegendItem>
      ))}
    </Row>
  );
}

/** One bar for each question: the time spent against its target. A long list is paged under an overview. */
export function TimeBars({
  width,
  bars,
  hasWindow = false,
  initialNumber = bars[0].number,
}: Props) {
  // A number is kept, not a page index, because a change of `width` changes the pages.
  const [shownNumber, setShownNumber] = useState(initialNumber);
  const pages = splitIntoPages(bars, width);
  const pageIndex = pages.findIndex(page =>
    page.some(bar => bar.number === shownNumber),
  );
  const axisSeconds = getAxisSeconds(bars);
  return (
    <Column gap="compact">
      <Legend bars={bars} hasWindow={hasWindow} />
      {pages.length > 1 && (
        <PageTabs
          pages={pages}
          pageIndex={pageIndex}
          width={width}
          axisSeconds={axisSeconds}
          onChange={index => setShownNumber(pages[index][0].number)}
        />
      )}
      <View>
        {pages[pageIndex].map(bar => (
          <BarRow
            key={bar.number}
            bar={bar}
            axisSeconds={axisSeconds}
            hasWindow={hasWindow}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ legend: { columnGap: spacing.compact } });
