import { Text } from 'react-native-svg';
import { type ColorRole, fonts, typography, useTheme } from '../../theme';

interface Props {
  x: number;
  /** The vertical centre of the text. */
  y: number;
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorRole;
  size?: number;
  isBold?: boolean;
  /** Outlines the text in the surface colour, so that it stays readable over a line. */
  hasHalo?: boolean;
}

export function SvgLabel({
  x,
  y,
  text,
  anchor = 'middle',
  color = 'textBody',
  size = typography.caption.fontSize,
  isBold,
  hasHalo,
}: Props) {
  const { colors } = useTheme();
  const textProps = {
    x,
    y: y + size * 0.35,
    textAnchor: anchor,
    fontSize: size,
    fontFamily: isBold ? fonts.bold : fonts.regular,
    // Unlike React Native's Text, react-native-svg on iOS selects the face by weight.
    fontWeight: isBold ? 'bold' : 'normal',
  };
  return (
    <>
      {hasHalo && (
        <Text
          {...textProps}
          stroke={colors.surface}
          strokeWidth={5}
          strokeLinejoin="round"
        >
          {text}
        </Text>
      )}
      <Text {...textProps} fill={colors[color]}>
        {text}
      </Text>
    </>
  );
}
