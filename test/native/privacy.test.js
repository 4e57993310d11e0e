import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import {
  findCaptures,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const REQUESTED_PERMISSION =
  /<uses-permission\s[^>]*?android:name="(?:android\.permission\.)?([^"]+)"/g;
const REMOVED_PERMISSION =
  /"android\.permission\.(\w+)"\s+tools:node="remove"/g;

/** From the manifest in notifee's core AAR. They include all of WorkManager's permissions. */
const NOTIFEE_CORE = {
  version: '9.1.8',
  permissions: [
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'FOREGROUND_SERVICE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ],
};

function readLibraryManifests() {
  return Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(resolveProjectPath(manifestPath)))
    .map(readProjectFile);
}

describe('Android', () => {
  const mainManifest = readProjectFile(
    'android/app/src/main/AndroidManifest.xml',
  );
  const releaseManifest = readProjectFile(
    'android/app/src/release/AndroidManifest.xml',
  );

  test('a release build requests only the permissions in use', () => {
    const declaredPermissions = [
      mainManifest,
      releaseManifest,
      ...readLibraryManifests(),
    ]
      .flatMap(manifest => findCaptures(manifest, REQUESTED_PERMISSION))
      .concat(NOTIFEE_CORE.permissions);
    const removedPermissions = findCaptures(
      releaseManifest,
      REMOVED_PERMISSION,
    );

    const mergedPermissions = declaredPermissions.filter(
      name => !removedPermissions.includes(name),
    );

    expect(new Set(mergedPermissions)).toEqual(
      new Set([
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'VIBRATE',
        'WAKE_LOCK',
      ]),
    );
  });

  test('the notifee permission list is for the installed version', () => {
    expect(dependencies['@notifee/react-native']).toBe(NOTIFEE_CORE.version);
  });

  test('a debug build requests INTERNET for Metro', () => {
    expect(mainManifest).toContain(
      '<uses-permission android:name="android.permission.INTERNET" />',
    );
  });

  test.each([
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  ])('the manifest disables backup with %s', attribute => {
    expect(mainManifest).toContain(attribute);
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'the %s rules exclude app data',
    tagName => {
      const rules = readProjectFile(
        'android/app/src/main/res/xml/data_extraction_rules.xml',
      );
      const [section] = findCaptures(
        rules,
        new RegExp(`<${tagName}>(.*)</${tagName}>`, 'gs'),
      );

      expect(
        findCaptures(section, /<exclude domain="(\w+)" path="\."/g),
      ).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
    },
  );
});

describe('iOS', () => {
  const privacyManifest = readProjectFile('ios/Pacemark/PrivacyInfo.xcprivacy');

  test('the privacy manifest declares no collected data', () => {
    expect(privacyManifest).toMatch(
      /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
    );
  });

  test('the privacy manifest declares no tracking', () => {
    expect(privacyManifest).toMatch(
      /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });

  test('the privacy manifest is in the resources build phase', () => {
    expect(readProjectFile('ios/Pacemark.xcodeproj/project.pbxproj')).toContain(
      '/* PrivacyInfo.xcprivacy in Resources */,',
    );
  });

  test('Info.plist requests no protected resource', () => {
    expect(readProjectFile('ios/Pacemark/Info.plist')).not.toContain(
      'UsageDescription',
    );
  });
});
