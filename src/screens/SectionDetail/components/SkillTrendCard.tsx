import { Card } from '../../../components/atoms/Card';
import { Column } from '../../../components/atoms/Flex';
import { Text } from '../../../components/atoms/Text';
import { LabelledMeter } from '../../../components/molecules/LabelledMeter';
import { LinePlot } from '../../../components/organisms/figures/LinePlot';
import { SkillMeter } from '../../../components/organisms/SkillMeter';
import { BAND_NAMES } from '../../../config/labels';
import type { SectionId } from '../../../content/types';
import { useLayout } from '../../../hooks/useLayout';
import { useProgress } from '../../../hooks/useStoreState';
import {
  CLOSE_THRESHOLD,
  READY_THRESHOLD,
} from '../../../modules/skills/readiness';
import { getAccuracySkillKey } from '../../../modules/skills/skills';
import { sectionRoles } from '../../../theme';
import { describeRecentAccuracy, describeTrend } from '../wording';

const BANDS = [
  { label: BAND_NAMES.building, min: 0, max: CLOSE_THRESHOLD },
  { label: BAND_NAMES.close, min: CLOSE_THRESHOLD, max: READY_THRESHOLD },
  { label: BAND_NAMES.ready, min: READY_THRESHOLD, max: 100 },
];

export function SkillTrendCard({ sectionId }: { sectionId: SectionId }) {
  const { cardContentWidth } = useLayout();
  const { skills, skillTrends } = useProgress(progress => progress.summary);
  const skillKey = getAccuracySkillKey(sectionId);
  const values = skillTrends[skillKey] ?? [];
  const recent = describeRecentAccuracy(skills[skillKey]);
  return (
    <Card testID="skill-trend" title="Skill trend">
      <SkillMeter skill={skills[skillKey]} />
      {values.length < 2 ? (
        <Text>A chart appears here one session after this skill is rated.</Text>
      ) : (
        <>
          <Text>{describeTrend(values)}</Text>
          <LinePlot
            width={cardContentWidth}
            description={`Skill after each recent session, oldest first: ${values.join(', ')}. Close starts at ${CLOSE_THRESHOLD}, and Ready at ${READY_THRESHOLD}.`}
            xLabel="Recent sessions, oldest first"
            yLabel="Skill"
            yBands={BANDS}
            xTicks={[]}
            series={[{ name: 'Skill', values }]}
            points="marked"
          />
        </>
      )}
      {recent && (
        <Column accessible gap="xs">
          <LabelledMeter
            label="Recent accuracy"
            valueText={recent.valueText}
            fraction={recent.fraction}
            color={sectionRoles[sectionId].mark}
          />
          <Text variant="caption">{recent.note}</Text>
        </Column>
      )}
    </Card>
  );
}
