import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/atoms/Button';
import { LeadCard } from '../../../components/molecules/LeadCard';
import { getTypePlural } from '../../../config/questionTypePhrases';
import type { SectionId } from '../../../content/types';
import { useLauncher } from '../../../context/LauncherContext';
import { usePracticeContext } from '../../../hooks/usePractice';
import { createDrillRequest } from '../../../modules/planning/requests';
import type { SectionFocus } from '../../../modules/questionTypes/sectionFocus';
import { getAccuracySkillKey } from '../../../modules/skills/skills';
import { describeFocus } from '../wording';

export function FocusCard({
  sectionId,
  focus,
}: {
  sectionId: SectionId;
  focus: SectionFocus;
}) {
  const navigation = useNavigation();
  const { openRequest } = useLauncher();
  const context = usePracticeContext();
  const isAboutPace = focus.kind === 'slowThroughout';
  const skillKey = isAboutPace ? 'pace' : getAccuracySkillKey(sectionId);
  return (
    <LeadCard testID="section-focus" sentences={describeFocus(focus)}>
      {focus.kind === 'type' ? (
        <Button
          label={`Work on ${getTypePlural(focus.assessment.questionType)}`}
          tone="accent"
          onPress={() =>
            navigation.navigate('QuestionType', {
              questionType: focus.assessment.questionType,
            })
          }
        />
      ) : (
        <Button
          label={`Start ${sectionId} ${isAboutPace ? 'pace drill' : 'drill'}`}
          tone="accent"
          onPress={() =>
            openRequest(createDrillRequest({ skillKey, sectionId }, context))
          }
        />
      )}
    </LeadCard>
  );
}
