import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { sizes } from '../../theme';
import { Column, Row } from '../atoms/Flex';
import { RowChevron } from '../atoms/RowChevron';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onPress?(): void;
}

/** `children` trail the text. Large text takes the whole row: they drop below it, and `leading` is left out. */
export function ListRow({
  title,
  subtitle,
  leading,
  children,
  onPress,
}: Props) {
  const { isTextLarge } = useLayout();
  const content = (
    <Row gap={isTextLarge ? 'none' : 'compact'} style={styles.row}>
      {!isTextLarge && leading}
      <Row wrap fill>
        <Column gap="none" style={isTextLarge ? styles.largeText : styles.text}>
          <Text variant="label">{title}</Text>
          {subtitle && <Text variant="caption">{subtitle}</Text>}
        </Column>
        {children}
      </Row>
      {onPress && <RowChevron />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  largeText: { width: '100%' },
  text: { flexGrow: 1, flexBasis: '55%' },
});
