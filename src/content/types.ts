import type { InferOutput } from 'valibot';
import type { QuestionType } from './questionTypes';
import type {
  blockSchema,
  questionSchema,
  questionSetSchema,
  sectionIdSchema,
  stimulusSchema,
} from './schema';

export type SectionId = InferOutput<typeof sectionIdSchema>;
export type Block = InferOutput<typeof blockSchema>;
export type BlockOfType<Type extends Block['type']> = Extract<
  Block,
  { type: Type }
>;
export type Stimulus = InferOutput<typeof stimulusSchema>;
export type QuestionSet = InferOutput<typeof questionSetSchema>;

/** A question as a bank file stores it. */
export type QuestionRecord = InferOutput<typeof questionSchema>;

type OmitFromEach<Union, Key extends string> = Union extends unknown
  ? Omit<Union, Key>
  : never;

/** The part of a question that is displayed and marked. */
export type QuestionForm = OmitFromEach<
  QuestionRecord,
  'id' | 'stimulusId' | 'type' | 'targetSeconds' | 'explanation'
>;

/** A loaded question, with its section and stimulus resolved. */
export type Question = QuestionRecord & {
  sectionId: SectionId;
  stimulus: Stimulus;
  /** The time to read a stimulus that several questions share. 0 for a stand-alone question. */
  readingSeconds: number;
  /** `targetSeconds` without any reading time. */
  workSeconds: number;
  /** "missing" marks the placeholder for a question that the bank no longer holds. */
  availability: 'served' | 'retired' | 'missing';
};

/** The part of a pack's question that the catalogue holds, which is enough to select and time a drill. */
export type QuestionTiming = Pick<
  Question,
  'id' | 'stimulusId' | 'readingSeconds' | 'workSeconds'
>;

export interface Section {
  id: SectionId;
  name: string;
  orderIndex: number;
  minutes: number;
  questionCount: number;
  sprintQuestionCount: number;
  calculator: boolean;
  /** The length of the timed instructions that precede the section. */
  instructionSeconds: number;
  /** The questions that end at a checkpoint. In VR and QR, each must end a set in every paper. */
  checkpointQuestions: number[];
  sprintCheckpointQuestions: number[];
  /** False for a section that is reported apart from the headline total. */
  isInTotal: boolean;
}

export interface Pack {
  id: string;
  sectionId: SectionId;
  title: string;
  isTaster: boolean;
  questionIds: string[];
  /** Parallel to `questionIds`. */
  questionTypes: QuestionType[];
  /** The number of consecutive questions on each stimulus. */
  setSizes: number[];
  /** Parallel to `setSizes`. */
  readingSeconds: number[];
  /** Parallel to `questionIds`. */
  workSeconds: number[];
}

export type MockKind = 'sprint' | 'section' | 'full';

export interface MockSection {
  sectionId: SectionId;
  questionIds: string[];
  minutes: number;
}

export interface MockTemplate {
  id: string;
  kind: MockKind;
  sections: MockSection[];
}

export interface Catalogue {
  packs: Pack[];
  mocks: MockTemplate[];
}
