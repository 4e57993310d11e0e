import path from 'node:path';
import { checkSources } from '../../scripts/release/checkSources';

// A parent directory named "dev" must not match.
const PROJECT_ROOT = path.resolve('/home/dev/pacemark');

function checkModules(modulePaths) {
  const sources = modulePaths.map(modulePath =>
    path.join(PROJECT_ROOT, modulePath),
  );
  checkSources(sources, PROJECT_ROOT);
}

test.each([
  'dev/services/localBilling.ts',
  'test/support/fixture.json',
  'scripts/content/bank.ts',
])('rejects a bundle that contains %s', modulePath => {
  expect(() => checkModules(['index.js', 'App.tsx', modulePath])).toThrow(
    `development-only modules: ${path.normalize(modulePath)}`,
  );
});

test.each([
  'src/services/device/clock.ts',
  'node_modules/library/dev/index.js',
  'testDate.ts',
])('accepts a bundle that contains %s', modulePath => {
  expect(() => checkModules(['index.js', modulePath])).not.toThrow();
});

test('rejects a source list without the release entry', () => {
  expect(() => checkModules(['App.tsx'])).toThrow('does not list index.js');
});
