// Usage: npm run figures
// Writes contact sheets of every figure in the bank to build/figures, and fails on layout errors.
import { rmSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Locator, type Page } from '@playwright/test';
import type { Block } from '../../src/content/types';
import { getLaunchOptions } from '../../test/journeys/support/chromium';
import { ROOT_DIRECTORY } from '../content/bank';
import { checkTableWidth, checkVennLabels, checkWords } from './checks';
import { measureVennLabels, measureWords } from './measure';

const SCREEN_WIDTHS = [360, 320];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/figures');

function measureWidth(locator: Locator): Promise<number> {
  return locator.evaluate(element => element.getBoundingClientRect().width);
}

async function checkFigure(figure: Locator): Promise<string[]> {
  const block: Block = JSON.parse(
    (await figure.getAttribute('data-block')) as string,
  );
  const words = await figure.evaluate(measureWords);
  const errors = checkWords(words);
  if (block.type === 'table') {
    const tableWidth = await measureWidth(figure.getByRole('table'));
    const contentWidth = await measureWidth(figure);
    errors.push(...checkTableWidth(block, words, tableWidth, contentWidth));
  }
  if (block.type === 'venn') {
    const labels = await figure.getByTestId('venn').evaluate(measureVennLabels);
    errors.push(...checkVennLabels(block, labels));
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

async function writeSheets(page: Page, screenWidth: number): Promise<void> {
  for (const sheet of await page.locator('section').all()) {
    const fileName = `${screenWidth}-${await sheet.getAttribute('id')}.png`;
    await sheet.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
  }
}

async function checkScreenWidths(baseURL?: string): Promise<string[]> {
  const { executablePath, args } = getLaunchOptions();
  const browser = await chromium.launch({
    executablePath,
    // Hinting rounds each glyph's advance to a whole pixel, which phones do not.
    args: [...args, '--font-render-hinting=none'],
  });
  try {
    const page = await browser.newPage({ baseURL, deviceScaleFactor: 2 });
    const errors: string[] = [];
    page.on('pageerror', error => console.error(error));
    for (const screenWidth of SCREEN_WIDTHS) {
      await page.goto(`figures.html?screenWidth=${screenWidth}`);
      await page.locator('figure').first().waitFor();
      await writeSheets(page, screenWidth);
      errors.push(...(await checkGallery(page, screenWidth)));
    }
    return errors;
  } finally {
    await browser.close();
  }
}

async function checkFigures(): Promise<string[]> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: path.join(ROOT_DIRECTORY, 'dev/web/vite.config.mts'),
    // A separate cache, so that a running `npm run dev` keeps its own.
    cacheDir: path.join(ROOT_DIRECTORY, 'node_modules/.vite-figures'),
    server: { watch: null },
    logLevel: 'error',
  });
  try {
    await server.listen();
    return await checkScreenWidths(server.resolvedUrls?.local[0]);
  } finally {
    await server.close();
  }
}

checkFigures().then(errors => {
  errors.forEach(error => console.error(`ERROR ${error}`));
  console.log(`${errors.length} figure errors; sheets in ${OUTPUT_DIRECTORY}`);
  process.exitCode = errors.length > 0 ? 1 : 0;
});
