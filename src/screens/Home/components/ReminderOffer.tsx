import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Flex';
import { IconTile } from '../../../components/atoms/IconTile';
import { Banner } from '../../../components/molecules/Banner';
import { ListRow } from '../../../components/molecules/ListRow';
import { BellIcon } from '../../../config/icons';
import { useStores } from '../../../context/StoresContext';
import { usePracticeContext } from '../../../hooks/usePractice';
import { shouldOfferReminder } from '../../../modules/schedule/reminderTimes';

export function ReminderOffer() {
  const { reminder } = useStores();
  const context = usePracticeContext();
  const hasFailed = useStore(
    reminder,
    ({ status }) => status === 'blocked' || status === 'failed',
  );
  const [wasAccepted, setWasAccepted] = useState(false);

  function answerOffer(isAccepted: boolean): void {
    setWasAccepted(isAccepted);
    reminder.setReminderOn(isAccepted);
  }

  if (wasAccepted && hasFailed) {
    return (
      <Banner
        tone="warning"
        message="Your phone did not allow the reminder. You can fix that in Settings."
        onDismiss={() => setWasAccepted(false)}
      />
    );
  }
  return (
    shouldOfferReminder(context) && (
      <Card testID="reminder-offer">
        <ListRow
          leading={<IconTile icon={BellIcon} />}
          title={`A reminder at ${context.settings.reminderTime}?`}
          subtitle="Only on days with something left to do. You can change the time in Settings."
        />
        <Row wrap>
          <Button
            label="No thanks"
            tone="neutral"
            shape="inline"
            onPress={() => answerOffer(false)}
          />
          <Button
            label="Remind me"
            tone="selected"
            shape="inline"
            onPress={() => answerOffer(true)}
          />
        </Row>
      </Card>
    )
  );
}
