import { useState } from 'react';
import { TextInput } from 'react-native';
import { TrashIcon } from '../../../config/icons';
import { usePracticeContext } from '../../../hooks/usePractice';
import {
  createThemedStyles,
  fonts,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../theme';
import { Column } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { BulletList } from '../../molecules/BulletList';
import { CheckboxRow } from '../../molecules/CheckboxRow';
import { Dialog } from '../../molecules/Dialog';
import { describeReset, isResetConfirmed, RESET_WORD } from './helpers';

const FIELD_LABEL = `Type ${RESET_WORD} to confirm`;

interface Props {
  onConfirm(isForNewUser: boolean): void;
  onClose(): void;
}

export function ResetDialog({ onConfirm, onClose }: Props) {
  const styles = useStyles();
  const { activeSession } = usePracticeContext();
  const [isForNewUser, setIsForNewUser] = useState(false);
  const [typedText, setTypedText] = useState('');
  return (
    <Dialog
      icon={TrashIcon}
      isDestructive
      title="Reset all progress?"
      confirmLabel="Reset"
      isConfirmDisabled={!isResetConfirmed(typedText)}
      onConfirm={() => onConfirm(isForNewUser)}
      onClose={onClose}
    >
      <BulletList items={describeReset(activeSession, isForNewUser)} />
      <CheckboxRow
        title="Someone else will use this app"
        isChecked={isForNewUser}
        onChange={setIsForNewUser}
      />
      <Column gap="xs">
        <Text variant="label">{FIELD_LABEL}</Text>
        <TextInput
          aria-label={FIELD_LABEL}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
        />
      </Column>
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.compact,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    color: colors.text,
    fontFamily: fonts.semiBold,
    fontSize: typography.stem.fontSize,
  },
}));
