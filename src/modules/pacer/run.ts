import { getSection } from '../../content/sections';
import {
  type Checkpoint,
  listCheckpoints,
  type SectionSize,
} from '../checkpoints/checkpoints';
import { buildIdealLine } from '../checkpoints/idealLine';
import { FINAL_WINDOW_FRACTION } from '../exam/timing';
import { type PacerRun, type PacerSection, setQuestionNumber } from './records';

/** Before a single section, the time to put the phone down and start the other clock. */
export const LEAD_IN_SECONDS = 5;

/** An event's `sectionIndex` keeps it from acting on the section that follows. */
export type PacerEvent =
  | { type: 'tick' }
  | { type: 'endInstructions' }
  | { type: 'endSection'; sectionIndex: number }
  /** Adds `seconds`, which may be negative, to the time left. */
  | { type: 'adjustClock'; seconds: number }
  | {
      type: 'enterPosition';
      sectionIndex: number;
      secondsLeft: number;
      questionNumber: number | null;
    }
  /** Drops the sections that have not begun. Needs `hasBegun`. */
  | { type: 'stop' };

export function getRunSection({ paper, sectionIndex }: PacerRun): PacerSection {
  return paper.sections[sectionIndex];
}

/** False during the first instructions, when there is nothing to save. */
export function hasBegun({ phase, sectionIndex }: PacerRun): boolean {
  return phase !== 'instructions' || sectionIndex > 0;
}

function getPhaseMs(run: PacerRun): number {
  const { sectionId, durationSeconds } = getRunSection(run);
  if (run.phase !== 'instructions') {
    return 1000 * durationSeconds;
  }
  return run.paper.kind === 'full' && sectionId
    ? 1000 * getSection(sectionId).instructionSeconds
    : 1000 * LEAD_IN_SECONDS;
}

export function getSecondsLeft(run: PacerRun): number {
  return Math.ceil((getPhaseMs(run) - run.elapsedMs) / 1000);
}

function updateSection(
  run: PacerRun,
  sectionIndex: number,
  update: (section: PacerSection) => PacerSection,
): PacerRun {
  const sections = run.paper.sections.map((section, index) =>
    index === sectionIndex ? update(section) : section,
  );
  return { ...run, paper: { ...run.paper, sections } };
}

function endPhase(run: PacerRun): PacerRun {
  const { phase, sectionIndex, elapsedMs, paper } = run;
  if (phase === 'instructions') {
    return { ...run, phase: 'questions', elapsedMs: 0 };
  }
  const closed = updateSection(run, sectionIndex, section => ({
    ...section,
    usedSeconds: elapsedMs / 1000,
  }));
  return sectionIndex === paper.sections.length - 1
    ? { ...closed, phase: 'finished' }
    : {
        ...closed,
        phase: 'instructions',
        sectionIndex: sectionIndex + 1,
        elapsedMs: 0,
      };
}

/** The other paper's clock waits for nobody, so time runs on through every phase. */
export function advanceRun(run: PacerRun, passedMs: number): PacerRun {
  if (run.phase === 'finished') {
    return run;
  }
  const phaseMs = getPhaseMs(run);
  const elapsedMs = Math.max(0, run.elapsedMs + passedMs);
  return elapsedMs < phaseMs
    ? { ...run, elapsedMs }
    : advanceRun(endPhase({ ...run, elapsedMs: phaseMs }), elapsedMs - phaseMs);
}

function stopRun(run: PacerRun): PacerRun {
  const isOpen = run.phase === 'questions';
  const sectionIndex = isOpen ? run.sectionIndex : run.sectionIndex - 1;
  const sections = run.paper.sections.slice(0, sectionIndex + 1);
  const truncated = { ...run, sectionIndex, paper: { ...run.paper, sections } };
  return isOpen ? endPhase(truncated) : { ...truncated, phase: 'finished' };
}

export function applyPacerEvent(run: PacerRun, event: PacerEvent): PacerRun {
  switch (event.type) {
    case 'tick':
      return run;
    case 'endInstructions':
      return run.phase === 'instructions' ? endPhase(run) : run;
    case 'endSection':
      return run.phase === 'questions' &&
        run.sectionIndex === event.sectionIndex
        ? endPhase(run)
        : run;
    case 'adjustClock':
      return advanceRun(run, -1000 * event.seconds);
    case 'enterPosition':
      return updateSection(run, event.sectionIndex, section =>
        setQuestionNumber(section, event.secondsLeft, event.questionNumber),
      );
    case 'stop':
      return hasBegun(run) && run.phase !== 'finished' ? stopRun(run) : run;
  }
}

/** Nothing is known about the other paper's questions, so they weigh the same. */
export function buildEvenIdealLine(size: SectionSize): number[] {
  return buildIdealLine(
    Array(size.questionCount).fill(1),
    listCheckpoints(size),
    (1 - FINAL_WINDOW_FRACTION) * size.durationSeconds,
  );
}

/** Returns the number of the question that the ideal line is on. */
export function getExpectedQuestion(run: PacerRun): number {
  const section = getRunSection(run);
  const finishedCount = buildEvenIdealLine(section).filter(
    seconds => 1000 * seconds <= run.elapsedMs,
  ).length;
  return Math.min(finishedCount + 1, section.questionCount);
}

/** Lists the open section's checkpoints whose time has come. */
export function listDueCheckpoints(run: PacerRun): Checkpoint[] {
  return run.phase === 'questions'
    ? listCheckpoints(getRunSection(run)).filter(
        ({ elapsedSeconds }) => 1000 * elapsedSeconds <= run.elapsedMs,
      )
    : [];
}

/** True if a checkpoint, the sweep or the end of a phase came between `previous` and `run`. */
export function hasPassedAlert(previous: PacerRun, run: PacerRun): boolean {
  return (
    run.phase !== previous.phase ||
    run.sectionIndex !== previous.sectionIndex ||
    listDueCheckpoints(run).length > listDueCheckpoints(previous).length
  );
}
