import { memo, useReducer } from 'react';
import { MaxFontScaleContext } from '../../../context/MaxFontScaleContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import {
  type CalculatorKey,
  INITIAL_CALCULATOR,
  pressKey,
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
import { Column, Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';

// Six columns keep the keypad four rows high, which leaves room for the question's data.
const KEY_ROWS: CalculatorKey[][] = [
  ['MRC', '+/−', '7', '8', '9', '÷'],
  ['M−', '√', '4', '5', '6', '×'],
  ['M+', '%', '1', '2', '3', '−'],
  ['ON/C', '0', '.', '=', '+'],
];

const SPOKEN_LABELS: Partial<Record<CalculatorKey, string>> = {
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

function getKeyTone(key: CalculatorKey): Tone {
  if (key === '=') {
    return 'submitKey';
  }
  return /^[\d.]$/.test(key) ? 'digitKey' : 'onHero';
}

const Keypad = memo(function KeypadView({
  onPress,
}: {
  onPress(key: CalculatorKey): void;
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  return KEY_ROWS.map(keys => (
    <Row key={keys[0]} style={styles.keys}>
      {keys.map(key => {
        const { foreground, background } = tones[getKeyTone(key)];
        return (
          <Touchable
            key={key}
            aria-label={SPOKEN_LABELS[key] ?? key}
            onPress={() => onPress(key)}
            style={[
              styles.key,
              key === 'ON/C' && styles.wideKey,
              { backgroundColor: colors[background] },
            ]}
          >
            <Text
              variant={key.length > 1 ? 'label' : 'header'}
              color={foreground}
            >
              {key}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  ));
});

/** Keeps its display and memory while closed. Remount it to clear them. */
export function Calculator({ isOpen }: { isOpen: boolean }) {
  const styles = useStyles();
  const [{ display, memory, phase }, dispatchKey] = useReducer(
    pressKey,
    INITIAL_CALCULATOR,
  );
  useAnnouncement(isOpen && phase !== 'typing' ? display : null);
  if (!isOpen) {
    return null;
  }
  return (
    <Column testID="calculator" style={styles.panel}>
      <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
        <Column style={[styles.keys, styles.content]}>
          <Row style={styles.display}>
            <Text variant="captionBold" color="onHeroMuted" fill>
              {memory === 0 ? 'Calculator' : 'M · in memory'}
            </Text>
            <Text testID="calculator-display" variant="digits" color="onHero">
              {display}
            </Text>
          </Row>
          <Keypad onPress={dispatchKey} />
        </Column>
      </MaxFontScaleContext>
    </Column>
  );
}

const KEY_GAP = 3;

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    alignItems: 'center',
    padding: spacing.xs,
    backgroundColor: colors.hero,
  },
  content: { width: '100%', maxWidth: sizes.maxDialogWidth },
  display: { paddingHorizontal: spacing.sm },
  keys: { gap: KEY_GAP },
  key: {
    flexGrow: 1,
    flexBasis: 0,
    // Yoga would otherwise use Touchable's minimum as the basis, and misalign the wide key's row.
    minWidth: 0,
    alignItems: 'center',
    borderRadius: radii.sm,
  },
  wideKey: { flexGrow: 2, flexBasis: KEY_GAP },
}));
