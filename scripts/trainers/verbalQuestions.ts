import { resolveSet } from '../../src/content/resolveSet';
import type { Question } from '../../src/content/types';
import {
  listSetIds,
  readRetiredSet,
  readSets,
  RETIRED_DIRECTORY,
} from '../content/bank';

/** Reads every VR question, served or retired, with its passage. */
export function readVerbalQuestions(): Question[] {
  const retiredSets = listSetIds(RETIRED_DIRECTORY).map(readRetiredSet);
  return [
    ...readSets().flatMap(set => resolveSet(set, 'served')),
    ...retiredSets.flatMap(set => resolveSet(set, 'retired')),
  ].filter(question => question.sectionId === 'VR');
}
