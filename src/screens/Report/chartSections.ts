import type { PaceChartSection } from '../../components/organisms/paceChart/paceTraces';
import {
  canReadAsAhead,
  type SectionPacing,
} from '../../modules/reports/pacing';

export function toChartSection(pacing: SectionPacing): PaceChartSection {
  const points = pacing.pacePoints.map((point, index) => ({
    position: index + 1,
    seconds: point.cumSeconds,
    idealSeconds: point.idealSeconds,
    isBlank: point.status === 'blank',
  }));
  const blankCount = points.filter(point => point.isBlank).length;
  return {
    name: pacing.sectionId,
    points,
    limitSeconds:
      pacing.ending === 'unfinished' ? undefined : pacing.durationSeconds,
    ranOutOfTime: pacing.ranOutOfTime,
    // Skipping most of a section saves time, but is no lead.
    canReadAsAhead: canReadAsAhead(pacing) && blankCount < points.length / 2,
  };
}
