import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onBack` in place of going back, for the screen's own button and Android's Back. It listens
 * for `beforeRemove` because `usePreventRemove` together with a modal can freeze iOS, so the
 * screen must turn the back swipe off.
 */
export function useBackInterceptor(onBack: () => void, isEnabled = true): void {
  const navigation = useNavigation();
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (isEnabled && event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          handleBack();
        }
      }),
    [isEnabled, navigation],
  );
}
