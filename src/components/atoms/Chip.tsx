import { StyleSheet } from 'react-native';
import type { Icon } from '../../config/icons';
import { radii, spacing, type Tone, tones, useTheme } from '../../theme';
import { Row } from './Flex';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

export function Chip({ label, tone = 'neutral', icon: ChipIcon }: ChipProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <Row
      gap="xs"
      style={[styles.chip, { backgroundColor: colors[background] }]}
    >
      {ChipIcon && <ChipIcon size={14} color={colors[foreground]} />}
      <Text variant="captionBold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
