import { InfoIcon } from '../../../config/icons';
import { useSessionState } from '../../../hooks/useStoreState';
import { getCurrentResponse } from '../../../modules/exam/selectors';
import { Message } from '../../molecules/Message';
import { ScrollingContent } from '../../templates/Screen';

/** Stands in for a question that an update removed from the bank during the session. */
export function MissingQuestion() {
  const wasAnswered = useSessionState(
    state => getCurrentResponse(state).answer !== null,
  );
  return (
    <ScrollingContent>
      <Message
        icon={InfoIcon}
        title="This question has been withdrawn"
        text={`Sorry, an update removed it. ${wasAnswered ? 'Your answer stays marked as it was' : 'It costs you no marks'}, so just move on.`}
      />
    </ScrollingContent>
  );
}
