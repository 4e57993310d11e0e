import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Dialog } from '../../../components/molecules/Dialog';
import { LogOutIcon } from '../../../config/icons';
import { useStores } from '../../../context/StoresContext';
import { useBackInterceptor } from '../../../hooks/useBackInterceptor';
import type { PacerRun } from '../../../modules/pacer/records';
import { hasBegun } from '../../../modules/pacer/run';

/** Asks before the Back button or Android's Back closes the pacer. */
export function PacerLeaveGuard({ run }: { run: PacerRun }) {
  const navigation = useNavigation();
  const { dispatchEvent, discardRun } = useStores().pacer;
  const [isAsking, setIsAsking] = useState(false);
  useBackInterceptor(() => setIsAsking(true));
  return (
    isAsking && (
      <Dialog
        icon={LogOutIcon}
        title="Leave the pacer?"
        message="Its clock can keep running, and you can come back from Home. It vibrates only while it is on screen."
        secondaryLabel="Stop it"
        confirmLabel="Leave it running"
        onSecondary={() =>
          hasBegun(run) ? dispatchEvent({ type: 'stop' }) : discardRun()
        }
        onConfirm={() => navigation.dispatch(StackActions.popToTop())}
        onClose={() => setIsAsking(false)}
      />
    )
  );
}
