import { type PropsWithChildren, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { Button } from '../../components/atoms/Button';
import { Text } from '../../components/atoms/Text';
import { ResetButton } from '../../components/organisms/reset/ResetButton';
import { StandaloneScreen } from '../../components/templates/StandaloneScreen';
import { CircleAlertIcon } from '../../config/icons';
import { useStores } from '../../context/StoresContext';
import { useStatus } from '../../hooks/useStoreState';

function CrashScreen({ isRepeated }: { isRepeated: boolean }) {
  const { resetBoundary } = useErrorBoundary();
  const answerStatus = useStatus(status => status.isWriteFailing)
    ? 'Your latest answers are not stored yet, so keep the app open.'
    : 'Your answers are safe.';
  return (
    <StandaloneScreen
      icon={CircleAlertIcon}
      title="Something went wrong"
      text={`${answerStatus} If a mock was running, its clock still is, and you can resume it from Home.`}
    >
      <Button label="Back to Home" onPress={resetBoundary} />
      {isRepeated && (
        <>
          <Text isCentred>
            If it keeps happening, a reset lets you start afresh.
          </Text>
          <ResetButton onReset={resetBoundary} />
        </>
      )}
    </StandaloneScreen>
  );
}

/** Logs a crash of `children`. From the second it offers a reset, because stored data may be crashing Home. */
export function CrashBoundary({ children }: PropsWithChildren) {
  const { logger } = useStores();
  const [crashCount, setCrashCount] = useState(0);

  function handleError(error: unknown) {
    logger.logError('A screen crashed', error);
    setCrashCount(crashCount + 1);
  }

  return (
    <ErrorBoundary
      fallback={<CrashScreen isRepeated={crashCount > 1} />}
      onError={handleError}
    >
      {children}
    </ErrorBoundary>
  );
}
