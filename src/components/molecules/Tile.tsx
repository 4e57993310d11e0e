import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Icon } from '../../config/icons';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { TouchableCard } from '../atoms/Card';
import { Row } from '../atoms/Flex';
import { Text } from '../atoms/Text';
import type { TouchableProps } from '../atoms/Touchable';
import { IconLabel } from './IconLabel';

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  icon: Icon;
  title: string;
  subtitle: string;
}

/** A link that takes half of a `TileGrid`'s row, or all of it with large text. */
export function Tile({ icon, title, subtitle, ...props }: Props) {
  const { isTextLarge } = useLayout();
  return (
    <TouchableCard
      style={[styles.tile, isTextLarge && styles.fullWidth]}
      {...props}
    >
      <IconLabel icon={icon} iconSize={20} iconColor="action" color="heading">
        {title}
      </IconLabel>
      <Text variant="caption">{subtitle}</Text>
    </TouchableCard>
  );
}

export function TileGrid({ children }: PropsWithChildren) {
  return (
    <Row wrap style={styles.grid}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    padding: spacing.compact,
  },
  fullWidth: { flexBasis: '100%' },
});
