import { themes } from '../../../src/theme/themes';

/** Waits until the app's root view has the page colour of `scheme`. */
export function waitForTheme(page, scheme) {
  return page.waitForFunction(pageColor => {
    const { style } = document.createElement('div');
    // Assigning converts the colour to the notation of computed styles.
    style.color = pageColor;
    const root = document.querySelector('#app > div');
    return root && getComputedStyle(root).backgroundColor === style.color;
  }, themes[scheme].colors.page);
}

export function getSystemScheme(page) {
  return page.evaluate(() =>
    window.matchMedia('(prefers-color-scheme: dark)').matches
      ? 'dark'
      : 'light',
  );
}

export function setSystemScheme(page, colorScheme) {
  return page.emulateMedia({ colorScheme });
}
