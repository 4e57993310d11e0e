import { useEffect, useState } from 'react';

export type LoadResult<Value> =
  { status: 'loading' | 'failed' } | { status: 'loaded'; value: Value };

/** Loads one session's record. `load` must be stable, and resolves to null if the record is unreadable. */
export function useStoredRecord<Value>(
  load: (sessionId: string) => Promise<Value | null>,
  sessionId: string,
): LoadResult<Value> {
  const [result, setResult] = useState<LoadResult<Value>>({
    status: 'loading',
  });
  useEffect(() => {
    load(sessionId).then(
      value =>
        setResult(
          value === null ? { status: 'failed' } : { status: 'loaded', value },
        ),
      () => setResult({ status: 'failed' }),
    );
  }, [load, sessionId]);
  return result;
}
