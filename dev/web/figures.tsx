// The bank's figures, as the player renders them: /figures.html?screenWidth=320&sets=dm-venn,qr-rates
/// <reference lib="dom.iterable" />
import { chunk } from 'es-toolkit';
import { createRoot } from 'react-dom/client';
import { LETTERS } from '../../src/components/organisms/figures/describeFigure';
import { QuestionBody } from '../../src/components/organisms/question/QuestionBody';
import { StimulusView } from '../../src/components/organisms/question/StimulusView';
import type { QuestionSet } from '../../src/content/types';
import { fonts, spacing, ThemeProvider, useTheme } from '../../src/theme';
import {
  type GalleryEntry,
  type GalleryFigure,
  listSampleEntries,
  listSetEntries,
  SAMPLE_SET_ID,
} from './galleryFigures';
import './polyfills';

const FIGURE_TYPES: GalleryFigure['type'][] = [
  'table',
  'bar',
  'line',
  'pie',
  'venn',
  'options',
];
const FIGURES_PER_SHEET = 12;
const DEFAULT_SCREEN_WIDTH = 360;

const parameters = new URLSearchParams(location.search);
const screenWidth =
  Number(parameters.get('screenWidth')) || DEFAULT_SCREEN_WIDTH;
const contentWidth = screenWidth - 2 * spacing.md;
const requestedSetIds = parameters.get('sets')?.match(/[^,]+/g);

const setLoaders = import.meta.glob<QuestionSet>(
  '../../src/content/bank/*.json',
  { import: 'default' },
);

async function loadEntries(): Promise<GalleryEntry[]> {
  const isRequested = (setId: string) =>
    requestedSetIds?.includes(setId) ?? true;
  const sets = await Promise.all(
    Object.entries(setLoaders)
      .filter(([filePath]) =>
        isRequested(filePath.replace(/^.*\/|\.json$/g, '')),
      )
      .map(([, loadSet]) => loadSet()),
  );
  return [
    ...sets.flatMap(listSetEntries),
    ...(isRequested(SAMPLE_SET_ID) ? listSampleEntries() : []),
  ];
}

function FigureView({ id, figure }: GalleryEntry) {
  if (figure.type !== 'options') {
    return (
      <StimulusView stimulus={{ id, blocks: [figure] }} width={contentWidth} />
    );
  }
  const { optionFigures } = figure;
  const options = optionFigures.diagrams.map(
    (_, index) => `Diagram ${LETTERS[index]}`,
  );
  return (
    <QuestionBody
      question={{
        kind: 'single',
        stem: '',
        options,
        optionFigures,
        correct: [0],
      }}
      answer={null}
    />
  );
}

/** `npm run figures` saves each section as a contact sheet, and checks each figure against its `data-figure`. */
function Gallery({ entries }: { entries: GalleryEntry[] }) {
  const { colors } = useTheme();
  const sheets = FIGURE_TYPES.flatMap(type =>
    chunk(
      entries.filter(({ figure }) => figure.type === type),
      FIGURES_PER_SHEET,
    ).map((sheet, index) => ({ id: `${type}-${index + 1}`, entries: sheet })),
  );
  return (
    <div id="sheets">
      {sheets.map(sheet => (
        <section key={sheet.id} id={sheet.id}>
          {sheet.entries.map(entry => (
            <figure
              key={entry.id}
              id={entry.id}
              data-figure={JSON.stringify(entry.figure)}
              style={{
                width: contentWidth,
                background: colors.surface,
                outlineColor: colors.surface,
              }}
            >
              <FigureView {...entry} />
            </figure>
          ))}
        </section>
      ))}
    </div>
  );
}

async function loadFont(family: string): Promise<void> {
  const url = new URL(`../../assets/fonts/${family}.ttf`, import.meta.url);
  document.fonts.add(await new FontFace(family, `url(${url})`).load());
}

// The fonts load first, so that no figure is measured in a fallback font.
Promise.all(Object.values(fonts).map(loadFont))
  .then(loadEntries)
  .then(entries =>
    createRoot(document.getElementById('gallery') as HTMLElement).render(
      <ThemeProvider appearance="system">
        <Gallery entries={entries} />
      </ThemeProvider>,
    ),
  );
