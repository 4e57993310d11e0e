import type {
  MockKind,
  MockSection,
  Pack,
  SectionId,
} from '../../content/types';
import { toLocalDate } from '../../utils/time';
import { listUnlockedSets } from '../access/access';
import { SESSION_RULES } from '../exam/sessionKinds';
import { countUnseen } from '../history/seenLog';
import { countDaysUntil } from '../schedule/testDate';
import type { Readiness } from '../skills/readiness';
import type { PracticeContext } from './practiceContext';

const STALE_DAY_COUNT = 14;

/** False if a first band needs a mock or more unseen questions than the user may open. */
export function canReachBand(
  readiness: Readiness,
  { access, seenIds, activeSession }: PracticeContext,
): boolean {
  // A session in progress has used questions whose evidence is not in yet.
  if (readiness.band !== 'notEnoughData' || activeSession) {
    return true;
  }
  const hasEnoughQuestions = readiness.unratedSections.every(
    ({ sectionId, missingCount }) =>
      countUnseen(
        listUnlockedSets(access).filter(set => set.sectionId === sectionId),
        seenIds,
      ) >= missingCount,
  );
  const hasMock = access.unlockedMocks.some(
    mock => SESSION_RULES[mock.kind].isReadinessMock,
  );
  return hasEnoughQuestions && (!readiness.isMockMissing || hasMock);
}

/** True after 14 days without evidence. */
export function isMeasurementOld(measuredAt: string, today: string): boolean {
  return countDaysUntil(today, toLocalDate(measuredAt)) >= STALE_DAY_COUNT;
}

/** Returns when readiness was last measured, if that is long ago or nothing can measure it again. */
export function getStaleMeasurement({
  access,
  activeSession,
  seenIds,
  summary,
  today,
}: PracticeContext) {
  // Every session that measures a section's accuracy also measures pace.
  const measuredAt = summary.skills.pace.updatedAt;
  if (measuredAt === null) {
    return null;
  }
  // The session in progress may be measuring the last unseen questions.
  if (!activeSession && countUnseen(listUnlockedSets(access), seenIds) === 0) {
    return { measuredAt, reason: 'noUnseenQuestion' } as const;
  }
  return isMeasurementOld(measuredAt, today)
    ? ({ measuredAt, reason: 'idle' } as const)
    : null;
}

/** Returns where unseen questions of a section can still come from, once its unlocked packs are used up. */
export function findUnseenSource(
  sectionId: SectionId,
  { access, catalogue, seenIds }: PracticeContext,
): MockKind | 'premium' | 'none' {
  const hasUnseen = (sets: readonly (Pack | MockSection)[]) =>
    countUnseen(
      sets.filter(set => set.sectionId === sectionId),
      seenIds,
    ) > 0;
  const kinds = access.unlockedMocks
    .filter(mock => hasUnseen(mock.sections))
    .map(mock => mock.kind);
  const shortestKind = (['section', 'sprint', 'full'] as const).find(kind =>
    kinds.includes(kind),
  );
  return shortestKind ?? (hasUnseen(catalogue.packs) ? 'premium' : 'none');
}
