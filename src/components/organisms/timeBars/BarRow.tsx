import { compact } from 'es-toolkit';
import { View } from 'react-native';
import { useFontScale, useLayout } from '../../../hooks/useLayout';
import { RUSHING_THRESHOLD } from '../../../modules/exam/grading';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../../theme';
import { formatDuration } from '../../../utils/format';
import { Column, Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';
import { getBarColor, type QuestionTime } from './barLayout';
import { BAR_STATUSES, StatusBadge } from './StatusBadge';

const NUMBER_WIDTH = 18;
const TRACK_HEIGHT = 14;
const BAR_HEIGHT = 8;

interface Props {
  bar: QuestionTime;
  axisSeconds: number;
  hasWindow: boolean;
}

function describeBar(bar: QuestionTime): string {
  return compact([
    `Question ${bar.number}`,
    bar.title,
    BAR_STATUSES[bar.outcome].name,
    bar.isParked && 'Parked',
    bar.isLate && 'Late',
    bar.seconds > 0 &&
      `${formatDuration(bar.seconds)} against a target of ${formatDuration(bar.targetSeconds)}`,
  ]).join('. ');
}

function BarTrack({ bar, axisSeconds, hasWindow }: Props) {
  const { colors } = useTheme();
  const styles = useBarStyles();
  const toPercent = (seconds: number) =>
    `${Math.min(100, (100 * seconds) / axisSeconds)}%` as const;
  const windowStartSeconds = RUSHING_THRESHOLD * bar.targetSeconds;
  return (
    <View style={styles.track}>
      <View style={[styles.bar, styles.background]} />
      {hasWindow && (
        <View
          style={[
            styles.window,
            styles.overlay,
            {
              left: toPercent(windowStartSeconds),
              width: toPercent(bar.targetSeconds - windowStartSeconds),
            },
          ]}
        />
      )}
      <View
        style={[
          styles.bar,
          {
            width: toPercent(bar.seconds),
            backgroundColor: colors[getBarColor(bar)],
          },
        ]}
      />
      {bar.seconds > axisSeconds && (
        <View style={[styles.axisBreak, styles.overlay]} />
      )}
      <View
        style={[
          styles.target,
          styles.overlay,
          { left: toPercent(bar.targetSeconds) },
        ]}
      />
    </View>
  );
}

export function BarRow(props: Props) {
  const { bar } = props;
  const styles = useBarStyles();
  const { isTextLarge } = useLayout();
  const numberWidth = NUMBER_WIDTH * useFontScale();
  const content = (
    <>
      <Text variant="label" style={{ minWidth: numberWidth }}>
        {bar.number}
      </Text>
      <Column gap="none" fill>
        <Row gap="none" wrap={isTextLarge} style={styles.labels}>
          <Text
            variant="caption"
            numberOfLines={isTextLarge ? undefined : 1}
            style={styles.title}
          >
            {bar.title}
          </Text>
          {bar.seconds > 0 && (
            <Text variant="captionBold" color="text" style={styles.time}>
              {`${bar.isLate ? 'Late · ' : ''}${formatDuration(bar.seconds)}`}
            </Text>
          )}
        </Row>
        <BarTrack {...props} />
      </Column>
      <Column gap="none">
        {bar.isParked && <StatusBadge status="parked" />}
        <StatusBadge status={bar.outcome} />
      </Column>
    </>
  );
  const rowProps = {
    'aria-label': describeBar(bar),
    style: [styles.row, isTextLarge && styles.largeTextRow],
  };
  return bar.onPress ? (
    <Touchable {...rowProps} onPress={bar.onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...rowProps} accessible role="img">
      {content}
    </View>
  );
}

export const useBarStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  largeTextRow: { gap: spacing.xs, paddingVertical: spacing.xs },
  labels: { justifyContent: 'space-between', columnGap: spacing.sm },
  title: { flexShrink: 1 },
  time: { flexShrink: 0, maxWidth: '100%' },
  track: { height: TRACK_HEIGHT, marginTop: 2, justifyContent: 'center' },
  background: {
    position: 'absolute',
    top: (TRACK_HEIGHT - BAR_HEIGHT) / 2,
    width: '100%',
    backgroundColor: colors.quietFill,
  },
  overlay: { position: 'absolute', top: 0 },
  bar: { height: BAR_HEIGHT, borderRadius: radii.xs },
  target: { width: 2, height: TRACK_HEIGHT, backgroundColor: colors.target },
  window: {
    width: spacing.md,
    height: TRACK_HEIGHT,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.targetFill,
  },
  axisBreak: {
    right: spacing.compact,
    width: 3,
    height: TRACK_HEIGHT,
    backgroundColor: colors.surface,
    transform: [{ rotate: '20deg' }],
  },
}));
