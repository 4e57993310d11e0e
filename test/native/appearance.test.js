import { readdirSync } from 'node:fs';
import { formatHex } from 'culori';
import { themes } from '../../src/theme/themes';
import { readProjectFile, resolveProjectPath } from './projectFiles';

const SPLASH_COLORS = {
  light: themes.light.colors.hero,
  dark: themes.dark.colors.page,
};

describe('Android', () => {
  const MAIN_DIRECTORY = 'android/app/src/main';

  function readColors(directory) {
    const xml = readProjectFile(
      `${MAIN_DIRECTORY}/res/${directory}/colors.xml`,
    );
    return Object.fromEntries(
      Array.from(xml.matchAll(/name="(\w+)">(#\w+)/g), ([, name, color]) => [
        name,
        color.toUpperCase(),
      ]),
    );
  }

  test('the app theme follows the night mode', () => {
    expect(
      readProjectFile(`${MAIN_DIRECTORY}/res/values/styles.xml`),
    ).toContain(
      'name="BaseAppTheme" parent="Theme.AppCompat.DayNight.NoActionBar"',
    );
  });

  test.each(['values', 'values-v35'])(
    'the app theme in %s extends the base theme',
    directory => {
      expect(
        readProjectFile(`${MAIN_DIRECTORY}/res/${directory}/styles.xml`),
      ).toContain('name="AppTheme" parent="BaseAppTheme"');
    },
  );

  test('Android 15 breaks lines by glyph advances, as React Native measures them', () => {
    expect(
      readProjectFile(`${MAIN_DIRECTORY}/res/values-v35/styles.xml`),
    ).toContain('"android:useBoundsForWidth">false<');
  });

  test('the application does not fix the night mode', () => {
    expect(
      readProjectFile(`${MAIN_DIRECTORY}/java/app/pacemark/MainApplication.kt`),
    ).not.toContain('setDefaultNightMode');
  });

  test('a change of night mode does not recreate the activity', () => {
    expect(readProjectFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`)).toMatch(
      /android:configChanges="[^"]*\buiMode\b/,
    );
  });

  test.each([
    ['values', 'light'],
    ['values-night', 'dark'],
  ])('%s holds the colours of the %s theme', (directory, scheme) => {
    expect(readColors(directory)).toMatchObject({
      bootsplash_background: SPLASH_COLORS[scheme],
      control_accent: themes[scheme].colors.action,
      page_background: themes[scheme].colors.page,
    });
  });
});

describe('iOS', () => {
  test('the interface style follows the system', () => {
    expect(readProjectFile('ios/Pacemark/Info.plist')).toMatch(
      /<key>UIUserInterfaceStyle<\/key>\s*<string>Automatic</,
    );
  });

  test('view controllers style the status bar, as the navigator requires', () => {
    expect(readProjectFile('ios/Pacemark/Info.plist')).toMatch(
      /<key>UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/,
    );
  });

  test('the splash has a background for each theme', () => {
    const catalogPath = 'ios/Pacemark/Colors.xcassets';
    const colorSetName = readdirSync(resolveProjectPath(catalogPath)).find(
      name => name.startsWith('BootSplashBackground'),
    );
    const { colors } = JSON.parse(
      readProjectFile(`${catalogPath}/${colorSetName}/Contents.json`),
    );

    const entries = colors.map(({ appearances, color }) => {
      const { red: r, green: g, blue: b } = color.components;
      return [
        appearances?.[0].value ?? 'light',
        formatHex({ mode: 'rgb', r, g, b }).toUpperCase(),
      ];
    });

    expect(Object.fromEntries(entries)).toEqual(SPLASH_COLORS);
  });
});
