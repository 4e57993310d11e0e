import { useState } from 'react';
import { TrashIcon } from '../../../config/icons';
import { usePracticeContext } from '../../../hooks/usePractice';
import { BulletList } from '../../molecules/BulletList';
import { CheckboxRow } from '../../molecules/CheckboxRow';
import { Dialog } from '../../molecules/Dialog';
import { TextField } from '../../molecules/TextField';
import { describeReset, isResetConfirmed, RESET_WORD } from './helpers';

const FIELD_LABEL = `Type ${RESET_WORD} to confirm`;

interface Props {
  onConfirm(isForNewUser: boolean): void;
  onClose(): void;
}

export function ResetDialog({ onConfirm, onClose }: Props) {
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
      <TextField
        label={FIELD_LABEL}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
      />
    </Dialog>
  );
}
