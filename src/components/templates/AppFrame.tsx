import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { SystemFontScaleContext } from '../../context/SystemFontScaleContext';
import { createThemedStyles } from '../../theme';

/** The root view, under the navigator and the failure screens. */
export function AppFrame({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SystemFontScaleContext value={fontScale}>
          {children}
        </SystemFontScaleContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
