import type { PaceChartSection } from '../../components/organisms/paceChart/paceTraces';
import { judgeCheckpoints } from '../../modules/checkpoints/checkpointResults';
import type { Session } from '../../modules/exam/records';
import {
  canReadAsAhead,
  type SectionPacing,
} from '../../modules/reports/pacing';

export function toChartSection(
  session: Session,
  pacing: SectionPacing,
): PaceChartSection {
  const points = pacing.pacePoints.map((point, index) => ({
    position: index + 1,
    seconds: point.cumSeconds,
    idealSeconds: point.idealSeconds,
    isBlank: point.status === 'blank',
  }));
  return {
    name: pacing.sectionId,
    points,
    limitSeconds:
      pacing.ending === 'unfinished' ? undefined : pacing.durationSeconds,
    ranOutOfTime: pacing.ranOutOfTime,
    canReadAsAhead: canReadAsAhead(pacing),
    checkpointResults: judgeCheckpoints(session, pacing),
  };
}
