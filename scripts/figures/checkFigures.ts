// Usage: npm run figures [-- <setId>...]
// Writes contact sheets of the sets' figures under build/figures, and fails on layout errors.
// The id "venn-layouts" stands for a sample of every Venn layout.
import { rmSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Locator, type Page } from '@playwright/test';
import {
  type GalleryFigure,
  SAMPLE_SET_ID,
} from '../../dev/web/galleryFigures';
import type { VennLabels } from '../../src/components/organisms/figures/vennRegions';
import { getLaunchOptions } from '../../test/journeys/support/chromium';
import { readSet, ROOT_DIRECTORY } from '../content/bank';
import { checkSchema } from '../content/checks/structure';
import { reportErrors, runCommand } from '../content/commandLine';
import { checkTableWidth, checkVennLabels, checkWords } from './checks';
import { measureVennLabels, measureWords } from './measure';

const SCREEN_WIDTHS = [360, 320];

/** Runs on different sets write to different directories, so that they can be concurrent. */
function getOutputDirectory([firstSetId = 'all']: string[]): string {
  return path.join(ROOT_DIRECTORY, 'build/figures', firstSetId);
}

function measureWidth(locator: Locator): Promise<number> {
  return locator.evaluate(element => element.getBoundingClientRect().width);
}

function listVennDiagrams(figure: GalleryFigure): VennLabels[] {
  if (figure.type === 'options') {
    return figure.optionFigures.diagrams;
  }
  return figure.type === 'venn' ? [figure] : [];
}

async function checkFigure(element: Locator): Promise<string[]> {
  const figure: GalleryFigure = JSON.parse(
    (await element.getAttribute('data-figure')) as string,
  );
  const words = await element.evaluate(measureWords);
  const errors = checkWords(words);
  if (figure.type === 'table') {
    const tableWidth = await measureWidth(element.getByRole('table'));
    const contentWidth = await measureWidth(element);
    errors.push(...checkTableWidth(figure, words, tableWidth, contentWidth));
  }
  for (const [index, diagram] of listVennDiagrams(figure).entries()) {
    const labels = await element
      .getByTestId('venn')
      .nth(index)
      .evaluate(measureVennLabels);
    errors.push(...checkVennLabels(diagram, labels));
  }
  return errors;
}

async function checkGallery(
  page: Page,
  screenWidth: number,
): Promise<string[]> {
  const figures = await page.locator('figure').all();
  console.log(`Checking ${figures.length} figures at ${screenWidth} points`);
  const errors: string[] = [];
  for (const figure of figures) {
    const id = await figure.getAttribute('id');
    for (const error of await checkFigure(figure)) {
      errors.push(`${id} at ${screenWidth} points: ${error}`);
    }
  }
  return errors;
}

async function writeSheets(
  page: Page,
  screenWidth: number,
  outputDirectory: string,
): Promise<void> {
  for (const sheet of await page.locator('section').all()) {
    const fileName = `${screenWidth}-${await sheet.getAttribute('id')}.png`;
    await sheet.screenshot({ path: path.join(outputDirectory, fileName) });
  }
}

async function checkScreenWidths(
  setIds: string[],
  baseURL?: string,
): Promise<string[]> {
  const { executablePath, args } = getLaunchOptions();
  const browser = await chromium.launch({
    executablePath,
    // Hinting rounds each glyph's advance to a whole pixel, which phones do not.
    args: [...args, '--font-render-hinting=none'],
  });
  try {
    const page = await browser.newPage({ baseURL, deviceScaleFactor: 2 });
    const errors: string[] = [];
    page.on('pageerror', error => reportErrors([`gallery: ${error.message}`]));
    for (const screenWidth of SCREEN_WIDTHS) {
      await page.goto(
        `figures.html?screenWidth=${screenWidth}&sets=${setIds.join()}`,
      );
      await page.locator('#sheets').waitFor({ state: 'attached' });
      await writeSheets(page, screenWidth, getOutputDirectory(setIds));
      errors.push(...(await checkGallery(page, screenWidth)));
    }
    return errors;
  } finally {
    await browser.close();
  }
}

async function checkFigures(setIds: string[]): Promise<string[]> {
  const schemaErrors = setIds
    .filter(setId => setId !== SAMPLE_SET_ID)
    .flatMap(setId => checkSchema(setId, readSet(setId)));
  if (schemaErrors.length > 0) {
    return schemaErrors;
  }
  rmSync(getOutputDirectory(setIds), { recursive: true, force: true });
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: path.join(ROOT_DIRECTORY, 'dev/web/vite.config.mts'),
    // A separate cache, so that a running `npm run dev` keeps its own.
    cacheDir: path.join(ROOT_DIRECTORY, 'node_modules/.vite-figures'),
    // Pre-transforming would parse the sets that were not requested.
    server: { watch: null, preTransformRequests: false },
    logLevel: 'error',
  });
  try {
    await server.listen();
    return await checkScreenWidths(setIds, server.resolvedUrls?.local[0]);
  } finally {
    await server.close();
  }
}

runCommand(async setIds => {
  const errors = await checkFigures(setIds);
  reportErrors(errors);
  console.log(
    `${errors.length} figure errors; sheets in ${getOutputDirectory(setIds)}`,
  );
});
