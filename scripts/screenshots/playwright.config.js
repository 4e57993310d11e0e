import config from '../../playwright.config';

export default {
  ...config,
  testDir: '.',
  use: { ...config.use, deviceScaleFactor: 1.5 },
  webServer: { ...config.webServer, cwd: '../..' },
};
