import { act, renderHook } from '@testing-library/react-native';
import { createLocalLogger } from '../../dev/services/localLogger';
import { StoresContext } from '../context/StoresContext';
import { useStoredRecord } from './useStoredRecord';

const STORES = { logger: createLocalLogger() };

function StoresProvider({ children }) {
  return <StoresContext value={STORES}>{children}</StoresContext>;
}

test('a slow load of an earlier id does not replace the current record', async () => {
  const resolversById = {};
  const loadRecord = id =>
    new Promise(resolve => (resolversById[id] = resolve));
  const { result, rerender } = renderHook(
    id => useStoredRecord(loadRecord, id),
    {
      initialProps: 'earlier',
      wrapper: StoresProvider,
    },
  );
  rerender('current');

  await act(async () => resolversById.current('current record'));
  await act(async () => resolversById.earlier('earlier record'));

  expect(result.current).toEqual({ status: 'loaded', value: 'current record' });
});
