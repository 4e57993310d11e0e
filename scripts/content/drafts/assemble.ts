import { uniq } from 'es-toolkit';
import type {
  QuestionRecord,
  QuestionSet,
  Stimulus,
} from '../../../src/content/types';
import { groupByStimulus } from '../sets';
import { type Draft, type DraftPassage, getDraftOptions } from './draft';

export interface Passage {
  stimulus: Stimulus;
  questions: QuestionRecord[];
}

const collapseWhitespace = (text: string) => text.trim().replace(/\s+/g, ' ');

/** Every span in double quotation marks is a quotation from the passage. */
function extractQuotes(explanation: string): string[] {
  const matches = explanation.matchAll(/["“]([^"“”]+)["”]/g);
  return uniq(Array.from(matches, match => match[1]));
}

function parseQuestionText(text: string) {
  const match = /^(\d+) +(\d+) *\n([^]+)$/.exec(text);
  if (!match) {
    throw new Error(
      `Invalid section "## ${text.split('\n')[0]}", expected "## <number> <targetSeconds>" with the explanation on the next line`,
    );
  }
  return {
    number: Number(match[1]),
    targetSeconds: Number(match[2]),
    explanation: collapseWhitespace(match[3]),
  };
}

function buildQuestions(
  setId: string,
  passage: DraftPassage,
  questionTexts: string[],
): QuestionRecord[] {
  const sections = questionTexts.map(parseQuestionText);
  const numbers = sections.map(({ number }) => number).join(', ');
  const expectedNumbers = passage.questions
    .map(({ number }) => number)
    .join(', ');
  if (numbers !== expectedNumbers) {
    throw new Error(
      `Passage s${passage.number} explains questions [${numbers}], expected [${expectedNumbers}]`,
    );
  }
  return passage.questions.map((question, index) => {
    const { targetSeconds, explanation } = sections[index];
    // The caller validates the assembled set against the schema.
    return {
      id: `${setId}-${question.number}`,
      stimulusId: `${setId}-s${passage.number}`,
      kind: 'single',
      type: question.type,
      stem: question.stem,
      options: getDraftOptions(question),
      correct: [question.key],
      targetSeconds,
      explanation,
      quotes: extractQuotes(explanation),
    } as QuestionRecord;
  });
}

/**
 * Joins a drawn draft with its text, which holds for each passage a `# s<number>` line and its
 * paragraphs, then for each question a `## <number> <targetSeconds>` line and its explanation.
 */
export function assemblePassages(
  { setId, passages }: Draft,
  text: string,
): Passage[] {
  const passageTexts = text
    .replaceAll('\r', '')
    .split(/^# +/m)
    .filter(part => part.trim() !== '');
  return passageTexts.map(passageText => {
    const [body, ...questionTexts] = passageText.split(/^## +/m);
    const [heading, ...lines] = body.split('\n');
    const passage = passages.find(
      ({ number }) => `s${number}` === heading.trim(),
    );
    if (!passage) {
      throw new Error(
        `Heading "${heading}" names no drawn passage, expected "# s<number>"`,
      );
    }
    const paragraphs = lines
      .join('\n')
      .trim()
      .split(/\n\s*\n/);
    return {
      stimulus: {
        id: `${setId}-s${passage.number}`,
        blocks: paragraphs.map(paragraph => ({
          type: 'paragraph',
          text: collapseWhitespace(paragraph),
        })),
      },
      questions: buildQuestions(setId, passage, questionTexts),
    };
  });
}

/** Appends each passage to `set`, or replaces the one with the same id at its position. */
export function mergePassages(
  set: QuestionSet,
  passages: Passage[],
): QuestionSet {
  const stimuli = new Map(set.stimuli.map(stimulus => [stimulus.id, stimulus]));
  const groups = new Map(
    groupByStimulus(set.questions).map(group => [group[0].stimulusId, group]),
  );
  for (const { stimulus, questions } of passages) {
    stimuli.set(stimulus.id, stimulus);
    groups.set(stimulus.id, questions);
  }
  return {
    ...set,
    stimuli: [...stimuli.values()],
    questions: [...groups.values()].flat(),
  };
}
