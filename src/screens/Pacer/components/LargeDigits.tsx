import type { ComponentProps } from 'react';
import { Text } from '../../../components/atoms/Text';
import { useLayout } from '../../../hooks/useLayout';

const SCREEN_HEIGHT_FRACTION = 1 / 8;
/** Multiples of the font size. */
const DIGIT_WIDTH = 0.66;
const LINE_HEIGHT = 1.2;

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
}

/** Read from across a desk, so it follows the size of the screen and not the system's text size. */
export function LargeDigits({ text, ...props }: Props) {
  const { cardContentWidth, screenHeight } = useLayout();
  const fontSize = Math.floor(
    Math.min(
      SCREEN_HEIGHT_FRACTION * screenHeight,
      cardContentWidth / (DIGIT_WIDTH * text.length),
    ),
  );
  return (
    <Text
      variant="readout"
      isCentred
      maxFontSizeMultiplier={1}
      style={{ fontSize, lineHeight: Math.ceil(LINE_HEIGHT * fontSize) }}
      {...props}
    >
      {text}
    </Text>
  );
}
