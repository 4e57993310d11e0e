import { useState } from 'react';
import { Chip } from '../../../components/atoms/Chip';
import { Row } from '../../../components/atoms/Flex';
import { FlagIcon } from '../../../config/icons';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSessionState } from '../../../hooks/useStoreState';
import { isAnswerComplete } from '../../../modules/exam/marking';
import { getCurrentResponse } from '../../../modules/exam/selectors';

function ParkedChip() {
  const hasGuess = useSessionState(state =>
    isAnswerComplete(getCurrentResponse(state).answer),
  );
  // Fixed for the visit, because a label of another length would move the options.
  const [label] = useState(
    hasGuess
      ? 'Parked: keep or change your guess'
      : 'Parked: last chance to answer',
  );
  useAnnouncement(label);
  return (
    <Row>
      <Chip label={label} tone="warning" icon={FlagIcon} />
    </Row>
  );
}

/** Marks a question that has come back at the end of the drill. */
export function ParkedLabel() {
  const index = useSessionState(({ session }) =>
    session.isSecondPass ? session.currentIndex : null,
  );
  return index !== null && <ParkedChip key={index} />;
}
