import dayjs from 'dayjs';
import type { PropsWithChildren } from 'react';
import { Column, Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { useLayout } from '../../../hooks/useLayout';
import { useToday } from '../../../hooks/useStoreState';
import { createThemedStyles, spacing } from '../../../theme';
import { attachUnit, formatDayAndMonth } from '../../../utils/format';

const DATE_WIDTH = 52;

interface Props extends PropsWithChildren {
  date: string;
  minutes: number;
  testID: string;
}

/** With large text, the date, `children` and the minutes are stacked. */
export function DatedRow({ date, minutes, testID, children }: Props) {
  const styles = useStyles();
  const { isTextLarge, fontScale } = useLayout();
  const isToday = date === useToday();
  const [Outer, DateGroup] = isTextLarge ? [Column, Row] : [Row, Column];
  return (
    <Outer
      testID={testID}
      accessible
      gap={isTextLarge ? 'none' : 'sm'}
      style={styles.row}
    >
      <DateGroup
        gap={isTextLarge ? 'sm' : 'none'}
        style={{ minWidth: DATE_WIDTH * fontScale }}
      >
        <Text variant="label" color="heading">
          {isToday ? 'Today' : dayjs(date).format('ddd')}
        </Text>
        <Text variant="caption">{formatDayAndMonth(date)}</Text>
      </DateGroup>
      <Column gap="none" fill={!isTextLarge}>
        {children}
      </Column>
      {minutes > 0 && (
        <Text variant="captionBold">{attachUnit(minutes, 'min')}</Text>
      )}
    </Outer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
