import {
  describeDuration,
  describeEarnings,
  joinSentences,
  type Sentences,
} from '../../../config/findingPhrases';
import { getTypePlural } from '../../../config/questionTypePhrases';
import type { QuestionGroup } from '../../../modules/findings/questionGroups';
import type { OrderAdherence } from '../../../modules/questionTypes/orderAdherence';
import { nameSection } from './sectionNames';

const VERDICT_PHRASES: Record<OrderAdherence['verdict'], string> = {
  followed: 'You followed it',
  partlyFollowed: 'You partly followed it',
  notFollowed: 'You did not follow it',
};

function describePostponed({ postponedCount, blankCount }: OrderAdherence) {
  return blankCount === 0
    ? `You put off ${postponedCount}.`
    : `You put off ${postponedCount}, but ${blankCount} stayed blank: guess before you move on.`;
}

function describeWorkedInTurn({ count, secondsSpent, marks }: QuestionGroup) {
  return `You worked ${count} as ${count === 1 ? 'it' : 'they'} came, which took ${describeDuration(secondsSpent)} and ${describeEarnings(marks)}.`;
}

export function describeAdherence(adherence: OrderAdherence): Sentences {
  const { verdict, questionType, postponedCount, workedInTurn, hasTimingLoss } =
    adherence;
  return [
    `${VERDICT_PHRASES[verdict]} in ${nameSection(adherence)}.`,
    joinSentences(
      `It was to leave ${getTypePlural(questionType)} until last.`,
      postponedCount > 0 && describePostponed(adherence),
      workedInTurn.count > 0 && describeWorkedInTurn(workedInTurn),
      workedInTurn.count > 0 &&
        !hasTimingLoss &&
        'You still had time for the rest, so it cost you nothing here.',
    ),
  ];
}
