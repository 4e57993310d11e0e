import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import {
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  sizes,
  spacing,
} from '../../theme';
import { Text } from '../atoms/Text';

export function HeaderBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View
      testID="header"
      style={[styles.bar, { paddingTop: top, minHeight: sizes.header + top }]}
    >
      <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
        {children}
      </MaxFontScaleContext>
    </View>
  );
}

interface Props {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function Header({ title, left, right }: Props) {
  const styles = useStyles();
  return (
    <HeaderBar>
      <View style={styles.slot}>{left}</View>
      <Text role="heading" variant="header" color="heading" isCentred fill>
        {title}
      </Text>
      <View style={styles.slot}>{right}</View>
    </HeaderBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  slot: { width: sizes.touchTarget },
}));
