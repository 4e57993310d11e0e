import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

export const HOST = `${process.platform}-${process.arch}`;

const COMPILER_BY_HOST: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** Returns the path of React Native's hermesc, or null if it ships none for this host. */
export function findHermesCompiler(): string | null {
  const compiler = COMPILER_BY_HOST[HOST];
  if (compiler === undefined) {
    return null;
  }
  const reactNativeRequire = createRequire(
    require.resolve('react-native/package.json'),
  );
  return reactNativeRequire.resolve(`hermes-compiler/hermesc/${compiler}`);
}

export function compileBytecode(
  compilerPath: string,
  bundlePath: string,
  bytecodePath: string,
): void {
  execFileSync(
    compilerPath,
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
}
