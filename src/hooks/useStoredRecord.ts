import { useEffect, useState } from 'react';
import { useStores } from '../context/StoresContext';

export type LoadResult<Value> =
  { status: 'loading' | 'failed' } | { status: 'loaded'; value: Value };

/** Loads the record `id`. `load` must be stable, and resolves to null if the record is unreadable. */
export function useStoredRecord<Id, Value>(
  load: (id: Id) => Promise<Value | null>,
  id: Id,
): LoadResult<Value> {
  const { logger } = useStores();
  const [result, setResult] = useState<LoadResult<Value>>({
    status: 'loading',
  });
  useEffect(() => {
    let isCurrent = true;
    load(id)
      .catch(error => {
        logger.logError(`Loading record ${JSON.stringify(id)} failed`, error);
        return null;
      })
      .then(value => {
        if (isCurrent) {
          setResult(
            value === null ? { status: 'failed' } : { status: 'loaded', value },
          );
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [load, logger, id]);
  return result;
}
