import { useLayout } from '../../../hooks/useLayout';
import { createThemedStyles, spacing } from '../../../theme';
import { Column, Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';

export interface Stat {
  value: string;
  caption: string;
}

/** The figures at the foot of a hero card: side by side, or stacked at large text sizes. */
export function HeroStats({ stats }: { stats: readonly Stat[] }) {
  const styles = useStyles();
  const { isTextLarge } = useLayout();
  const Container = isTextLarge ? Column : Row;
  return (
    <Container style={styles.stats}>
      {stats.map(({ value, caption }) => (
        <Column key={caption} accessible gap="none" fill={!isTextLarge}>
          <Text variant="title" color="onHero">
            {value}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {caption}
          </Text>
        </Column>
      ))}
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stats: {
    alignItems: 'stretch',
    paddingTop: spacing.compact,
    borderTopWidth: 1,
    borderTopColor: colors.heroControl,
  },
}));
