import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useStore } from 'zustand';
import { AppFrame } from './src/components/templates/AppFrame';
import { FailureScreen } from './src/components/templates/FailureScreen';
import { bundledContent } from './src/content';
import { StoresContext } from './src/context/StoresContext';
import { useStartup } from './src/hooks/useStartup';
import { useWakeLock } from './src/hooks/useWakeLock';
import { RootNavigator } from './src/navigation/RootNavigator';
import { DATABASE_NAME } from './src/services/storage/keys';
import type { Services } from './src/services/types';
import { createStores } from './src/store';
import { ThemeProvider } from './src/theme';

interface Props {
  services: Services;
  /** Called once there is a screen to show. */
  onReady?(): void;
}

/** A constant element, so that a render of `App` does not render the screens. */
const NAVIGATOR = <RootNavigator />;

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <FailureScreen
      title="Something went wrong"
      text="Your answers are safe. If a mock was running, its clock still is, and you can resume it from Home."
      actionLabel="Back to Home"
      onAction={resetErrorBoundary}
    />
  );
}

export function App({ services, onReady }: Props) {
  // The stores live outside the error boundary, so a crashed screen does not end a running session.
  const [stores] = useState(() =>
    createStores(services, createAsyncStorage(DATABASE_NAME), bundledContent),
  );
  const { status, retryStartup } = useStartup(stores);
  const appearance = useStore(stores.settings, state => state.appearance);
  useWakeLock(stores.session, services.wakeLock);

  useEffect(() => {
    if (status !== 'loading') {
      onReady?.();
    }
  }, [status, onReady]);

  return (
    <ThemeProvider appearance={appearance}>
      <AppFrame>
        <StoresContext value={stores}>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            {status === 'ready' && NAVIGATOR}
          </ErrorBoundary>
        </StoresContext>
        {status === 'failed' && (
          <FailureScreen
            title="Your progress couldn’t be read"
            text="Nothing has been changed. Try again, or restart your phone if this keeps happening."
            actionLabel="Try again"
            onAction={retryStartup}
          />
        )}
      </AppFrame>
    </ThemeProvider>
  );
}
