import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { Column, type FlexProps } from './Flex';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends FlexProps {
  title?: string;
  /** The navy card that leads a screen. Its content takes the `onHero` roles and tones. */
  isHero?: boolean;
}

export function Card({
  title,
  isHero,
  gap = 'compact',
  style,
  children,
  ...props
}: Props) {
  const styles = useStyles();
  return (
    <Column
      gap={gap}
      style={[styles.card, isHero && styles.hero, style]}
      {...props}
    >
      {title && (
        <Text
          role="heading"
          variant="cardTitle"
          color={isHero ? 'onHeroAccent' : 'heading'}
        >
          {title}
        </Text>
      )}
      {children}
    </Column>
  );
}

export function TouchableCard({ style, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.card, styles.touchable, style]} {...props} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  hero: { borderColor: colors.hero, backgroundColor: colors.hero },
  touchable: { gap: spacing.sm },
}));
