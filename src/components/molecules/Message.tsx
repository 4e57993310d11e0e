import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Icon } from '../../config/icons';
import { spacing } from '../../theme';
import { Column } from '../atoms/Flex';
import { IconTile } from '../atoms/IconTile';
import { Spinner } from '../atoms/Spinner';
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
  return <Spinner label={label} size="large" style={styles.message} />;
}

const styles = StyleSheet.create({ message: { padding: spacing.lg } });
