import { useState } from 'react';
import { TrashIcon } from '../../../config/icons';
import { useStores } from '../../../context/StoresContext';
import { Button } from '../../atoms/Button';
import { Banner } from '../../molecules/Banner';
import { ResetDialog } from './ResetDialog';

/** Asks for confirmation, then resets. `onReset` is called only once the records have left storage. */
export function ResetButton({ onReset }: { onReset(): void }) {
  const { resetAllProgress, logger } = useStores();
  const [status, setStatus] = useState<
    'idle' | 'confirming' | 'resetting' | 'failed'
  >('idle');
  const isResetting = status === 'resetting';

  function handleConfirm(isForNewUser: boolean) {
    setStatus('resetting');
    resetAllProgress({ isForNewUser }).then(
      () => {
        setStatus('idle');
        onReset();
      },
      error => {
        logger.logError('Resetting all progress failed', error);
        setStatus('failed');
      },
    );
  }

  return (
    <>
      {status === 'failed' && (
        <Banner
          tone="danger"
          message="The reset didn’t finish. Try again, and restart your phone if it keeps failing."
        />
      )}
      <Button
        label={isResetting ? 'Resetting' : 'Reset all progress'}
        icon={TrashIcon}
        tone="danger"
        isLoading={isResetting}
        disabled={isResetting}
        onPress={() => setStatus('confirming')}
      />
      {status === 'confirming' && (
        <ResetDialog
          onConfirm={handleConfirm}
          onClose={() => setStatus('idle')}
        />
      )}
    </>
  );
}
