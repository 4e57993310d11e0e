const fs = require('node:fs');
const path = require('node:path');
const { createTransformer } = require('babel-jest');

const babelTransformer = createTransformer();

/** babel-jest with one cache for all projects. Jest's own cache would compile React Native again for each. */
module.exports = {
  canInstrument: true,
  getCacheKey: babelTransformer.getCacheKey,
  process(source, filePath, options) {
    const key = babelTransformer.getCacheKey(source, filePath, {
      ...options,
      configString: '',
    });
    const cachePath = path.join(
      options.config.cacheDirectory,
      `babel-${key}.json`,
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
