import { useEffect } from 'react';
import { Text } from '../components/atoms/Text';
import { Dialog } from '../components/molecules/Dialog';
import { TimerIcon } from '../config/icons';
import { getSessionTitle } from '../config/labels';
import { describeEndingNow } from '../config/sessionEndings';
import { useSessionState } from '../hooks/useStoreState';

interface Props {
  onResume(): void;
  onEnd(): void;
  onClose(): void;
}

/** Asks what to do with the session in progress before another starts. Closes if that session ends first. */
export function ConflictDialog({ onResume, onEnd, onClose }: Props) {
  const title = useSessionState(state => getSessionTitle(state.session));
  const isFreeSprint = useSessionState(state => state.session.isFreeSprint);
  const hasEnded = useSessionState(
    state => state.session.status !== 'inProgress',
  );
  const consequence = useSessionState(describeEndingNow);

  useEffect(() => {
    if (hasEnded) {
      onClose();
    }
  }, [hasEnded, onClose]);

  return (
    <Dialog
      icon={TimerIcon}
      title={`${isFreeSprint ? 'Your free sprint' : `“${title}”`} is in progress`}
      secondaryLabel={isFreeSprint ? 'Set it aside' : 'End it now'}
      confirmLabel="Resume it"
      onSecondary={onEnd}
      onConfirm={onResume}
      onClose={onClose}
    >
      <Text color="text" isCentred>
        {`Resume it, or ${isFreeSprint ? 'set it aside' : 'end it now'} to start the new one.`}
      </Text>
      <Text isCentred>{consequence}</Text>
    </Dialog>
  );
}
