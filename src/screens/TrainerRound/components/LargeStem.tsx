import { Text } from '../../../components/atoms/Text';
import { useLayout } from '../../../hooks/useLayout';
import { sizes } from '../../../theme';

/** The largest variant that leaves room for the controls. */
export function LargeStem({ text }: { text: string }) {
  const { screenHeight, isTextLarge } = useLayout();
  const isCompact = isTextLarge || screenHeight <= sizes.maxShortScreenHeight;
  return (
    <Text variant={isCompact ? 'stem' : 'title'} color="heading" isCentred>
      {text}
    </Text>
  );
}
