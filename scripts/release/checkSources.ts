import path from 'node:path';

export const RELEASE_ENTRY_FILE = 'index.js';

const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'scripts'];

/** Throws if `sources`, the absolute paths in a Metro source map, include a development-only module. */
export function checkSources(
  sources: readonly string[],
  projectRoot: string,
): void {
  const modulePaths = sources.map(source => path.relative(projectRoot, source));

  // Paths in an unexpected form would pass the directory check.
  if (!modulePaths.includes(RELEASE_ENTRY_FILE)) {
    throw new Error(
      `Source map does not list ${RELEASE_ENTRY_FILE} under projectRoot "${projectRoot}"`,
    );
  }

  const forbiddenPaths = modulePaths.filter(modulePath =>
    FORBIDDEN_DIRECTORIES.some(directory =>
      modulePath.startsWith(directory + path.sep),
    ),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `Release bundle contains development-only modules: ${forbiddenPaths.join(', ')}`,
    );
  }
}
