import { compact, sortBy } from 'es-toolkit';
import { getSection } from '../../content/sections';
import {
  type CheckpointResult,
  judgeSweep,
} from '../checkpoints/checkpointResults';
import { type Checkpoint, listCheckpoints } from '../checkpoints/checkpoints';
import { sumMarks } from '../reports/score';
import {
  findQuestionNumber,
  type PacerPaper,
  type PacerSection,
} from './records';
import { buildEvenIdealLine } from './run';

export interface PacerLag {
  checkpoint: Checkpoint;
  /** Negative when ahead. */
  questionsBehind: number;
}

/** Lists the lag at each checkpoint that has an entry. The question that was entered is not yet finished. */
export function listLags(section: PacerSection): PacerLag[] {
  return listCheckpoints(section).flatMap(checkpoint => {
    const number = findQuestionNumber(section, checkpoint.secondsLeft);
    return number === null
      ? []
      : {
          checkpoint,
          questionsBehind: checkpoint.questionCount - (number - 1),
        };
  });
}

export function findLag(section: PacerSection, secondsLeft: number) {
  return listLags(section).find(
    lag => lag.checkpoint.secondsLeft === secondsLeft,
  );
}

/** A user who is one question behind may be moments from finishing it. */
export function isClearlyBehind({ questionsBehind }: PacerLag): boolean {
  return questionsBehind > 1;
}

export function judgePacerSection(section: PacerSection): CheckpointResult[] {
  return listCheckpoints(section).map((checkpoint): CheckpointResult => {
    if (checkpoint.kind === 'sweep' && section.blankCount !== null) {
      return judgeSweep(checkpoint, section.blankCount);
    }
    const questionsBehind = findLag(
      section,
      checkpoint.secondsLeft,
    )?.questionsBehind;
    return questionsBehind === undefined
      ? { checkpoint, isMet: null, measure: { kind: 'unreported' } }
      : {
          checkpoint,
          isMet: questionsBehind <= 0,
          measure: { kind: 'questions', questionsBehind },
        };
  });
}

/** Lists the points of the ideal line, which have no `seconds`, and one point for each entry. */
export function listCurvePoints(section: PacerSection) {
  const idealLine = [0, ...buildEvenIdealLine(section)];
  const points = [
    ...idealLine.map((_, position) => ({ position, seconds: null })),
    ...listLags(section).map(({ checkpoint, questionsBehind }) => ({
      position: checkpoint.questionCount - questionsBehind,
      seconds: checkpoint.elapsedSeconds,
    })),
  ];
  return sortBy(points, ['position']).map(point => ({
    ...point,
    idealSeconds: idealLine[point.position],
  }));
}

/** Sums the marks that were entered. Situational Judgement stands apart unless it is alone. Null if there are none. */
export function getPaperScore({ sections }: PacerPaper) {
  const marked = sections.filter(section => section.score);
  const totalled = marked.filter(
    ({ sectionId }) => sectionId && getSection(sectionId).isInTotal,
  );
  const scores = compact(
    (totalled.length > 0 ? totalled : marked).map(section => section.score),
  );
  return scores.length === 0 ? null : sumMarks(scores);
}
