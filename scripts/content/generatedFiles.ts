import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import type { QuestionSet } from '../../src/content/types';
import { getSetFilePath, ROOT_DIRECTORY } from './bank';
import { buildCatalogue, buildLoaderSource } from './catalogue';

export async function formatSource(
  filePath: string,
  source: string,
): Promise<string> {
  return format(source, {
    ...(await resolveConfig(filePath)),
    filepath: filePath,
  });
}

export async function writeFormattedFile(
  filePath: string,
  source: string,
): Promise<void> {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, await formatSource(filePath, source));
}

/** Writes `value` to `<directory>/<setId>.json`. */
export function writeSetFile(
  directory: string,
  setId: string,
  value: unknown,
): Promise<void> {
  return writeFormattedFile(
    getSetFilePath(directory, setId),
    JSON.stringify(value),
  );
}

export function getGeneratedFiles(
  sets: QuestionSet[],
  retiredSets: QuestionSet[],
): { filePath: string; source: string }[] {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'src/content/generated');
  return [
    {
      filePath: path.join(outputDirectory, 'catalogue.json'),
      source: JSON.stringify(buildCatalogue(sets)),
    },
    {
      filePath: path.join(outputDirectory, 'loaders.ts'),
      source: buildLoaderSource(sets, retiredSets),
    },
  ];
}
