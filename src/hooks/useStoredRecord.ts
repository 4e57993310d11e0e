import { useEffect, useState } from 'react';

export type LoadResult<Value> =
  { status: 'loading' | 'failed' } | { status: 'loaded'; value: Value };

/** Loads the record `id`. `load` must be stable, and resolves to null if the record is unreadable. */
export function useStoredRecord<Id, Value>(
  load: (id: Id) => Promise<Value | null>,
  id: Id,
): LoadResult<Value> {
  const [result, setResult] = useState<LoadResult<Value>>({
    status: 'loading',
  });
  useEffect(() => {
    load(id).then(
      value =>
        setResult(
          value === null ? { status: 'failed' } : { status: 'loaded', value },
        ),
      () => setResult({ status: 'failed' }),
    );
  }, [load, id]);
  return result;
}
