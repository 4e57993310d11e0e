import { CircleAlertIcon } from '../../config/icons';
import { LoadingMessage, Message } from '../molecules/Message';
import { Screen } from './Screen';

/** Shown in place of a screen whose stored session is loading or unreadable. */
export function PendingRecordScreen({
  title,
  status,
}: {
  title: string;
  status: 'loading' | 'failed';
}) {
  return (
    <Screen title={title}>
      {status === 'loading' ? (
        <LoadingMessage label="Loading" />
      ) : (
        <Message
          icon={CircleAlertIcon}
          title="This session couldn’t be opened"
          text="Go back and try again. If it still fails, you can delete it from Progress. Your other sessions are safe."
        />
      )}
    </Screen>
  );
}
