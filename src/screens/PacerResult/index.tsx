import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Text } from '../../components/atoms/Text';
import { LeadCard } from '../../components/molecules/LeadCard';
import { PillGroup } from '../../components/molecules/PillGroup';
import { createSectionOption } from '../../components/molecules/SectionPills';
import { CheckpointResults } from '../../components/organisms/checkpoints/CheckpointResults';
import { LockedPanels } from '../../components/organisms/LockedPanels';
import { Screen } from '../../components/templates/Screen';
import { getPacerPaperTitle } from '../../config/pacerLabels';
import type { ScreenProps } from '../../config/routes';
import { useAccess } from '../../hooks/usePractice';
import { usePacer } from '../../hooks/useStoreState';
import { judgePacerSection } from '../../modules/pacer/results';
import { formatDateTime } from '../../utils/format';
import { PacerCurveCard } from './components/PacerCurveCard';
import { PacerTrendCard, TREND_TITLE } from './components/PacerTrendCard';
import { describePacerSection } from './wording';

const LOCKED_DESCRIPTIONS = {
  'Pacing curve': 'Your entries against the ideal line, and the time lost.',
  [TREND_TITLE]: 'How your pace, blanks and marks change across such papers.',
};

export function PacerResultScreen({
  navigation,
  route,
}: ScreenProps<'PacerResult'>) {
  const { paperId } = route.params;
  const { isPremium } = useAccess();
  const paper = usePacer(pacer =>
    pacer.papers.find(({ id }) => id === paperId),
  )!;
  const [sectionIndex, setSectionIndex] = useState(0);
  const section = paper.sections[sectionIndex];
  return (
    <Screen
      title={getPacerPaperTitle(paper)}
      footer={
        <>
          <Button
            label="Edit entries"
            tone="quiet"
            shape="footer"
            onPress={() => navigation.navigate('PacerMarks', { paperId })}
          />
          <Button label="Done" shape="footer" onPress={navigation.goBack} />
        </>
      }
    >
      {paper.sections.length > 1 && (
        <PillGroup
          label="Section"
          options={paper.sections.map(({ sectionId }, index) => ({
            ...createSectionOption(sectionId!),
            value: index,
          }))}
          value={sectionIndex}
          onChange={setSectionIndex}
        />
      )}
      <LeadCard
        testID="pacer-finding"
        sentences={describePacerSection(section)}
      >
        <Text variant="caption" color="onHeroMuted">
          {`${formatDateTime(paper.startedAt)}. Self-reported, so it does not count towards your skills or readiness.`}
        </Text>
      </LeadCard>
      <Card title="Checkpoints">
        <CheckpointResults results={judgePacerSection(section)} />
      </Card>
      {isPremium ? (
        <>
          <PacerCurveCard section={section} />
          <PacerTrendCard section={section} />
        </>
      ) : (
        <LockedPanels
          title="See the pattern"
          text="Premium charts every paper that you sit with the pacer, this one included."
          buttonLabel="Unlock with Premium"
          descriptions={LOCKED_DESCRIPTIONS}
        />
      )}
    </Screen>
  );
}
