import {
  listSetIds,
  readRetiredSet,
  readSets,
  RETIRED_DIRECTORY,
} from './bank';
import { runCommand } from './commandLine';
import { getGeneratedFiles, writeFormattedFile } from './generatedFiles';

runCommand(async () => {
  const retiredSets = listSetIds(RETIRED_DIRECTORY).map(readRetiredSet);
  for (const { filePath, source } of getGeneratedFiles(
    readSets(),
    retiredSets,
  )) {
    await writeFormattedFile(filePath, source);
  }
});
