const Sequencer = require('@jest/test-sequencer').default;
const { partition } = require('es-toolkit');

/**
 * Runs one app test file beside the unit tests, and the others last. On an empty Babel cache, two
 * workers that start app tests together would each compile all of React Native.
 */
module.exports = class CacheWarmingSequencer extends Sequencer {
  sort(tests) {
    const [unitTests, appTests] = partition(
      super.sort(tests),
      ({ context }) => context.config.displayName.name === 'unit',
    );
    return [...appTests.slice(0, 1), ...unitTests, ...appTests.slice(1)];
  }
};
