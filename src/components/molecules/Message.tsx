import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Icon } from '../../config/icons';
import { spacing, useTheme } from '../../theme';
import { Column } from '../atoms/Flex';
import { IconTile } from '../atoms/IconTile';
import { Text } from '../atoms/Text';

interface Props extends PropsWithChildren {
  icon: Icon;
  title?: string;
  text: string;
}

/** An empty or error state. `children` are its actions. */
export function Message({ icon, title, text, children }: Props) {
  return (
    <Column gap="compact" style={styles.message}>
      <IconTile icon={icon} tone="selected" isDisc />
      {title && (
        <Text role="heading" variant="header" isCentred>
          {title}
        </Text>
      )}
      <Text isCentred>{text}</Text>
      {children}
    </Column>
  );
}

export function LoadingMessage({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      // Unlike View, this component does not map `aria-label` on phones.
      accessibilityLabel={label}
      size="large"
      color={colors.action}
      style={styles.message}
    />
  );
}

const styles = StyleSheet.create({ message: { padding: spacing.lg } });
