import { useStore } from 'zustand';
import { Banner } from '../../../components/molecules/Banner';
import { FREE_SPRINT_NOTE, getSessionTitle } from '../../../config/labels';
import { useStores } from '../../../context/StoresContext';
import type { Session } from '../../../modules/exam/records';

function describeEnding(session: Session): string {
  return session.status === 'abandoned'
    ? `“${getSessionTitle(session)}” was unfinished after 24 hours, so it has been abandoned.${session.isFreeSprint ? FREE_SPRINT_NOTE : ''}`
    : `“${getSessionTitle(session)}” ran out of time while you were away. Its results are in Progress.`;
}

export function SessionEndNotice() {
  const { session } = useStores();
  const message = useStore(session, ({ current, hasEndNotice }) =>
    current && hasEndNotice ? describeEnding(current.session) : null,
  );
  return (
    message !== null && (
      <Banner
        tone="warning"
        message={message}
        onDismiss={session.dismissNotices}
      />
    )
  );
}
