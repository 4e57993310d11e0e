import { describeSessionStatus } from '../../config/sessionStatus';
import { areRepeatsCounted, getRules } from '../../modules/exam/sessionKinds';
import type { SessionOutcome } from '../../modules/history/sessionOutcome';
import { Banner } from '../molecules/Banner';
import { RepeatNotice } from './RepeatNotice';

/** Says which parts of an ended session count. */
export function SessionNotices({ outcome }: { outcome: SessionOutcome }) {
  const { entry, report } = outcome;
  const status = describeSessionStatus(outcome);
  return (
    <>
      {status && <Banner message={status} />}
      {entry.isCounted && (
        <RepeatNotice
          repeatCount={report.repeatCount}
          questionCount={entry.questionCount}
          areRepeatsCounted={areRepeatsCounted(getRules(entry))}
        />
      )}
    </>
  );
}
