import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import {
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  sizes,
  spacing,
} from '../../theme';
import { Row } from '../atoms/Flex';

export function Footer({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View testID="footer" style={[styles.bar, { paddingBottom: bottom }]}>
      <Row style={styles.actions}>
        <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
          {children}
        </MaxFontScaleContext>
      </Row>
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
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
}));
