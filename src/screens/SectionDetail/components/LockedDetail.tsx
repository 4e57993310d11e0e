import { LockedPanels } from '../../../components/organisms/LockedPanels';
import { QUESTION_TYPES_BY_SECTION } from '../../../content/questionTypes';
import { getSection } from '../../../content/sections';
import type { SectionId } from '../../../content/types';
import { isDoneInPaperOrder } from '../../../modules/questionTypes/orderOfAttack';

export function LockedDetail({ sectionId }: { sectionId: SectionId }) {
  return (
    <LockedPanels
      title="Find what to fix"
      text={`${getSection(sectionId).name} has ${QUESTION_TYPES_BY_SECTION[sectionId].length} types of question. Premium shows which ones cost you marks or time, and drills each on its own.`}
      buttonLabel="Unlock with Premium"
      descriptions={{
        'Question types':
          'Your accuracy, time against target and marks a minute on each type.',
        ...(!isDoneInPaperOrder(sectionId) && {
          'Your order of attack':
            'Which types to do first, and which to guess, flag and come back to.',
        }),
        'Skill trend': 'How this skill has moved, and your recent accuracy.',
      }}
    />
  );
}
