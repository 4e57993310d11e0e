import { compact } from 'es-toolkit';
import { Rect } from 'react-native-svg';
import { useTheme } from '../../../theme';
import { Figure, SWATCH_HEIGHT, SWATCH_WIDTH } from '../figures/Figure';
import { CumulativePlot } from './CumulativePlot';
import { GapPlot } from './GapPlot';
import { BlankMark, ChartLine, CheckpointMark, type Coordinate } from './marks';
import {
  listWidestGaps,
  type PaceChartSection,
  traceSections,
} from './paceTraces';

/** Room for a three-digit tick label, and for a mark on the last question. */
const LEFT_MARGIN = 26;
const RIGHT_MARGIN = 8;
const SWATCH_CENTRE: Coordinate = [SWATCH_WIDTH / 2, SWATCH_HEIGHT / 2];
const SWATCH_LINE: Coordinate[] = [
  [0, SWATCH_HEIGHT / 2],
  [SWATCH_WIDTH, SWATCH_HEIGHT / 2],
];

interface Props {
  width: number;
  /** The text alternative. */
  description: string;
  /** One section, or those of a paper in order. */
  sections: readonly PaceChartSection[];
}

/** A pacing curve. A noticeable gap to the ideal line is also magnified and labelled above it. */
export function PaceChart({ width, description, sections }: Props) {
  const { colors } = useTheme();
  const traces = traceSections(sections);
  const gaps = listWidestGaps(traces);
  const step =
    (width - LEFT_MARGIN - RIGHT_MARGIN) / traces.at(-1)!.endPosition;
  const getX = (position: number) => LEFT_MARGIN + position * step;
  const plotProps = { width, traces, gaps, getX };
  const checkpoints = traces.flatMap(trace => trace.checkpoints);
  const legend = compact([
    {
      label: 'You',
      swatch: <ChartLine kind="user" coordinates={SWATCH_LINE} />,
    },
    {
      label: 'Ideal',
      swatch: <ChartLine kind="ideal" coordinates={SWATCH_LINE} />,
    },
    traces.some(trace => trace.blankPoints.length > 0) && {
      label: 'Blank',
      swatch: <BlankMark at={SWATCH_CENTRE} />,
    },
    traces.some(trace => trace.reachedPosition < trace.endPosition) && {
      label: 'Not reached',
      swatch: <Rect x={4} y={2} width={16} height={16} fill={colors.border} />,
    },
    ...[true, false].map(
      isMet =>
        checkpoints.some(checkpoint => checkpoint.isMet === isMet) && {
          label: isMet ? 'Checkpoint met' : 'Checkpoint missed',
          swatch: <CheckpointMark at={SWATCH_CENTRE} isMet={isMet} />,
        },
    ),
  ]);
  return (
    <Figure description={description} legend={legend}>
      {gaps.length > 0 && <GapPlot {...plotProps} />}
      <CumulativePlot {...plotProps} />
    </Figure>
  );
}
