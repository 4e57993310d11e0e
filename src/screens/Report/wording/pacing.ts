import { compact, maxBy } from 'es-toolkit';
import { joinSentences } from '../../../config/findingPhrases';
import {
  listSectionIdsOfKind,
  NOTICEABLE_GAP_SECONDS,
  type PaceVerdict,
} from '../../../modules/findings/paceVerdict';
import { formatCount, formatDuration } from '../../../utils/format';
import { nameSection, nameSections } from './sectionNames';

function describeBlanks({ blankCount, unreachedCount }: PaceVerdict): string {
  const questions = formatCount(blankCount, 'question');
  if (unreachedCount === blankCount) {
    return `${questions} not reached`;
  }
  return `${questions} blank${unreachedCount > 0 ? `, ${unreachedCount} of them not reached` : ''}`;
}

/** Returns null if the section was never noticeably behind. */
function describeLag({ lag, sectionId }: PaceVerdict): string | null {
  return lag && lag.seconds >= NOTICEABLE_GAP_SECONDS
    ? `You were furthest behind at ${sectionId} question ${lag.number}, by ${formatDuration(lag.seconds)}.`
    : null;
}

export function describeSectionPace(
  pace: PaceVerdict,
  hasFullMarks: boolean,
): string {
  const name = nameSection(pace);
  const timeLeft = `${pace.secondsLeft < 1 ? 'no time' : formatDuration(pace.secondsLeft)} left`;
  switch (pace.kind) {
    case 'ranOutOfTime':
      return joinSentences(
        `${name} ran out of time with ${describeBlanks(pace)}.`,
        describeLag(pace),
      );
    case 'expiredWhileAway':
      return `${name} ran out of time while you were away, with ${describeBlanks(pace)}.`;
    case 'endedWithBlanks':
      return joinSentences(
        `You ended ${name} with ${timeLeft} and ${describeBlanks(pace)}.`,
        describeLag(pace),
      );
    case 'unfinished':
      return joinSentences(
        `You stopped ${formatCount(pace.questionCount, 'question')} into ${name}.`,
        describeLag(pace),
      );
    case 'behind':
    case 'finishedEarly':
    case 'onPace':
      return joinSentences(
        `You answered all of ${name}, with ${timeLeft}.`,
        describeLag(pace) ??
          (pace.lag
            ? 'You were never more than a few seconds behind the ideal line.'
            : 'You were on or ahead of the ideal line throughout.'),
        hasFullMarks && describeLag(pace) && 'It cost you nothing this time.',
      );
  }
}

export function describePaperPace(verdicts: readonly PaceVerdict[]): string {
  const describeKind = (kind: PaceVerdict['kind'], opening: string) => {
    const sectionIds = listSectionIdsOfKind(verdicts, kind);
    return sectionIds.length > 0 && `${opening} ${nameSections(sectionIds)}.`;
  };
  const sentences = compact([
    describeKind('ranOutOfTime', 'You ran out of time in'),
    describeKind('expiredWhileAway', 'While you were away, time ran out in'),
    describeKind('endedWithBlanks', 'You left blanks in'),
    describeKind('unfinished', 'You stopped during'),
    describeLag(maxBy(verdicts, pace => pace.lag?.seconds ?? 0)!),
  ]);
  return sentences.join(' ') || 'You kept up with the ideal line throughout.';
}
