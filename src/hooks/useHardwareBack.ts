import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's Back to `onBack`, and leaves the screen's own buttons alone. The hook that was enabled last wins. */
export function useHardwareBack(onBack: () => void, isEnabled: boolean): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (isEnabled && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          handleBack();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isEnabled]);
}
