import {
  QUESTION_TYPES_BY_SECTION,
  type QuestionType,
} from '../../../src/content/questionTypes';
import {
  getMeanTargetSeconds,
  getSection,
} from '../../../src/content/sections';
import type { QuestionSet, SectionId } from '../../../src/content/types';

export const MIN_ESTIMATE_SECONDS = 5;

const TYPE_DEFINITIONS: Record<QuestionType, string> = {
  'true-false': "any statement to be judged True, False or Can't tell.",
  detail:
    'the answer is stated in one part of the passage, in the same or other words.',
  inference:
    'the answer is not stated, and follows from combining or extending what is.',
  author:
    "the stem asks for the author's view, attitude or purpose, or the main point.",
  except:
    'the stem asks for the one option that is not true or not supported (EXCEPT, NOT, least).',
  syllogism:
    'five Yes/No conclusions from short premises about groups (all, some, few, most, only, none).',
  interpreting:
    'five Yes/No conclusions from a factual text, a set of rules, a table or a chart.',
  puzzle:
    'four options; clues fix an order, a matching, an arrangement or a value.',
  argument:
    'four options; choose the strongest argument for or against a proposal.',
  venn: 'four options; overlapping groups, whether read from a diagram, worked out from text or matched to a diagram.',
  probability:
    'four options; work out or compare chances, risks or expected results.',
  percentage:
    'the main work is a percentage of an amount, a percentage change, a reverse percentage or interest.',
  ratio:
    'the main work is a ratio, a fraction, a share, or scaling in proportion.',
  rate: 'the main work is a speed, or another quantity per unit of time, distance or output.',
  tariff:
    'the main work is applying a price list, a fee or pay structure, or tax bands.',
  units: 'the main work is converting between units, currencies or time zones.',
  geometry: 'the main work is a length, perimeter, area or volume.',
  average: 'the main work is a mean, weighted mean, median, mode or range.',
  appropriateness: 'rate how appropriate a response is.',
  importance: 'rate how important a consideration is.',
  'most-least': 'choose the most and the least appropriate of three actions.',
};

const ANSWER_FORMATS: Record<SectionId, string> = {
  VR: "the option's letter.",
  DM: "the option's letter, or for five statements five letters in order, Y if it follows and N if not, such as YNNYY.",
  QR: "the option's letter.",
  SJ: "the rating's letter, or for most and least two letters, the most appropriate first, such as CA.",
};

const TIMING_NOTES: Record<SectionId, string> = {
  VR: 'Candidates skim a passage and scan it for key words; they do not study it. A real passage has about 300 words and four questions.',
  DM: 'As an anchor, a full logic puzzle with five or six interacting clues takes about 90 s. Candidates have a simple calculator and a notepad.',
  QR: 'A typical real question has two or three steps on a simple on-screen calculator. Candidates estimate where the options allow it.',
  SJ: 'A real scenario has about 100 words and four questions.',
};

const STIMULUS_DISPUTE =
  'The answer is evident without the stimulus, from the stem and options alone.';

const SECTION_DISPUTES: Record<SectionId, string[]> = {
  VR: [STIMULUS_DISPUTE],
  DM: [
    `${STIMULUS_DISPUTE} Strongest-argument questions are exempt.`,
    '"Some" may or may not include all, and "not all" may or may not include none. Try both readings: an answer that depends on the choice is a dispute.',
  ],
  QR: [STIMULUS_DISPUTE],
  SJ: [
    'A response announces its own flaw ("without bothering to ask"), so that its wording gives the rating without the scenario.',
    'The answer differs between the UK and Australia or New Zealand.',
  ],
};

const formatBullets = (items: string[]) =>
  items.map(item => `- ${item}`).join('\n');

const describeAnswerFile = (setId: string) =>
  `Open no file but the exports that you were given. Write your answers to ${setId}.answers.txt, in this file's directory, with one line for every question and nothing else:`;

export function getBlindInstructions({ id, sectionId }: QuestionSet): string {
  const section = getSection(sectionId);
  const typeLines = QUESTION_TYPES_BY_SECTION[sectionId].map(
    type => `${type}: ${TYPE_DEFINITIONS[type]}`,
  );
  const disputes = [
    'A second answer is as defensible as yours, or no option is right.',
    'Outside or clinical knowledge is needed.',
    ...SECTION_DISPUTES[sectionId],
    'There is a defect, such as an ambiguity, a contradiction, missing data or a typing error.',
  ];
  return `BLIND SOLVE: UCAT ${section.name}

Solve each question with care. Candidates see tables, charts and diagrams drawn; here they are text.
${describeAnswerFile(id)}

<id> <answer> <seconds> <type> [dispute text]

<answer> is ${ANSWER_FORMATS[sectionId]}

<seconds> is a whole number, at least ${MIN_ESTIMATE_SECONDS}: the time that a well-prepared candidate, who just finishes the real section in time, needs by the fastest route.
- A typical real question of this section takes that candidate ${getMeanTargetSeconds(section)} s, as a mean over all its questions with reading included.
- The first question on a stimulus is marked [carries the reading]: include the time to read the stimulus. For one marked [stimulus already read], count only its own work, even if it is the first shown here.
- ${TIMING_NOTES[sectionId]}
- Estimate each question from its own work. Do not fit the estimates to a total.

<type> is one of:
${formatBullets(typeLines)}

[dispute text] is left out for a sound question. Otherwise still give your best answer, then say in one sentence which of these holds, and why:
${formatBullets(disputes)}`;
}

export function getHiddenInstructions({ id, sectionId }: QuestionSet): string {
  return `HIDDEN-STIMULUS SOLVE: UCAT ${getSection(sectionId).name}

The passages and data are withheld. Questions under the same ----- line share one stimulus.
Answer as a test-wise candidate who wants the highest score: use general knowledge, plausibility, wording, the relations between the options and hints in other questions. Never abstain: if nothing helps, guess.
${describeAnswerFile(id)}

<id> <answer>

<answer> is ${ANSWER_FORMATS[sectionId]}`;
}
