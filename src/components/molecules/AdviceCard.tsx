import type { PropsWithChildren } from 'react';
import { createThemedStyles } from '../../theme';
import { Card } from '../atoms/Card';
import { Text } from '../atoms/Text';

interface Props extends PropsWithChildren {
  title: string;
  text: string;
  testID?: string;
}

/** The lime card that says what to do next. `children` are its actions. */
export function AdviceCard({ text, children, ...props }: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.card} {...props}>
      <Text variant="passage" color="heading">
        {text}
      </Text>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderColor: colors.accent, backgroundColor: colors.accentFill },
}));
