import { type PropsWithChildren, useId } from 'react';
import Svg, { FeGaussianBlur, Filter, G, Rect } from 'react-native-svg';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../theme';
import { Card } from '../atoms/Card';
import { LockedChip } from '../atoms/LockedChip';
import { ListRow } from './ListRow';

const PLACEHOLDER_BARS = [
  { widthFraction: 0.85, color: 'action' },
  { widthFraction: 0.45, color: 'accent' },
  { widthFraction: 0.65, color: 'outline' },
] as const;

/** A blurred placeholder. It is given no figures, so a screen reader cannot read any. */
export function LockedPanel({
  title,
  description,
  children,
}: PropsWithChildren<{ title: string; description: string }>) {
  const { colors } = useTheme();
  const { cardContentWidth } = useLayout();
  const filterId = useId();
  return (
    <Card gap="xs">
      <ListRow title={title} subtitle={description}>
        <LockedChip />
      </ListRow>
      <Svg aria-hidden width={cardContentWidth} height={72}>
        <Filter id={filterId} y="-25%" height="150%">
          <FeGaussianBlur stdDeviation={4} />
        </Filter>
        <G filter={`url(#${filterId})`} opacity={0.4}>
          {PLACEHOLDER_BARS.map(({ widthFraction, color }, index) => (
            <Rect
              key={color}
              x={8}
              y={10 + index * 20}
              width={cardContentWidth * widthFraction}
              height={12}
              rx={6}
              fill={colors[color]}
            />
          ))}
        </G>
      </Svg>
      {children}
    </Card>
  );
}
