import { Button } from '../../../components/atoms/Button';
import { Footer } from '../../../components/molecules/Footer';
import { PreviousButton } from '../../../components/molecules/PreviousButton';
import { FlagIcon } from '../../../config/icons';
import { useStores } from '../../../context/StoresContext';
import { useSessionState } from '../../../hooks/useStoreState';
import {
  getCurrentResponse,
  getSectionRange,
} from '../../../modules/exam/selectors';

export function QuestionFooter({ onOpenReview }: { onOpenReview(): void }) {
  const { dispatchEvent } = useStores().session;
  const isFirst = useSessionState(
    ({ session }) => session.currentIndex === getSectionRange(session).start,
  );
  const isLast = useSessionState(
    ({ session }) => session.currentIndex === getSectionRange(session).end - 1,
  );
  const isFlagged = useSessionState(state => getCurrentResponse(state).flagged);

  function handleNext() {
    // On the last question the event only records a skip.
    dispatchEvent({ type: 'next' });
    if (isLast) {
      onOpenReview();
    }
  }

  return (
    <Footer>
      <PreviousButton
        disabled={isFirst}
        onPress={() => dispatchEvent({ type: 'previous' })}
      />
      <Button
        label={isFlagged ? 'Unflag' : 'Flag'}
        icon={FlagIcon}
        tone={isFlagged ? 'warning' : 'quiet'}
        shape="footer"
        onPress={() => dispatchEvent({ type: 'toggleFlag' })}
      />
      <Button label="Next" shape="footer" isRepeatable onPress={handleNext} />
    </Footer>
  );
}
