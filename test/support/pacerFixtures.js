import { advanceRun } from '../../src/modules/pacer/run';
import { startPacerRun } from '../../src/modules/pacer/setup';
import { DAY_MS } from '../../src/utils/time';

export const WHOLE_TEST = { kind: 'full', timeMultiplier: 1 };

export function createSectionSetup(sectionId, timeMultiplier = 1) {
  return { kind: 'section', sectionId, timeMultiplier };
}

/** Returns a paper whose clock ran to its end, with no entries. */
export function createPacerPaper(setup, id = 'paper-1', startMs = 0) {
  return advanceRun(startPacerRun(setup, id, startMs), DAY_MS).paper;
}

/** `questionNumbers` are the entries at VR's checkpoints, with null for none. */
export function createVerbalSection(questionNumbers = [], fields = {}) {
  return {
    ...createPacerPaper(createSectionSetup('VR')).sections[0],
    positions: questionNumbers.flatMap((questionNumber, index) =>
      questionNumber
        ? { secondsLeft: [960, 660, 360][index], questionNumber }
        : [],
    ),
    ...fields,
  };
}
