import { existsSync, readdirSync } from 'node:fs';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import {
  findCaptures,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/pacemark';

const fontFileNames = readdirSync(resolveProjectPath('assets/fonts')).filter(
  fileName => fileName.endsWith('.ttf'),
);

describe('Android', () => {
  const buildScript = readProjectFile('android/app/build.gradle');

  test('a debug build starts from the dev entry', () => {
    expect(readProjectFile(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain(
      'jsMainModulePath = "dev/phone/index"',
    );
  });

  test('a release build bundles index.js', () => {
    expect(buildScript).toContain('entryFile = file("../../index.js")');
  });

  test('the activity starts the component that app.json names', () => {
    expect(readProjectFile(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
  });

  test('a release build uses the release signing configuration', () => {
    expect(buildScript).toMatch(
      /release \{\s*signingConfig signingConfigs\.release/,
    );
  });

  test('the version matches package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  test.each(fontFileNames)('%s is in the app assets', fileName => {
    const fontPath = `android/app/src/main/assets/fonts/${fileName}`;

    expect(existsSync(resolveProjectPath(fontPath))).toBe(true);
  });
});

describe('iOS', () => {
  const project = readProjectFile('ios/Pacemark.xcodeproj/project.pbxproj');

  /** Returns the value of a build setting, keyed by configuration name. */
  function getBuildSetting(settingName) {
    const pattern = new RegExp(
      `${settingName} = "?(.+?)"?;.*?name = (Debug|Release);`,
      'gs',
    );
    return Object.fromEntries(
      Array.from(project.matchAll(pattern), ([, value, configuration]) => [
        configuration,
        value,
      ]),
    );
  }

  test('a Debug build requests the dev entry from Metro', () => {
    const appDelegate = readProjectFile('ios/Pacemark/AppDelegate.swift');
    const [debugBranch] = findCaptures(appDelegate, /#if DEBUG(.*?)#else/gs);

    expect(debugBranch).toContain('forBundleRoot: "dev/phone/index"');
  });

  test('each configuration embeds the bundle of its own entry', () => {
    expect(getBuildSetting('ENTRY_FILE')).toEqual({
      Debug: 'dev/phone/index.tsx',
      Release: 'index.js',
    });
  });

  test('the scene starts the component that app.json names', () => {
    expect(readProjectFile('ios/Pacemark/SceneDelegate.swift')).toContain(
      `withModuleName: "${appName}"`,
    );
  });

  test('the version matches package.json', () => {
    expect(getBuildSetting('MARKETING_VERSION')).toEqual({
      Debug: version,
      Release: version,
    });
  });

  test.each(fontFileNames)('%s is in the resources build phase', fileName => {
    expect(project).toContain(`/* ${fileName} in Resources */,`);
  });

  test.each(fontFileNames)('%s is registered in Info.plist', fileName => {
    expect(readProjectFile('ios/Pacemark/Info.plist')).toContain(
      `<string>${fileName}</string>`,
    );
  });
});
