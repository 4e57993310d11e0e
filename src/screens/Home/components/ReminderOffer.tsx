import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Flex';
import { IconTile } from '../../../components/atoms/IconTile';
import { ListRow } from '../../../components/molecules/ListRow';
import { BellIcon } from '../../../config/icons';
import { useStores } from '../../../context/StoresContext';
import { usePracticeContext } from '../../../hooks/usePractice';
import { shouldOfferReminder } from '../../../modules/schedule/reminderTimes';

export function ReminderOffer() {
  const { setReminderOn } = useStores().reminder;
  const context = usePracticeContext();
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
            onPress={() => setReminderOn(false)}
          />
          <Button
            label="Remind me"
            tone="selected"
            shape="inline"
            onPress={() => setReminderOn(true)}
          />
        </Row>
      </Card>
    )
  );
}
