import type { SectionId } from '../../content/types';

export const SECTION_INSTRUCTIONS: Record<SectionId, string[]> = {
  VR: [
    'Each passage has four questions. Use only what the passage says, not what you know.',
    'Choose the best of four answers, or say whether a statement is True, False or Can’t tell.',
    'Each question is worth 1 mark. A wrong answer costs no more than a blank.',
  ],
  DM: [
    'Every question stands alone. You have the calculator.',
    'Most have four options and one right answer, for 1 mark.',
    'The others have five statements, each Yes or No. Five right earns 2 marks, and four right earns 1.',
  ],
  QR: [
    'Most questions come in sets of four, on the same data. You will not need all of it.',
    'Each has five options, and is worth 1 mark.',
    'You have the calculator. It works left to right, and clears when you change question.',
  ],
  SJ: [
    'Read each scenario, then rate how appropriate an action is, or how important a consideration is. Judge each one on its own.',
    'The exact rating earns 1 mark, and the one next to it earns ½.',
    'A few questions ask for the most and the least appropriate of three actions.',
  ],
};
