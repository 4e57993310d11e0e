import { CircleAlertIcon } from '../../config/icons';
import { LoadingMessage, Message } from '../molecules/Message';
import { Screen } from './Screen';

const SESSION_FAILURE = {
  title: 'This session couldn’t be opened',
  text: 'Go back and try again. If it still fails, you can delete it from Progress. Your other sessions are safe.',
};

/** Shown in place of a screen whose stored record is loading or unreadable. */
export function PendingRecordScreen({
  title,
  status,
  failure = SESSION_FAILURE,
}: {
  title: string;
  status: 'loading' | 'failed';
  failure?: typeof SESSION_FAILURE;
}) {
  return (
    <Screen title={title}>
      {status === 'loading' ? (
        <LoadingMessage label="Loading" />
      ) : (
        <Message icon={CircleAlertIcon} {...failure} />
      )}
    </Screen>
  );
}
