const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { createTransformer } = require('babel-jest');

const babelTransformer = createTransformer({
  overrides: [
    {
      // As with Metro's inline requires, a library's module loads on first use. Most are never used.
      test: /node_modules/,
      presets: [
        [
          'module:@react-native/babel-preset',
          { lazyImportExportTransform: () => true },
        ],
      ],
    },
  ],
});

function hashValues(values) {
  return createHash('sha1').update(values.join('\0')).digest('hex');
}

const TOOLCHAIN_HASH = hashValues(
  [__filename, '../../babel.config.js', '../../package-lock.json'].map(file =>
    fs.readFileSync(require.resolve(file), 'utf8'),
  ),
);

/** babel-jest's own key depends on the project, and loads Babel's configuration for every file. */
function getCacheKey(source, filePath, { instrument }) {
  return hashValues([
    TOOLCHAIN_HASH,
    process.env.NODE_ENV,
    filePath,
    source,
    instrument,
  ]);
}

/** babel-jest with one cache for all projects. Jest's own cache would compile React Native again for each. */
module.exports = {
  canInstrument: true,
  getCacheKey,
  process(source, filePath, options) {
    const cachePath = path.join(
      options.config.cacheDirectory,
      `babel-${getCacheKey(source, filePath, options)}.json`,
    );
    if (!fs.existsSync(cachePath)) {
      const result = babelTransformer.process(source, filePath, options);
      // The rename is atomic, so another worker never reads a partial file.
      const temporaryPath = `${cachePath}.${process.pid}`;
      fs.writeFileSync(temporaryPath, JSON.stringify(result));
      fs.renameSync(temporaryPath, cachePath);
    }
    return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
  },
};
