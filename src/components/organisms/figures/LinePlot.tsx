import Svg, { Circle, G, Line, Polyline, Rect } from 'react-native-svg';
import { colors, seriesColors } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import { SvgLabel } from '../../atoms/SvgLabel';
import { Figure, SWATCH_HEIGHT, SWATCH_WIDTH } from './Figure';
import { getAxisTicks } from './scale';

const HEIGHT = 230;
const PLOT_TOP = 40;
const PLOT_BOTTOM = HEIGHT - 44;
const CHARACTER_WIDTH = 7.5;
const VALUE_LABEL_OFFSET = 14;

interface Props {
  width: number;
  title?: string;
  description: string;
  xLabel: string;
  yLabel: string;
  /** `index` is a position among the values, and may be fractional. */
  xTicks: { index: number; label: string }[];
  /** One or two series of equal length. The second is dashed. */
  series: { name: string; values: number[] }[];
  /** The value axis reaches at least this. */
  minAxisMax?: number;
  /** Shaded ranges of value indexes, inclusive. */
  bands?: { firstIndex: number; lastIndex: number; color: string }[];
  points: 'hidden' | 'marked' | 'labelled';
}

function getStroke(seriesIndex: number) {
  return {
    stroke: seriesColors[seriesIndex],
    strokeWidth: 2.5,
    strokeDasharray: seriesIndex === 0 ? undefined : [5, 4],
  };
}

/** Labels the higher point above and the lower one below, unless that would cross the axis. */
function getValueLabelYs(pointYs: number[]): number[] {
  const topY = Math.min(...pointYs);
  const bottomY = Math.max(...pointYs);
  const fitsBelow =
    pointYs.length === 1 || PLOT_BOTTOM - bottomY >= 1.5 * VALUE_LABEL_OFFSET;
  const lowerLabelY = fitsBelow
    ? bottomY + VALUE_LABEL_OFFSET
    : (bottomY - topY < 2 * VALUE_LABEL_OFFSET ? topY : bottomY) -
      VALUE_LABEL_OFFSET;
  const upperLabelY = Math.min(topY, lowerLabelY) - VALUE_LABEL_OFFSET;
  return pointYs.map((_, index) =>
    index === pointYs.indexOf(topY) ? upperLabelY : lowerLabelY,
  );
}

export function LinePlot({
  width,
  title,
  description,
  xLabel,
  yLabel,
  xTicks,
  series,
  minAxisMax = 0,
  bands = [],
  points,
}: Props) {
  const yTicks = getAxisTicks(
    Math.max(minAxisMax, ...series.flatMap(({ values }) => values)),
  );
  const left =
    CHARACTER_WIDTH *
      Math.max(...yTicks.map(tick => formatNumber(tick).length)) +
    6;
  const step = (width - left) / series[0].values.length;
  const getX = (index: number) => left + (index + 0.5) * step;
  const getY = (value: number) =>
    PLOT_BOTTOM - (value / Math.max(...yTicks)) * (PLOT_BOTTOM - PLOT_TOP);
  const legend = series.map(({ name }, index) => ({
    label: name,
    swatch: (
      <Line
        x1={0}
        x2={SWATCH_WIDTH}
        y1={SWATCH_HEIGHT / 2}
        y2={SWATCH_HEIGHT / 2}
        {...getStroke(index)}
      />
    ),
  }));

  function renderPoints(index: number) {
    const pointValues = series.map(({ values }) => values[index]);
    const labelYs = getValueLabelYs(pointValues.map(getY));
    return pointValues.map((value, seriesIndex) => (
      <G key={`${index}-${seriesIndex}`}>
        <Circle
          cx={getX(index)}
          cy={getY(value)}
          r={3.5}
          fill={seriesColors[seriesIndex]}
        />
        {points === 'labelled' && (
          <SvgLabel
            x={getX(index)}
            y={labelYs[seriesIndex]}
            text={formatNumber(value)}
            color={seriesColors[seriesIndex]}
            isBold
            hasHalo
          />
        )}
      </G>
    ));
  }

  return (
    <Figure title={title} description={description} legend={legend}>
      <Svg width={width} height={HEIGHT}>
        {bands.map(({ firstIndex, lastIndex, color }) => (
          <Rect
            key={firstIndex}
            x={getX(firstIndex - 0.5)}
            y={PLOT_TOP}
            width={(lastIndex - firstIndex + 1) * step}
            height={PLOT_BOTTOM - PLOT_TOP}
            fill={color}
          />
        ))}
        <SvgLabel x={0} y={8} text={yLabel} anchor="start" />
        {yTicks.map(tick => (
          <G key={tick}>
            <Line
              x1={left}
              x2={width}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={tick === 0 ? colors.outline : colors.border}
            />
            <SvgLabel
              x={left - 6}
              y={getY(tick)}
              text={formatNumber(tick)}
              anchor="end"
            />
          </G>
        ))}
        {xTicks.map(({ index, label }) => (
          <SvgLabel
            key={index}
            x={getX(index)}
            y={PLOT_BOTTOM + 14}
            text={label}
            color={colors.ink}
          />
        ))}
        <SvgLabel x={(left + width) / 2} y={HEIGHT - 10} text={xLabel} />
        {series.map(({ name, values }, seriesIndex) => (
          <Polyline
            key={name}
            points={values
              .map((value, index) => `${getX(index)},${getY(value)}`)
              .join(' ')}
            fill="none"
            strokeLinejoin="round"
            {...getStroke(seriesIndex)}
          />
        ))}
        {points !== 'hidden' &&
          series[0].values.flatMap((_, index) => renderPoints(index))}
      </Svg>
    </Figure>
  );
}
