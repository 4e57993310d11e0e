import type { PaceChartSection } from '../../components/organisms/paceChart/paceTraces';
import { getPacerSectionName } from '../../config/pacerLabels';
import type { PacerSection } from '../../modules/pacer/records';
import {
  judgePacerSection,
  listCurvePoints,
} from '../../modules/pacer/results';

export function toChartSection(section: PacerSection): PaceChartSection {
  return {
    name: getPacerSectionName(section),
    points: listCurvePoints(section),
    limitSeconds: section.durationSeconds,
    isEndUnknown: true,
    canReadAsAhead: true,
    checkpointResults: judgePacerSection(section),
  };
}
