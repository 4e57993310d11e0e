import { StyleSheet } from 'react-native';
import { Row } from '../../../components/atoms/Flex';
import { Pill } from '../../../components/molecules/PillGroup';
import { formatWeekday, WEEKDAYS } from '../../../config/planPhrases';

interface Props {
  label: string;
  weekdays: readonly number[];
  isDisabled?(weekday: number): boolean;
  onToggle(weekday: number): void;
}

export function WeekdayPicker({
  label,
  weekdays,
  isDisabled,
  onToggle,
}: Props) {
  return (
    <Row role="group" aria-label={label} gap="xs" wrap>
      {WEEKDAYS.map(weekday => (
        <Pill
          key={weekday}
          role="checkbox"
          aria-label={formatWeekday(weekday, 'dddd')}
          label={formatWeekday(weekday, 'ddd')}
          isSelected={weekdays.includes(weekday)}
          disabled={isDisabled?.(weekday)}
          onPress={() => onToggle(weekday)}
          style={styles.pill}
        />
      ))}
    </Row>
  );
}

// Seven targets of 44 points do not fit one row of a small phone, so a row holds four.
const styles = StyleSheet.create({ pill: { flexGrow: 0, minWidth: '23.5%' } });
