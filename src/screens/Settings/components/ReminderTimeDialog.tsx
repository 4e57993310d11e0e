import { useState } from 'react';
import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { Dialog } from '../../../components/molecules/Dialog';
import { PillGroup } from '../../../components/molecules/PillGroup';
import { createRange, splitIntoChunks } from '../../../utils/collections';

const HOURS_PER_ROW = 4;
const HOUR_OPTIONS = createRange(0, 24)
  .map(hour => String(hour).padStart(2, '0'))
  .map(value => ({ value, label: value }));
const MINUTE_OPTIONS = ['00', '15', '30', '45'].map(value => ({
  value,
  label: `:${value}`,
}));

interface Props {
  /** HH:mm */
  time: string;
  onChange(time: string): void;
  onClose(): void;
}

export function ReminderTimeDialog({ time, onChange, onClose }: Props) {
  const [[hour, minute], setTimeParts] = useState(time.split(':'));
  return (
    <Dialog
      title={`Remind me at ${hour}:${minute}`}
      confirmLabel="Save time"
      onConfirm={() => onChange(`${hour}:${minute}`)}
      onClose={onClose}
    >
      <Text variant="label">Hour</Text>
      <Column gap="xs">
        {splitIntoChunks(HOUR_OPTIONS, HOURS_PER_ROW).map(options => (
          <PillGroup
            key={options[0].value}
            label={`Hours from ${options[0].value}`}
            options={options}
            value={hour}
            onChange={value => setTimeParts([value, minute])}
          />
        ))}
      </Column>
      <Text variant="label">Minutes</Text>
      <PillGroup
        label="Minutes"
        options={MINUTE_OPTIONS}
        value={minute}
        onChange={value => setTimeParts([hour, value])}
      />
    </Dialog>
  );
}
