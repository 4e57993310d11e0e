// Usage: npm run bundle:release
import { execSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { PUBLISHER } from '../../src/config/publisher';
import { checkSources, RELEASE_ENTRY_FILE } from './checkSources';
import { compileBytecode, findHermesCompiler, HOST } from './hermes';

const OUTPUT_DIRECTORY = 'build/release';
const PLATFORMS = ['android', 'ios'];

/** Minification is off, as in the native builds, because hermesc does not need it. */
function runMetro(
  platform: string,
  bundlePath: string,
  sourceMapPath: string,
): void {
  const command = [
    'react-native bundle --dev false --minify false',
    `--platform ${platform}`,
    `--entry-file ${RELEASE_ENTRY_FILE}`,
    `--bundle-output ${bundlePath}`,
    `--sourcemap-output ${sourceMapPath}`,
    `--assets-dest ${OUTPUT_DIRECTORY}/${platform}-assets`,
  ].join(' ');
  execSync(command, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function readSources(sourceMapPath: string): string[] {
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

function buildBundle(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  runMetro(platform, bundlePath, sourceMapPath);
  const sources = readSources(sourceMapPath);
  checkSources(sources, process.cwd());
  console.log(`${platform}: ${sources.length} modules, none development-only`);

  const compilerPath = findHermesCompiler();
  if (compilerPath === null) {
    console.warn(`${platform}: not compiled; there is no hermesc for ${HOST}`);
    return;
  }
  compileBytecode(compilerPath, bundlePath, bytecodePath);
  const byteCount = statSync(bytecodePath).size.toLocaleString('en-GB');
  console.log(`${platform}: ${byteCount} bytes of bytecode in ${bytecodePath}`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
PLATFORMS.forEach(buildBundle);
if (PUBLISHER === null) {
  console.warn(
    'PUBLISHER in src/config/publisher.ts is null; set it before submitting to a store',
  );
}
