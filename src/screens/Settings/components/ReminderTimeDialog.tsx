import { range } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { Dialog } from '../../../components/molecules/Dialog';
import { Wheel } from '../../../components/molecules/Wheel';

const toOption = (value: number) => ({ value: String(value).padStart(2, '0') });

const HOUR_OPTIONS = range(24).map(toOption);
const MINUTE_OPTIONS = range(0, 60, 5).map(toOption);

interface Props {
  /** HH:mm */
  time: string;
  onChange(time: string): void;
  onClose(): void;
}

export function ReminderTimeDialog({ time, onChange, onClose }: Props) {
  const [initialHour, initialMinute] = time.split(':');
  const [hour, setHour] = useState(initialHour);
  const [minute, setMinute] = useState(initialMinute);
  return (
    <Dialog
      title={`Remind me at ${hour}:${minute}`}
      confirmLabel="Save time"
      isScrollable={false}
      onConfirm={() => onChange(`${hour}:${minute}`)}
      onClose={onClose}
    >
      <Row style={styles.wheels}>
        <Wheel
          label="Hour"
          options={HOUR_OPTIONS}
          value={hour}
          onChange={setHour}
        />
        <Text aria-hidden variant="digits">
          :
        </Text>
        <Wheel
          label="Minutes"
          options={MINUTE_OPTIONS}
          value={minute}
          onChange={setMinute}
        />
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({ wheels: { justifyContent: 'center' } });
