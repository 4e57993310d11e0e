import { useState } from 'react';
import { TextInput } from 'react-native';
import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { Dialog } from '../../../components/molecules/Dialog';
import { TrashIcon } from '../../../config/icons';
import { MAX_FONT_SCALE } from '../../../theme';
import { isResetConfirmed, RESET_WORD } from '../helpers';
import { useStyles } from '../styles';

const FIELD_LABEL = `Type ${RESET_WORD} to confirm`;

export function ResetDialog(props: { onConfirm(): void; onClose(): void }) {
  const styles = useStyles();
  const [typedText, setTypedText] = useState('');
  return (
    <Dialog
      icon={TrashIcon}
      isDestructive
      title="Reset all progress?"
      message="This deletes your sessions, answers, reports, skills and the record of questions seen, for good. It keeps your settings and Premium, and does not give back the free sprint."
      confirmLabel="Reset"
      isConfirmDisabled={!isResetConfirmed(typedText)}
      {...props}
    >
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
