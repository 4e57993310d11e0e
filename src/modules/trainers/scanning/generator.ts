import { difference, groupBy, takeRightWhile } from 'es-toolkit';
import type { ItemGenerator, SentenceItem } from '../items';
import { type Rng, sampleItem } from '../random';
import type { TrainerRecord } from '../record';
import type { Level } from '../trainers';
import type { Passage, Target, TargetKind } from './passages';

/** Digits stand out most, then capitals. A question's evidence is in other words altogether. */
const KINDS_BY_LEVEL: Record<Level, TargetKind[]> = {
  1: ['numeral'],
  2: ['numeral', 'name'],
  3: ['name', 'numberWord'],
  4: ['numberWord', 'detail'],
  5: ['detail', 'true-false'],
};
const MAX_ITEMS_PER_PASSAGE = 3;

type TargetFilter = (target: Target, passage: Passage) => boolean;

/** Samples the sentence first, so that one with many targets is no likelier to be right. */
function sampleTarget(rng: Rng, targets: Target[]): Target {
  const groups = Object.values(
    groupBy(targets, target => target.sentenceIndex),
  );
  return sampleItem(rng, sampleItem(rng, groups));
}

/** In order of preference: the same passage, a new one, then whatever is left. */
function listFilters(
  level: Level,
  previousItems: SentenceItem[],
): TargetFilter[] {
  const usedIds = new Set(previousItems.map(item => item.id));
  const usedPassageIds = new Set(previousItems.map(item => item.passageId));
  const currentId = previousItems.at(-1)?.passageId;
  const currentItems = takeRightWhile(
    previousItems,
    item => item.passageId === currentId,
  );
  const isUnused = (target: Target) => !usedIds.has(target.id);
  const suitsLevel = (target: Target) =>
    KINDS_BY_LEVEL[level].includes(target.kind) && isUnused(target);
  return [
    (target, { id }) =>
      id === currentId &&
      currentItems.length < MAX_ITEMS_PER_PASSAGE &&
      currentItems.every(item => item.correctIndex !== target.sentenceIndex) &&
      suitsLevel(target),
    (target, { id }) => !usedPassageIds.has(id) && suitsLevel(target),
    suitsLevel,
    isUnused,
  ];
}

export interface ScanningCounts {
  passageCount: number;
  unscannedPassageCount: number;
}

/** Counts the passages that have an item at the record's level. A level with none uses them all. */
export function getScanningCounts(
  passages: readonly Passage[],
  { level, scannedPassageIds }: TrainerRecord,
): ScanningCounts {
  const levelPassages = passages.filter(({ targets }) =>
    targets.some(({ kind }) => KINDS_BY_LEVEL[level].includes(kind)),
  );
  const passageIds = (levelPassages.length > 0 ? levelPassages : passages).map(
    passage => passage.id,
  );
  return {
    passageCount: passageIds.length,
    unscannedPassageCount: difference(passageIds, scannedPassageIds).length,
  };
}

/** Prefers passages never scanned, then those earliest in `scannedPassageIds`. */
export function createScanningGenerator(
  passages: readonly Passage[],
  scannedPassageIds: readonly string[],
): ItemGenerator {
  const recencyById = new Map(
    scannedPassageIds.map((id, index) => [id, index]),
  );
  const getRecency = ({ id }: Passage) => recencyById.get(id) ?? -1;
  return (rng, level, previousItems) => {
    const sentenceItems = previousItems.filter(
      item => item.kind === 'sentence',
    );
    for (const isEligible of listFilters(level, sentenceItems)) {
      const candidates = passages.filter(other =>
        other.targets.some(target => isEligible(target, other)),
      );
      if (candidates.length > 0) {
        const minRecency = Math.min(...candidates.map(getRecency));
        const passage = sampleItem(
          rng,
          candidates.filter(other => getRecency(other) === minRecency),
        );
        const target = sampleTarget(
          rng,
          passage.targets.filter(other => isEligible(other, passage)),
        );
        return {
          kind: 'sentence',
          id: target.id,
          form: target.kind,
          stem: target.stem,
          explanation: target.explanation,
          passageId: passage.id,
          paragraphs: passage.paragraphs,
          sharesStimulus: passage.id === sentenceItems.at(-1)?.passageId,
          correctIndex: target.sentenceIndex,
          cue: target.cue,
          quotes: target.quotes,
        };
      }
    }
    return null;
  };
}
