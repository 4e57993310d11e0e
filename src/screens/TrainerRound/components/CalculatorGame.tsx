import { useCallback, useState } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { Footer } from '../../../components/molecules/Footer';
import { CalculatorPad } from '../../../components/organisms/player/CalculatorPad';
import { KeySequence } from '../../../components/organisms/trainers/KeySequence';
import { useStores } from '../../../context/StoresContext';
import { useRound } from '../../../hooks/useTrainers';
import {
  type CalculatorKey,
  pressKeys,
} from '../../../modules/calculator/calculator';
import { findShortcut } from '../../../modules/trainers/calculator/keys';
import type { CalculatorItem } from '../../../modules/trainers/items';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { CentredPane } from './CentredPane';
import { LargeStem } from './LargeStem';

/** The display and the memory are cleared when `itemId` changes. The keys stay mounted. */
function AnswerPad({ itemId }: { itemId: string }) {
  const { submitAnswer } = useStores().round;
  const [entry, setEntry] = useState({ itemId, keys: [] as CalculatorKey[] });
  if (entry.itemId !== itemId) {
    setEntry({ itemId, keys: [] });
  }
  const appendKey = useCallback(
    (key: CalculatorKey) =>
      setEntry(previous => ({ ...previous, keys: [...previous.keys, key] })),
    [],
  );
  return (
    <>
      <CalculatorPad
        state={pressKeys(entry.keys)}
        onPressKey={appendKey}
        hasTallKeys
      />
      <Footer>
        <Button
          label="Check"
          shape="footer"
          disabled={entry.keys.length === 0}
          onPress={() => submitAnswer(entry.keys)}
        />
      </Footer>
    </>
  );
}

function PreviousShortcut() {
  const styles = useStyles();
  const attempt = useRound(round => round.attempts.at(-1));
  const shortcut = attempt && findShortcut(attempt.item, attempt.answer);
  return (
    shortcut && (
      <Column testID="previous-shortcut" gap="xs" style={styles.shortcut}>
        <Text variant="captionBold">
          {`The last one took you ${shortcut.usedKeys.length} keys. This takes ${shortcut.shorterKeys.length}:`}
        </Text>
        <KeySequence keys={shortcut.shorterKeys} />
      </Column>
    )
  );
}

export function CalculatorGame({ item }: { item: CalculatorItem }) {
  const styles = useStyles();
  return (
    <>
      <CentredPane contentId={item.id}>
        <Column gap="xs" style={styles.question}>
          <LargeStem text={item.stem} />
          <Text isCentred>{item.instruction}</Text>
        </Column>
        <PreviousShortcut />
      </CentredPane>
      <AnswerPad itemId={item.id} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  question: { flexGrow: 1, justifyContent: 'center' },
  shortcut: {
    padding: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
