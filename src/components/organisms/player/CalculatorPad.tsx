import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { MaxFontScaleContext } from '../../../context/MaxFontScaleContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import {
  isEntryKey,
  type CalculatorKey,
  type CalculatorState,
} from '../../../modules/calculator/calculator';
import {
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  radii,
  sizes,
  spacing,
  type Tone,
  tones,
  useTheme,
} from '../../../theme';
import { Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';

interface KeyLayout {
  columnCount: number;
  /** The keys beside the readout. */
  topKeys: CalculatorKey[];
  /** The first key of a short row takes its spare columns. */
  rows: CalculatorKey[][];
}

// Both layouts are wide and low, which leaves room for the question's data.
const REGULAR_LAYOUT: KeyLayout = {
  columnCount: 6,
  topKeys: [],
  rows: [
    ['MRC', '+/−', '7', '8', '9', '÷'],
    ['M−', '√', '4', '5', '6', '×'],
    ['M+', '%', '1', '2', '3', '−'],
    ['ON/C', '0', '.', '=', '+'],
  ],
};

const SHORT_SCREEN_LAYOUT: KeyLayout = {
  columnCount: 7,
  topKeys: ['ON/C', 'MRC'],
  rows: [
    ['M−', '+/−', '7', '8', '9', '×', '÷'],
    ['M+', '√', '4', '5', '6', '+', '−'],
    ['%', '0', '1', '2', '3', '.', '='],
  ],
};

/** The height of a tall key, as a fraction of the screen's. */
const TALL_KEY_FRACTION = 0.068;

const SPOKEN_LABELS: Record<string, string | undefined> = {
  MRC: 'MRC, recall memory',
  'M−': 'M minus',
  'M+': 'M plus',
  'ON/C': 'ON/C, clear',
  '+/−': 'Change sign',
  '√': 'Square root',
  '%': 'Percent',
  '.': 'Point',
  '÷': 'Divide',
  '×': 'Multiply',
  '−': 'Minus',
  '+': 'Plus',
  '=': 'Equals',
};

interface Props {
  state: CalculatorState;
  /** Keep it stable, so that a key press renders only the readout. */
  onPressKey(key: CalculatorKey): void;
  /** Set where no figure needs the height. */
  hasTallKeys?: boolean;
}

/** `name` is a key, or the digits of a number, which are spoken as they are. */
export function getSpokenKeyName(name: string): string {
  return SPOKEN_LABELS[name] ?? name;
}

function getKeyTone(key: CalculatorKey): Tone {
  if (key === '=') {
    return 'submitKey';
  }
  return isEntryKey(key) ? 'digitKey' : 'onHero';
}

const Key = memo(function KeyView({
  name,
  widthFraction,
  onPressKey,
}: { name: CalculatorKey; widthFraction: number } & Pick<Props, 'onPressKey'>) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = tones[getKeyTone(name)];
  const isWord = name.length > 2;
  return (
    <Touchable
      aria-label={getSpokenKeyName(name)}
      isRepeatable
      onPress={() => onPressKey(name)}
      style={[styles.key, { width: `${100 * widthFraction}%` }]}
    >
      <View style={[styles.keyFace, { backgroundColor: colors[background] }]}>
        <Text
          variant={name.length > 1 ? 'label' : 'header'}
          color={foreground}
          // A word already fills its key.
          maxFontSizeMultiplier={isWord ? 1 : MAX_FIXED_FONT_SCALE}
        >
          {name}
        </Text>
      </View>
    </Touchable>
  );
});

/** The calculator's readout and keys. The caller holds the state, and advances it with `pressKey`. */
export function CalculatorPad({
  state: { display, memory, phase },
  onPressKey,
  hasTallKeys,
}: Props) {
  const styles = useStyles();
  const { height } = useSafeAreaFrame();
  const { columnCount, topKeys, rows } =
    height <= sizes.maxShortScreenHeight ? SHORT_SCREEN_LAYOUT : REGULAR_LAYOUT;
  const rowStyle = hasTallKeys && [
    styles.tallRow,
    { minHeight: TALL_KEY_FRACTION * height },
  ];
  useAnnouncement(phase === 'typing' ? null : display);

  const renderKey = (name: CalculatorKey, columnSpan: number) => (
    <Key
      key={name}
      name={name}
      widthFraction={columnSpan / columnCount}
      onPressKey={onPressKey}
    />
  );
  return (
    <View testID="calculator" style={styles.panel}>
      <View style={styles.content}>
        <Row gap="none">
          {topKeys.map(name => renderKey(name, 1))}
          <Row gap="none" fill style={styles.readout}>
            <MaxFontScaleContext value={1}>
              <Text
                aria-label={memory === 0 ? undefined : 'A number is in memory'}
                variant="label"
                color="onHeroMuted"
                fill
              >
                {memory === 0 ? '' : 'M'}
              </Text>
              <Text
                testID="calculator-display"
                variant="readout"
                color="onHero"
              >
                {display}
              </Text>
            </MaxFontScaleContext>
          </Row>
        </Row>
        {rows.map(([firstName, ...otherNames]) => (
          <Row key={firstName} gap="none" style={rowStyle}>
            {renderKey(firstName, columnCount - otherNames.length)}
            {otherNames.map(name => renderKey(name, 1))}
          </Row>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    alignItems: 'center',
    padding: spacing.xs,
    backgroundColor: colors.hero,
  },
  content: { width: '100%', maxWidth: sizes.maxDialogWidth },
  readout: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  tallRow: { alignItems: 'stretch' },
  // The gaps between the faces belong to the keys, so that no tap falls between two.
  key: { padding: 1.5 },
  keyFace: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
}));
