import { Banner } from '../../../components/molecules/Banner';
import { getSessionTitle } from '../../../config/labels';
import { usePracticeContext } from '../../../hooks/usePractice';
import { isDeadlineRunning } from '../../../modules/exam/timing';

/** The pacer neither ends nor pauses a session in progress. */
export function SessionNotice() {
  const { activeSession: session } = usePracticeContext();
  if (!session) {
    return null;
  }
  const opening = `“${getSessionTitle(session)}” is in progress`;
  return isDeadlineRunning(session) ? (
    <Banner
      tone="warning"
      message={`${opening}, and its clock keeps running while you use the pacer.`}
    />
  ) : (
    <Banner message={`${opening}. The pacer does not end it.`} />
  );
}
