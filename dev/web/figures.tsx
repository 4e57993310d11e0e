// Every figure in the bank, as the player renders it: /figures.html?screenWidth=320
/// <reference lib="dom.iterable" />
import { createRoot } from 'react-dom/client';
import { StimulusView } from '../../src/components/organisms/question/StimulusView';
import type { Block, QuestionSet } from '../../src/content/types';
import { fonts, spacing } from '../../src/theme';
import { splitIntoChunks } from '../../src/utils/collections';

const FIGURE_TYPES: Block['type'][] = ['table', 'bar', 'line', 'pie', 'venn'];
const FIGURES_PER_SHEET = 12;
const DEFAULT_SCREEN_WIDTH = 360;

const screenWidth =
  Number(new URLSearchParams(location.search).get('screenWidth')) ||
  DEFAULT_SCREEN_WIDTH;
const contentWidth = screenWidth - 2 * spacing.md;

const sets = import.meta.glob<QuestionSet>('../../src/content/bank/*.json', {
  eager: true,
  import: 'default',
});
const entries = Object.values(sets)
  .flatMap(set => set.stimuli)
  .flatMap(({ id, blocks }) =>
    blocks.map((block, index) => ({ id: `${id}-block-${index}`, block })),
  );
const sheets = FIGURE_TYPES.flatMap(type =>
  splitIntoChunks(
    entries.filter(({ block }) => block.type === type),
    FIGURES_PER_SHEET,
  ).map((figures, index) => ({ id: `${type}-${index + 1}`, figures })),
);

/** `npm run figures` saves each section as a contact sheet, and checks each figure against its `data-block`. */
function Gallery() {
  return sheets.map(sheet => (
    <section key={sheet.id} id={sheet.id}>
      {sheet.figures.map(({ id, block }) => (
        <figure
          key={id}
          id={id}
          data-block={JSON.stringify(block)}
          style={{ width: contentWidth }}
        >
          <StimulusView
            stimulus={{ id, blocks: [block] }}
            width={contentWidth}
          />
        </figure>
      ))}
    </section>
  ));
}

async function loadFont(family: string): Promise<void> {
  const url = new URL(`../../assets/fonts/${family}.ttf`, import.meta.url);
  document.fonts.add(await new FontFace(family, `url(${url})`).load());
}

// The fonts load first, so that no figure is measured in a fallback font.
Promise.all(Object.values(fonts).map(loadFont)).then(() =>
  createRoot(document.getElementById('gallery') as HTMLElement).render(
    <Gallery />,
  ),
);
