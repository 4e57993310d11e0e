import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { LogOutIcon } from '../../../config/icons';
import { describeLeaving } from '../../../config/sessionEndings';
import { useBackInterceptor } from '../../../hooks/useBackInterceptor';
import {
  useSessionState,
  useStatus,
  useToday,
} from '../../../hooks/useStoreState';
import { getRules } from '../../../modules/exam/sessionKinds';
import { BulletList } from '../../molecules/BulletList';
import { Dialog } from '../../molecules/Dialog';

function LeaveDialog({ onClose }: { onClose(): void }) {
  const navigation = useNavigation();
  const today = useToday();
  const isWriteFailing = useStatus(status => status.isWriteFailing);
  const session = useSessionState(state => state.session);
  const noun = getRules(session).player;
  return (
    <Dialog
      icon={LogOutIcon}
      title={`Leave this ${noun}?`}
      secondaryLabel="Stay"
      confirmLabel={`Leave ${noun}`}
      onConfirm={() => navigation.dispatch(StackActions.popToTop())}
      onClose={onClose}
    >
      <BulletList items={describeLeaving(session, today, isWriteFailing)} />
    </Dialog>
  );
}

/** Asks before the Leave button or Android's Back closes a player. */
export function LeaveGuard() {
  const [isAsking, setIsAsking] = useState(false);
  const isInProgress = useSessionState(
    state => state.session.status === 'inProgress',
  );
  useBackInterceptor(() => setIsAsking(true));
  return (
    isAsking &&
    isInProgress && <LeaveDialog onClose={() => setIsAsking(false)} />
  );
}
