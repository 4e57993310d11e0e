import { groupBy, keyBy, uniqBy } from 'es-toolkit';
import type { Question, Stimulus } from '../../../content/types';
import { formatList } from '../../../utils/format';
import type { Sentence } from '../items';
import { listPhrases, type PhraseKind } from './phrases';
import { splitSentences } from './sentences';

export type TargetKind = PhraseKind | 'detail' | 'true-false';

/** Something to find, which exactly one sentence holds. */
export interface Target {
  id: string;
  kind: TargetKind;
  stem: string;
  explanation: string;
  sentenceIndex: number;
  /** The words of `stem` to look for. */
  cue: string;
  /** The words of the sentence that make it the answer. */
  quotes: string[];
}

export interface Passage {
  id: string;
  paragraphs: Sentence[][];
  targets: Target[];
}

type TargetDraft = Omit<Target, 'id'>;

const TIPS: Record<PhraseKind, string> = {
  numeral:
    'Sweep down the passage for digits, and read only where you find some.',
  name: 'Look for its capital letter in the middle of a sentence, without reading for sense.',
  numberWord:
    'A number in words does not stand out, so sweep for just one word of the phrase: the rarest.',
};

/** A stem that says where to look, or whose answer is what the passage does not say. */
const UNSUITABLE_STEM_PATTERN =
  /\b(?:sentence|paragraph|EXCEPT|NOT|LEAST|cannot be|least likely)/;

function splitPassage({ blocks }: Stimulus): Sentence[][] {
  let index = 0;
  return blocks
    .flatMap(block => {
      if (block.type === 'list') {
        return block.items;
      }
      return block.type === 'paragraph' ? block.text : [];
    })
    .map(paragraph =>
      splitSentences(paragraph).map(text => ({ index: index++, text })),
    );
}

/** A name is left out if any word of it is in another sentence, as "Ibbotson" is for "Hester Ibbotson". */
function listPhraseTargets(sentences: Sentence[]): TargetDraft[] {
  const lowerCaseTexts = sentences.map(({ text }) => text.toLowerCase());
  const isUnique = (part: string) =>
    lowerCaseTexts.filter(text => text.includes(part.toLowerCase())).length ===
    1;
  return sentences.flatMap(sentence =>
    listPhrases(sentence.text)
      .filter(({ kind, text }) =>
        (kind === 'name' ? text.split(/['’]s? | of | /) : [text]).every(
          isUnique,
        ),
      )
      .map(({ kind, text }) => ({
        kind,
        stem: `Tap the sentence with “${text}”.`,
        explanation: TIPS[kind],
        sentenceIndex: sentence.index,
        cue: text,
        quotes: [text],
      })),
  );
}

/** Gives the answer, so that the task is to find the evidence and only one sentence is right. */
function describeQuestion({ type, stem }: Question, answer: string): string {
  if (type === 'true-false') {
    return `Tap the sentence that shows this to be ${answer.toLowerCase()}: “${stem}”`;
  }
  if (stem.endsWith(':')) {
    return `Tap the sentence that shows this to be true: “${stem.slice(0, -1)} ${answer}”`;
  }
  return `Tap the sentence that gives this answer.\n${stem} “${answer}”`;
}

/** Other types of question are left out, because an inference or a view rarely rests on one sentence. */
function createQuestionTarget(
  question: Question,
  sentences: Sentence[],
): TargetDraft | null {
  const { quotes, type, stem } = question;
  if (
    question.kind !== 'single' ||
    !quotes ||
    (type !== 'detail' && type !== 'true-false') ||
    UNSUITABLE_STEM_PATTERN.test(stem)
  ) {
    return null;
  }
  const answer = question.options[question.correct[0]];
  const [sentence, ...others] = sentences.filter(({ text }) =>
    quotes.some(quote => text.includes(quote)),
  );
  const isDecided =
    type !== 'true-false' || answer === 'True' || answer === 'False';
  if (
    !isDecided ||
    others.length > 0 ||
    !quotes.every(quote => sentence?.text.includes(quote))
  ) {
    return null;
  }
  // Some quotes only rule out a wrong option, so the explanation does not call them deciding.
  const quoteList = formatList(
    [...quotes]
      .sort((a, b) => sentence.text.indexOf(a) - sentence.text.indexOf(b))
      .map(quote => `“${quote}”`),
  );
  return {
    kind: type,
    stem: describeQuestion(question, answer),
    explanation: `A question rewords its passage, so look for the idea. Here, notice ${quoteList}.`,
    sentenceIndex: sentence.index,
    cue: type === 'true-false' ? stem : answer,
    quotes,
  };
}

function preparePassage(id: string, questions: Question[]): Passage {
  const paragraphs = splitPassage(questions[0].stimulus);
  const sentences = paragraphs.flat();
  const drafts = [
    ...listPhraseTargets(sentences),
    ...questions.flatMap(
      question => createQuestionTarget(question, sentences) ?? [],
    ),
  ];
  const targets = drafts.map(draft => ({
    ...draft,
    id: `${id} ${draft.stem}`,
  }));
  return { id, paragraphs, targets: uniqBy(targets, target => target.id) };
}

/** Parses every passage of `questions` that is not among `cachedPassages`. */
export function preparePassages(
  questions: readonly Question[],
  cachedPassages: readonly Passage[] = [],
): Passage[] {
  const cachedById = keyBy(cachedPassages, passage => passage.id);
  return Object.entries(groupBy(questions, question => question.stimulusId))
    .map(([id, group]) => cachedById[id] ?? preparePassage(id, group))
    .filter(passage => passage.targets.length > 0);
}
