import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../theme';

const STOP_ROLES = ['backdropTop', 'backdropMiddle', 'backdropBottom'] as const;

export function Backdrop() {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {STOP_ROLES.map((role, index) => (
            <Stop
              key={role}
              offset={index / (STOP_ROLES.length - 1)}
              stopColor={colors[role]}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
