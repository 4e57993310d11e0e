import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Dialog } from '../../../components/molecules/Dialog';
import { LogOutIcon } from '../../../config/icons';
import { useStores } from '../../../context/StoresContext';
import { useBackInterceptor } from '../../../hooks/useBackInterceptor';

/** Pauses the round and asks, before the Leave button or Android's Back closes it. */
export function LeaveRoundGuard() {
  const navigation = useNavigation();
  const { pauseRound, resumeRound } = useStores().round;
  const [isAsking, setIsAsking] = useState(false);

  useBackInterceptor(() => {
    pauseRound();
    setIsAsking(true);
  });

  function closeDialog(): void {
    setIsAsking(false);
    resumeRound();
  }

  return (
    isAsking && (
      <Dialog
        icon={LogOutIcon}
        title="Leave this round?"
        message="The clock has stopped. A round that you leave gets no score, and your level stays as it is."
        secondaryLabel="Keep playing"
        confirmLabel="Leave round"
        onConfirm={() => navigation.dispatch(StackActions.pop())}
        onClose={closeDialog}
      />
    )
  );
}
