import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { IconTile } from '../../../components/atoms/IconTile';
import { ListRow } from '../../../components/molecules/ListRow';
import { SwitchRow } from '../../../components/molecules/SwitchRow';
import { BellIcon, ClockIcon } from '../../../config/icons';
import { useStores } from '../../../context/StoresContext';
import { useSettings } from '../../../hooks/useStoreState';
import type { ReminderStatus } from '../../../store/reminderStore';
import { ReminderTimeDialog } from './ReminderTimeDialog';

const STATUS_TEXTS: Record<ReminderStatus, string> = {
  off: 'Off',
  scheduled: 'Not on rest days, or once your day is done',
  blocked: 'Notifications are blocked for Pacemark',
  finished: 'None left before your test date',
  failed: 'Couldn’t be scheduled. Turn it off and on to try again.',
};

export function ReminderCard() {
  const { reminder, settings } = useStores();
  const status = useStore(reminder, state => state.status);
  const reminderOn = useSettings(state => state.reminderOn);
  const reminderTime = useSettings(state => state.reminderTime);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Card title="Reminder">
      <SwitchRow
        leading={<IconTile icon={BellIcon} />}
        title="Daily reminder"
        subtitle={STATUS_TEXTS[status]}
        value={reminderOn}
        onChange={reminder.setReminderOn}
      />
      {status === 'blocked' && (
        <Button
          label="Enable in system settings"
          tone="warning"
          onPress={reminder.openSystemSettings}
        />
      )}
      {reminderOn && (
        <ListRow
          leading={<IconTile icon={ClockIcon} />}
          title="Reminder time"
          subtitle={reminderTime}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <ReminderTimeDialog
          time={reminderTime}
          onChange={time => settings.updateSettings({ reminderTime: time })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
