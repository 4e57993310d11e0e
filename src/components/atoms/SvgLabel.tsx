import { Text } from 'react-native-svg';
import { colors, fonts, typography } from '../../theme';

interface Props {
  x: number;
  /** The vertical centre of the text. */
  y: number;
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  color?: string;
  size?: number;
  isBold?: boolean;
  /** Outlines the text in white, so that it stays readable over a line. */
  hasHalo?: boolean;
}

export function SvgLabel({
  x,
  y,
  text,
  anchor = 'middle',
  color = colors.body,
  size = typography.caption.fontSize,
  isBold,
  hasHalo,
}: Props) {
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
          stroke={colors.white}
          strokeWidth={5}
          strokeLinejoin="round"
        >
          {text}
        </Text>
      )}
      <Text {...textProps} fill={color}>
        {text}
      </Text>
    </>
  );
}
