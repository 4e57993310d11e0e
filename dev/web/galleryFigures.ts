import { chunk } from 'es-toolkit';
import { LETTERS } from '../../src/components/organisms/figures/describeFigure';
import {
  MIXED_VENN_LAYOUTS,
  type MixedVennLayoutName,
} from '../../src/components/organisms/figures/mixedVennLayouts';
import { OPTION_VENN_LAYOUTS } from '../../src/components/organisms/figures/optionVennLayouts';
import type {
  VennLabels,
  VennLayout,
} from '../../src/components/organisms/figures/vennRegions';
import type { Block, QuestionSet } from '../../src/content/types';

/** Selects the samples of every Venn layout, in place of a set id. */
export const SAMPLE_SET_ID = 'venn-layouts';

/** A stimulus block, or the four diagrams of a question's options. */
export type GalleryFigure =
  | Block
  | {
      type: 'options';
      optionFigures: { sets: string[]; diagrams: VennLabels[] };
    };

export interface GalleryEntry {
  id: string;
  figure: GalleryFigure;
}

export function listSetEntries(set: QuestionSet): GalleryEntry[] {
  const blockEntries = set.stimuli.flatMap(({ id, blocks }) =>
    blocks.map((figure, index) => ({ id: `${id}-block-${index}`, figure })),
  );
  const optionEntries = set.questions.flatMap((question): GalleryEntry[] =>
    question.kind === 'single' && question.optionFigures
      ? [
          {
            id: question.id,
            figure: { type: 'options', optionFigures: question.optionFigures },
          },
        ]
      : [],
  );
  return [...blockEntries, ...optionEntries];
}

const createSetNames = (setCount: number) =>
  [...LETTERS.slice(0, setCount)].map(letter => `Set ${letter}`);

function createSampleLabels({ labelPoints }: VennLayout): VennLabels {
  return {
    regions: Object.fromEntries(
      Object.keys(labelPoints).map((key, index) => [key, String(80 + index)]),
    ),
    outside: '40',
  };
}

export function listSampleEntries(): GalleryEntry[] {
  const mixedEntries = Object.entries(MIXED_VENN_LAYOUTS).map(
    ([name, layout]): GalleryEntry => ({
      id: name,
      figure: {
        type: 'venn',
        title: 'Sample',
        layout: name as MixedVennLayoutName,
        sets: createSetNames(layout.paths.length),
        ...createSampleLabels(layout),
      },
    }),
  );
  const optionEntries = [2, 3].flatMap(setCount => {
    const layouts = OPTION_VENN_LAYOUTS.filter(
      ({ paths }) => paths.length === setCount,
    );
    return chunk(layouts.map(createSampleLabels), 4).map(
      (diagrams, index): GalleryEntry => ({
        id: `options-of-${setCount}-sets-${index + 1}`,
        figure: {
          type: 'options',
          optionFigures: { sets: createSetNames(setCount), diagrams },
        },
      }),
    );
  });
  return [...mixedEntries, ...optionEntries];
}
