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
    load(id).then(
      value =>
        setResult(
          value === null ? { status: 'failed' } : { status: 'loaded', value },
        ),
      error => {
        logger.logError(`Loading record "${id}" failed`, error);
        setResult({ status: 'failed' });
      },
    );
  }, [load, logger, id]);
  return result;
}
