import Svg, { G, Line } from 'react-native-svg';
import { seriesRoles, spacing, typography, useTheme } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import { SvgLabel } from '../../atoms/SvgLabel';
import { Figure, SWATCH_HEIGHT, SWATCH_WIDTH } from './Figure';
import { SeriesLine, SeriesMarker } from './LineSeries';
import { getAxisTicks } from './scale';
import { estimateMaxWidth } from './textWidth';
import { getValueLabelY } from './valueLabels';

const PLOT_TOP = 40;
const PLOT_BOTTOM = 186;
const { fontSize, lineHeight } = typography.caption;

interface Props {
  width: number;
  title?: string;
  description: string;
  xLabel: string;
  yLabel: string;
  /** Named, adjoining ranges that cover the value axis from 0. Their bounds replace its ticks. */
  yBands?: { label: string; min: number; max: number }[];
  /** `index` is a position among the values, and may be fractional. */
  xTicks: { index: number; label: string }[];
  /** One or two series of equal length. The second is dashed. */
  series: { name: string; values: number[] }[];
  /** The value axis reaches at least this. */
  minAxisMax?: number;
  points: 'marked' | 'labelled';
}

export function LinePlot({
  width,
  title,
  description,
  xLabel,
  yLabel,
  yBands,
  xTicks,
  series,
  minAxisMax = 0,
  points,
}: Props) {
  const { colors } = useTheme();
  const yTicks = yBands
    ? [0, ...yBands.map(band => band.max)]
    : getAxisTicks(
        Math.max(minAxisMax, ...series.flatMap(({ values }) => values)),
      );
  const left =
    estimateMaxWidth(yTicks.map(formatNumber), fontSize) + spacing.xs;
  const right = yBands
    ? width -
      estimateMaxWidth(
        yBands.map(band => band.label),
        fontSize,
      )
    : width;
  const step = (right - left) / series[0].values.length;
  const getX = (index: number) => left + (index + 0.5) * step;
  const getY = (value: number) =>
    PLOT_BOTTOM - (value / Math.max(...yTicks)) * (PLOT_BOTTOM - PLOT_TOP);
  const seriesYs = series.map(({ values }) => values.map(getY));
  const markers = series.flatMap(({ values }, seriesIndex) =>
    values.map((value, index) => ({
      id: `${seriesIndex}-${index}`,
      seriesIndex,
      index,
      value,
    })),
  );
  const valueLabels =
    points !== 'labelled'
      ? []
      : markers.map(({ id, seriesIndex, index, value }) => {
          const text = formatNumber(value);
          const y = getValueLabelY({
            seriesYs,
            seriesIndex,
            index,
            relativeWidth: estimateMaxWidth([text], fontSize) / step,
            axisY: PLOT_BOTTOM,
          });
          return {
            id,
            text,
            x: getX(index),
            y,
            color: seriesRoles[seriesIndex],
          };
        });
  // A value label may fall below the axis, which moves the tick labels down.
  const xTickY =
    Math.max(PLOT_BOTTOM, ...valueLabels.map(({ y }) => y)) + lineHeight;
  const xLabelY = xTickY + lineHeight + spacing.xs;
  const swatchY = SWATCH_HEIGHT / 2;
  const legend = series.map(({ name }, seriesIndex) => ({
    label: name,
    swatch: (
      <>
        <SeriesLine
          seriesIndex={seriesIndex}
          points={[
            [0, swatchY],
            [SWATCH_WIDTH, swatchY],
          ]}
        />
        <SeriesMarker
          seriesIndex={seriesIndex}
          x={SWATCH_WIDTH / 2}
          y={swatchY}
        />
      </>
    ),
  }));

  return (
    <Figure title={title} description={description} legend={legend}>
      <Svg width={width} height={xLabelY + spacing.compact}>
        <SvgLabel x={0} y={lineHeight / 2} text={yLabel} anchor="start" />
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
              x={left - spacing.xs}
              y={getY(tick)}
              text={formatNumber(tick)}
              anchor="end"
            />
          </G>
        ))}
        {yBands?.map(({ label, min, max }) => (
          <SvgLabel
            key={label}
            x={width}
            y={getY((min + max) / 2)}
            text={label}
            anchor="end"
          />
        ))}
        {xTicks.map(({ index, label }) => (
          <SvgLabel
            key={index}
            x={getX(index)}
            y={xTickY}
            text={label}
            color="text"
          />
        ))}
        <SvgLabel x={(left + width) / 2} y={xLabelY} text={xLabel} />
        {seriesYs.map((ys, seriesIndex) => (
          <SeriesLine
            key={seriesIndex}
            seriesIndex={seriesIndex}
            points={ys.map((y, index) => [getX(index), y])}
          />
        ))}
        {valueLabels.map(({ id, ...label }) => (
          <SvgLabel key={id} {...label} isBold hasHalo />
        ))}
        {markers.map(({ id, seriesIndex, index, value }) => (
          <SeriesMarker
            key={id}
            seriesIndex={seriesIndex}
            x={getX(index)}
            y={getY(value)}
          />
        ))}
      </Svg>
    </Figure>
  );
}
