import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { NewerFormatError } from '../services/storage/formatVersion';
import type { Stores } from '../store';

type LoadStatus = 'loading' | 'ready' | 'updateRequired' | 'failed';

interface Startup {
  status: LoadStatus | 'upgrading';
  retryStartup(): void;
}

/** Loads the stores, then keeps them in sync with the device while the app is mounted. */
export function useStartup(stores: Stores): Startup {
  const [status, setStatus] = useState<LoadStatus>('loading');
  const hasUpgrade = useStore(
    stores.status,
    ({ upgradeFraction }) => upgradeFraction !== null,
  );

  useEffect(() => {
    if (status === 'loading') {
      stores.loadStores().then(
        () => setStatus('ready'),
        error => {
          stores.logger.logError('Loading the stores failed', error);
          setStatus(
            error instanceof NewerFormatError ? 'updateRequired' : 'failed',
          );
        },
      );
    }
    return status === 'ready' ? stores.startSync() : undefined;
  }, [stores, status]);

  return {
    status: status === 'loading' && hasUpgrade ? 'upgrading' : status,
    retryStartup: () => setStatus('loading'),
  };
}
