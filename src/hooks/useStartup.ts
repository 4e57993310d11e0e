import { useEffect, useState } from 'react';
import type { Stores } from '../store';

/** Loads the stores, then keeps them in sync with the device while the app is mounted. */
export function useStartup(stores: Stores) {
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>(
    'loading',
  );

  useEffect(() => {
    if (status === 'loading') {
      stores.loadStores().then(
        () => setStatus('ready'),
        () => setStatus('failed'),
      );
    }
    return status === 'ready' ? stores.startSync() : undefined;
  }, [stores, status]);

  return { status, retryStartup: () => setStatus('loading') };
}
