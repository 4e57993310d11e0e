import type { QuestionType } from '../../content/questionTypes';
import type { SectionId } from '../../content/types';
import type { GradedResponse } from '../exam/grading';
import type { SectionPacing } from '../reports/pacing';
import type { PaceVerdict } from './paceVerdict';
import type { QuestionGroup } from './questionGroups';

export interface SectionMarks {
  sectionId: SectionId;
  marks: number;
  marksAvailable: number;
}

/** All of a paper that a free user may see. */
export interface FreeFigures {
  scores: readonly SectionMarks[];
  verdicts: readonly PaceVerdict[];
  /** False if the paper was ended early or abandoned. */
  isFinished: boolean;
  isMostlyRepeats: boolean;
}

/** The section that the next action names. */
export interface SectionFigures {
  results: readonly GradedResponse[];
  pacing: SectionPacing;
  pace: PaceVerdict;
  /** Those of every section, including this one. */
  verdicts: readonly PaceVerdict[];
}

/** What a shortage of time did to a section. */
export interface TimeShortage {
  pace: PaceVerdict;
  /** The answers in the final 10% that lost marks and were not parked. */
  lateLosses: QuestionGroup;
  /** The other sections that ran out of time. */
  otherSectionIds: SectionId[];
}

export type PaperFinding =
  | { kind: 'nothingAnswered' }
  | { kind: 'stoppedEarly'; answeredCount: number }
  | { kind: 'highScoreOnRepeats' }
  | { kind: 'fullMarks' }
  | { kind: 'fewLosses'; marksLost: number; blankCount: number }
  | {
      kind: 'goodTriage';
      plannedMarksLost: number;
      marksLost: number;
      /** A section that ended with enough time left to work a guessed, parked question. */
      spareTimePace: PaceVerdict | null;
    };

export type TimeFinding =
  | { kind: 'expiredWhileAway'; pace: PaceVerdict }
  | { kind: 'endedWithBlanks'; verdicts: PaceVerdict[] }
  | { kind: 'slowThroughout'; answers: QuestionGroup; shortage: TimeShortage }
  | { kind: 'timeSinks'; sinks: QuestionGroup; shortage: TimeShortage }
  | { kind: 'skippedWithoutGuess'; sectionId: SectionId; skippedCount: number }
  | { kind: 'shortOfTime'; shortage: TimeShortage };

/** `rushed` covers the whole paper, and `pace` the section that lost most that way. */
export type RushingFinding = { pace: PaceVerdict; rushed: QuestionGroup } & (
  | { kind: 'overParked'; deferredCount: number }
  | { kind: 'rushedToCatchUp'; lagSeconds: number }
  | {
      kind: 'rushedWithTimeLeft';
      /** The sections that lost marks to rushing and had time left, including `pace`. */
      verdicts: PaceVerdict[];
    }
  | { kind: 'rushedAndExpired' | 'rushed' }
);

/** The pattern in the questions that lost marks although they had enough time. */
export type ErrorPattern = { errors: QuestionGroup } & (
  | { kind: 'costlyType'; questionType: QuestionType; typeMarksLost: number }
  | { kind: 'nearMisses'; halfCount: number }
  | { kind: 'scatteredErrors' }
);

export type AccuracyFinding = ErrorPattern & {
  score: SectionMarks;
  isLowestSection: boolean;
  pace: PaceVerdict;
};

export type FreeFinding =
  | {
      kind: 'curve';
      pace: PaceVerdict;
      /** The verdicts of the same kind as `pace`, including it. */
      verdicts: PaceVerdict[];
      /** Null if there is one section, a tie, or no low score. */
      lowestScore: SectionMarks | null;
    }
  | { kind: 'unusedTime'; pace: PaceVerdict; score: SectionMarks };

/** The one thing that a tutor would say first about a paper. */
export type Finding =
  PaperFinding | TimeFinding | RushingFinding | AccuracyFinding | FreeFinding;
