import { Card } from '../../../components/atoms/Card';
import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { KeySequence } from '../../../components/organisms/trainers/KeySequence';
import type { Shortcut } from '../../../modules/trainers/calculator/keys';
import { createThemedStyles, spacing } from '../../../theme';

export function ShortcutsCard({
  shortcuts,
}: {
  shortcuts: readonly Shortcut[];
}) {
  const styles = useStyles();
  return (
    <Card testID="round-shortcuts" title="Right, but there was a shorter way">
      {shortcuts.map(({ stem, usedKeys, shorterKeys, tip }) => (
        <Column key={stem} gap="xs" style={styles.shortcut}>
          <Text variant="label">{stem}</Text>
          <Text variant="captionBold">{`Your ${usedKeys.length} keys`}</Text>
          <KeySequence keys={usedKeys} />
          <Text variant="captionBold">{`In ${shorterKeys.length} keys`}</Text>
          <KeySequence keys={shorterKeys} />
          <Text>{tip}</Text>
        </Column>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shortcut: {
    paddingTop: spacing.compact,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
