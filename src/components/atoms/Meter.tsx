import Svg, { Rect } from 'react-native-svg';
import { colors } from '../../theme';

const HEIGHT = 8;

interface Props {
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

/** Decorative: the text beside it must give the value. */
export function Meter({ fraction, color = colors.lime }: Props) {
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
        fill={color}
      />
    </Svg>
  );
}
