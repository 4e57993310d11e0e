import Svg, { Rect } from 'react-native-svg';
import { type ColorRole, useTheme } from '../../theme';

const HEIGHT = 8;

interface Props {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorRole;
}

/** Decorative: the text beside it must give the value. */
export function Meter({ fraction, color = 'accent' }: Props) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={HEIGHT}>
      <Rect
        width="100%"
        height={HEIGHT}
        rx={HEIGHT / 2}
        fill={colors.quietFill}
      />
      <Rect
        width={`${100 * fraction}%`}
        height={HEIGHT}
        rx={HEIGHT / 2}
        fill={colors[color]}
      />
    </Svg>
  );
}
