import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { AppFrame } from './src/components/templates/AppFrame';
import { bundledContent } from './src/content';
import { StoresContext } from './src/context/StoresContext';
import { useStartup } from './src/hooks/useStartup';
import { useWakeLock } from './src/hooks/useWakeLock';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashBoundary } from './src/screens/Startup/CrashBoundary';
import { LaunchFailureScreen } from './src/screens/Startup/LaunchFailureScreen';
import { UpdateRequiredScreen } from './src/screens/Startup/UpdateRequiredScreen';
import { UpgradeScreen } from './src/screens/Startup/UpgradeScreen';
import { DATABASE_NAME } from './src/services/storage/keys';
import type { Services } from './src/services/types';
import { createStores } from './src/store';
import { ThemeProvider } from './src/theme';

interface Props {
  services: Services;
  /** Called once there is a screen to show. */
  onReady?(): void;
}

/** The splash covers an upgrade that ends sooner, so that its screen does not flash. */
const UPGRADE_SPLASH_MS = 500;

/** A constant element, so that a render of `App` does not render the screens. */
const NAVIGATOR = (
  <CrashBoundary>
    <RootNavigator />
  </CrashBoundary>
);

export function App({ services, onReady }: Props) {
  // The stores live outside the error boundary, so a crashed screen does not end a running session.
  const [stores] = useState(() =>
    createStores(services, createAsyncStorage(DATABASE_NAME), bundledContent),
  );
  const { status, retryStartup } = useStartup(stores);
  const appearance = useStore(stores.settings, state => state.appearance);
  useWakeLock(stores, services.wakeLock);

  useEffect(() => {
    if (status === 'upgrading') {
      const timer = setTimeout(() => onReady?.(), UPGRADE_SPLASH_MS);
      return () => clearTimeout(timer);
    }
    if (status !== 'loading') {
      onReady?.();
    }
  }, [status, onReady]);

  return (
    <ThemeProvider appearance={appearance}>
      <AppFrame>
        <StoresContext value={stores}>
          {status === 'ready' && NAVIGATOR}
          {status === 'upgrading' && <UpgradeScreen />}
          {status === 'updateRequired' && <UpdateRequiredScreen />}
          {status === 'failed' && (
            <LaunchFailureScreen onRetry={retryStartup} />
          )}
        </StoresContext>
      </AppFrame>
    </ThemeProvider>
  );
}
