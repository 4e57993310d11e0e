import { compact, sumBy } from 'es-toolkit';
import { joinSentences } from '../../../config/findingPhrases';
import type {
  BehaviourFinding,
  FaultCounts,
  PaceFault,
  TriageFault,
} from '../../../modules/findings/behaviourFindings';
import { formatCount, formatList, formatPercent } from '../../../utils/format';
import { ADVICE, type Lesson } from './lesson';

type FindingOf<Kind> = Extract<BehaviourFinding, { kind: Kind }>;

/** Each phrase follows "You", and takes a count. */
const FAULTS: Record<
  PaceFault | TriageFault,
  { describe(count: number): string; advice: string }
> = {
  late: {
    describe: count => `answered ${count} after the time was up`,
    advice: ADVICE.moveOn,
  },
  rushed: {
    describe: count => `lost marks on ${count} by rushing`,
    advice: ADVICE.slowDown,
  },
  blank: { describe: count => `left ${count} blank`, advice: ADVICE.guess },
  heldTooLong: {
    describe: count => `stayed too long on ${count}`,
    advice: ADVICE.parkEarly,
  },
  overParked: {
    describe: count => `parked ${count} too many`,
    advice: ADVICE.parkLess,
  },
  unsolved: {
    describe: count => `missed or guessed ${count} without a flag`,
    advice: ADVICE.flagDoubts,
  },
};

function describeFaults(
  faults: FaultCounts<PaceFault | TriageFault>,
): Omit<Lesson, 'lead'> {
  const phrases = faults.map(({ fault, count }) =>
    FAULTS[fault].describe(count),
  );
  return faults.length === 0
    ? {}
    : {
        detail: `You ${formatList(phrases)}.`,
        advice: FAULTS[faults[0].fault].advice,
      };
}

function describePace({
  questionCount,
  overTargetCount,
  faults,
}: FindingOf<'pace'>): Lesson {
  if (faults.length > 0) {
    const { detail, advice } = describeFaults(faults);
    const hasLateAnswer = faults.some(({ fault }) => fault === 'late');
    return {
      lead: `Timing let you down on ${sumBy(faults, ({ count }) => count)} of ${formatCount(questionCount, 'question')}.`,
      detail: joinSentences(
        hasLateAnswer &&
          overTargetCount > 0 &&
          `You ran over the target on ${overTargetCount}.`,
        detail,
      ),
      advice,
    };
  }
  return {
    lead: 'Good pace: you lost nothing to the clock or to rushing.',
    detail:
      overTargetCount === 0
        ? 'Every answer came within its target.'
        : `You ran over the target on ${overTargetCount}, and still answered everything in time.`,
  };
}

function describeGuessing({
  guessCounts: { planned, unplanned, workedLate },
  blankCount,
}: FindingOf<'guess'>): Lesson {
  if (planned + unplanned === 0) {
    return {
      lead: `You worked through every question${workedLate > 0 ? ', with no time in reserve' : ' in time'}.`,
      detail: 'You needed no guess, so there was nothing here to measure.',
    };
  }
  if (unplanned === 0) {
    return {
      lead: `You made ${formatCount(planned, 'planned guess', 'planned guesses')} and left nothing blank.`,
      detail: 'That is the habit that this drill trains, whatever the score.',
      advice: ADVICE.keepGuessing,
    };
  }
  const unflaggedCount = unplanned - blankCount;
  const faults = compact([
    unflaggedCount > 0 && `guessed ${unflaggedCount} without a flag`,
    blankCount > 0 && `left ${blankCount} blank`,
  ]);
  return {
    lead: `You planned ${planned} of the ${formatCount(planned + unplanned, 'guess', 'guesses')} that you needed.`,
    detail: `You ${formatList(faults)}.`,
    advice: ADVICE.guessEarly,
  };
}

function describeStamina(finding: FindingOf<'stamina'>): Lesson {
  const { trend, firstAccuracy, lastAccuracy, ranOutOfTime } = finding;
  const lead = {
    held: 'Your accuracy did not fade',
    dipped: 'Your accuracy dipped by too little to call a fade',
    faded: 'Your accuracy faded',
  }[trend];
  const ending = `, ${trend === 'faded' ? 'and' : 'but'} you ran out of time`;
  const fadeAdvice = trend === 'faded' ? ADVICE.refocus : undefined;
  return {
    lead: `${lead}${ranOutOfTime ? ending : ''}.`,
    detail: `It was ${formatPercent(firstAccuracy)} in the first quarter, and ${formatPercent(lastAccuracy)} in the last.`,
    advice: ranOutOfTime ? ADVICE.paceFirst : fadeAdvice,
  };
}

export function describeBehaviour(finding: BehaviourFinding): Lesson {
  switch (finding.kind) {
    case 'pace':
      return describePace(finding);
    case 'triage':
      return {
        lead: `You made a good call on ${finding.goodCallCount} of ${formatCount(finding.reachedCount, 'question')}${finding.ranOutOfTime ? ' before time ran out' : ''}.`,
        ...describeFaults(finding.faults),
        ...(finding.ranOutOfTime && { advice: ADVICE.parkEarly }),
      };
    case 'guess':
      return describeGuessing(finding);
    case 'stamina':
      return describeStamina(finding);
  }
}
