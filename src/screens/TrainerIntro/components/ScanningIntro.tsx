import { delay } from 'es-toolkit';
import { useCallback } from 'react';
import { Banner } from '../../../components/molecules/Banner';
import { useStores } from '../../../context/StoresContext';
import { useStoredRecord } from '../../../hooks/useStoredRecord';
import { useTrainerRecord } from '../../../hooks/useTrainers';
import { getScanningCounts } from '../../../modules/trainers/scanning/generator';
import { describePassageSupply } from '../wording';
import { IntroLayout } from './IntroLayout';

/** Loads the passages after its first paint, and says how many there are. */
export function ScanningIntro() {
  const record = useTrainerRecord('scanning');
  const { loadPassages } = useStores().round;
  // On a phone, a bundled import resolves in a microtask, which would run before the screen mounts.
  const loadAfterMount = useCallback(
    () => delay(0).then(loadPassages),
    [loadPassages],
  );
  const result = useStoredRecord(loadAfterMount, 'passages');
  if (result.status !== 'loaded') {
    const isLoading = result.status === 'loading';
    return (
      <IntroLayout trainerId="scanning" isLoading={isLoading} isDisabled>
        {isLoading ? (
          <Banner message="Counting your passages…" />
        ) : (
          <Banner
            tone="danger"
            message="The passages couldn’t be opened. Go back and try again."
          />
        )}
      </IntroLayout>
    );
  }
  return (
    <IntroLayout trainerId="scanning" isDisabled={result.value.length === 0}>
      <Banner
        message={describePassageSupply(getScanningCounts(result.value, record))}
      />
    </IntroLayout>
  );
}
