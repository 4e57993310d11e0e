import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { DeferredContent } from '../../components/atoms/DeferredContent';
import { MeasuresButton } from '../../components/organisms/MeasuresButton';
import { CommonestReasonCard } from '../../components/organisms/mistakes/CommonestReasonCard';
import { OrderOfAttackSteps } from '../../components/organisms/questionTypes/OrderOfAttackSteps';
import { Screen } from '../../components/templates/Screen';
import type { ScreenProps } from '../../config/routes';
import { getSection } from '../../content/sections';
import type { SectionId } from '../../content/types';
import { useAccess } from '../../hooks/usePractice';
import { useProgress } from '../../hooks/useStoreState';
import { getOrderOfAttack } from '../../modules/questionTypes/orderOfAttack';
import { findSectionFocus } from '../../modules/questionTypes/sectionFocus';
import { assessSectionTypes } from '../../modules/questionTypes/typeAssessment';
import { FocusCard } from './components/FocusCard';
import { LockedDetail } from './components/LockedDetail';
import { SkillTrendCard } from './components/SkillTrendCard';
import { TypesCard } from './components/TypesCard';

function SectionDetail({ sectionId }: { sectionId: SectionId }) {
  const typeRecords = useProgress(progress => progress.summary.typeRecords);
  const assessments = assessSectionTypes(typeRecords, sectionId);
  return (
    <>
      <FocusCard sectionId={sectionId} focus={findSectionFocus(assessments)} />
      <TypesCard assessments={assessments} />
      <DeferredContent>
        <Card testID="order-of-attack" title="Your order of attack">
          <OrderOfAttackSteps
            order={getOrderOfAttack(typeRecords, sectionId)}
          />
        </Card>
        <CommonestReasonCard sectionId={sectionId} />
        <SkillTrendCard sectionId={sectionId} />
      </DeferredContent>
    </>
  );
}

export function SectionDetailScreen({
  navigation,
  route,
}: ScreenProps<'SectionDetail'>) {
  const { sectionId } = route.params;
  const { isPremium } = useAccess();
  return (
    <Screen
      title={getSection(sectionId).name}
      headerRight={<MeasuresButton articleId="questionTypes" />}
    >
      {isPremium ? (
        <SectionDetail sectionId={sectionId} />
      ) : (
        <LockedDetail sectionId={sectionId} />
      )}
      <Button
        label={`See all ${sectionId} practice`}
        tone="selected"
        onPress={() => navigation.navigate('Practice', { sectionId })}
      />
    </Screen>
  );
}
