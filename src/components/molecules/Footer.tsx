import { type PropsWithChildren, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import {
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  sizes,
  spacing,
} from '../../theme';
import { Row } from '../atoms/Flex';

const DOUBLE_TAP_MS = 300;

/** Ignores touches just after it mounts, since those were aimed at the button that it replaced. */
export function Footer({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [isBlocked, setIsBlocked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocked(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View testID="footer" style={[styles.bar, { paddingBottom: bottom }]}>
      <Row style={styles.actions}>
        <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
          {children}
        </MaxFontScaleContext>
      </Row>
      {isBlocked && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  actions: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.footer,
    paddingHorizontal: spacing.md,
  },
}));
