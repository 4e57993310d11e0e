import { groupBy } from 'es-toolkit';
import Svg, { Path } from 'react-native-svg';
import {
  type ColorRole,
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from '../../../theme';
import { Row } from '../../atoms/Flex';
import { SvgLabel } from '../../atoms/SvgLabel';
import { Touchable } from '../../atoms/Touchable';
import { getBarColor, type QuestionTime } from './barLayout';

const PLOT_TOP = 6;
const PLOT_BOTTOM = 54;
const TAB_HEIGHT = 76;
const BORDER_WIDTH = 1;
/** The share of its slot that a column fills. */
const COLUMN_FILL = 0.7;

interface PreviewProps {
  page: readonly QuestionTime[];
  pageSize: number;
  width: number;
  axisSeconds: number;
  isSelected: boolean;
}

function formatRange(page: readonly QuestionTime[], separator: string) {
  const { number } = page[0];
  return page.length === 1
    ? `${number}`
    : `${number}${separator}${page.at(-1)!.number}`;
}

/** Draws a page's bars upright, as one path for each colour, so that a long section mounts few views. */
function PagePreview({
  page,
  pageSize,
  width,
  axisSeconds,
  isSelected,
}: PreviewProps) {
  const { colors } = useTheme();
  const step = (width - spacing.xs) / pageSize;
  const left = (width - step * page.length) / 2;
  const getX = (bar: QuestionTime) => left + (page.indexOf(bar) + 0.5) * step;
  const getY = (seconds: number) =>
    PLOT_BOTTOM - Math.min(1, seconds / axisSeconds) * (PLOT_BOTTOM - PLOT_TOP);
  const drawColumn = (bar: QuestionTime) =>
    `M${getX(bar)} ${PLOT_BOTTOM + 1}V${getY(bar.seconds)}`;
  const drawTarget = (bar: QuestionTime) =>
    `M${getX(bar) - step / 2} ${getY(bar.targetSeconds)}h${step}`;
  return (
    <Svg aria-hidden width={width} height={TAB_HEIGHT}>
      {Object.entries(groupBy(page, getBarColor)).map(([color, bars]) => (
        <Path
          key={color}
          d={bars.map(drawColumn).join('')}
          stroke={colors[color as ColorRole]}
          strokeWidth={COLUMN_FILL * step}
        />
      ))}
      <Path d={page.map(drawTarget).join('')} stroke={colors.target} />
      <SvgLabel
        x={width / 2}
        y={(PLOT_BOTTOM + TAB_HEIGHT) / 2}
        text={formatRange(page, '–')}
        color={isSelected ? 'selected' : 'textBody'}
        isBold={isSelected}
      />
    </Svg>
  );
}

interface Props {
  pages: readonly QuestionTime[][];
  pageIndex: number;
  width: number;
  axisSeconds: number;
  onChange(pageIndex: number): void;
}

/** An overview of every bar, divided into one tab for each page. */
export function PageTabs({
  pages,
  pageIndex,
  width,
  axisSeconds,
  onChange,
}: Props) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Questions shown" gap="none">
      {pages.map((page, index) => (
        <Touchable
          key={page[0].number}
          role="radio"
          aria-checked={index === pageIndex}
          aria-label={`Questions ${formatRange(page, ' to ')}`}
          onPress={() => onChange(index)}
          style={[styles.tab, index === pageIndex && styles.selected]}
        >
          <PagePreview
            page={page}
            pageSize={pages[0].length}
            width={width / pages.length - 2 * BORDER_WIDTH}
            axisSeconds={axisSeconds}
            isSelected={index === pageIndex}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tab: {
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: radii.sm,
  },
  selected: {
    borderColor: colors.selected,
    backgroundColor: colors.selectedFill,
  },
}));
