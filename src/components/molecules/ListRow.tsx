import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChevronRightIcon } from '../../config/icons';
import { colors, sizes } from '../../theme';
import { Column, Row } from '../atoms/Flex';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onPress?(): void;
}

/** `children` trail the text, and drop below it when large text leaves too little width. */
export function ListRow({
  title,
  subtitle,
  leading,
  children,
  onPress,
}: Props) {
  const content = (
    <Row gap="ms" style={styles.row}>
      {leading}
      <Row wrap fill>
        <Column gap="none" style={styles.text}>
          <Text variant="label">{title}</Text>
          {subtitle && <Text variant="caption">{subtitle}</Text>}
        </Column>
        {children}
      </Row>
      {onPress && <ChevronRightIcon size={18} color={colors.outline} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  text: { flexGrow: 1, flexBasis: '55%' },
});
