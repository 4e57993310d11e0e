import { listSetIds, readSet } from './bank';
import { getGeneratedFiles, writeFormattedFile } from './generatedFiles';

for (const { filePath, source } of getGeneratedFiles(
  listSetIds().map(readSet),
)) {
  writeFormattedFile(filePath, source);
}
