import { mapValues } from 'es-toolkit';
import { palette } from './palette';

export type ColorScheme = 'light' | 'dark';

type PaletteName = keyof typeof palette;

/** Each role's value in the light and in the dark theme. `onX` is drawn on `x`, and `x` on `xFill`. */
const ROLES = {
  // Surfaces.
  page: ['grey50', 'navy900'],
  /** Cards, bars, dialogs and the stimulus pane. */
  surface: ['white', 'navy850'],
  quietFill: ['grey100', 'navy750'],
  border: ['grey200', 'navy650'],
  /** The outlines of controls, chevrons and axes. */
  outline: ['grey500', 'navy400'],
  scrim: ['black50', 'black70'],

  // Text and icons on those surfaces.
  heading: ['navy800', 'navy25'],
  text: ['grey900', 'navy50'],
  textBody: ['grey700', 'navy100'],
  textMuted: ['grey600', 'navy250'],
  /** Links, icon buttons, quiet buttons and spinners. */
  action: ['navy800', 'navy200'],
  /** Behind quoted words in a passage. */
  highlight: ['yellow200', 'yellow800'],

  // Controls.
  primary: ['navy800', 'navy500'],
  onPrimary: ['white', 'white'],
  /** Lime. Never used on a screen that shows a question, where green means "right". */
  accent: ['lime500', 'lime500'],
  onAccent: ['navy800', 'navy800'],
  accentFill: ['lime100', 'lime900'],
  onAccentFill: ['navy800', 'lime100'],
  /** A chosen option, or the current item. */
  selected: ['navy800', 'navy200'],
  selectedFill: ['navy50', 'navy700'],
  destructive: ['red700', 'red600'],
  onDestructive: ['white', 'white'],
  switchThumbOn: ['navy800', 'white'],
  switchThumbOff: ['white', 'navy100'],

  // The navy card that leads a screen, the calculator and onboarding. They are dark in both themes.
  hero: ['navy800', 'navy700'],
  heroControl: ['navy650', 'navy600'],
  onHero: ['white', 'white'],
  onHeroMuted: ['navy100', 'navy100'],
  onHeroAccent: ['lime100', 'lime100'],
  backdropTop: ['navy900', 'navy900'],
  backdropMiddle: ['navy850', 'navy900'],
  backdropBottom: ['navy950', 'navy950'],

  // Keypads, on `hero`.
  digitKey: ['grey100', 'navy900'],
  onDigitKey: ['navy800', 'navy25'],
  submitKey: ['navy200', 'navy200'],
  onSubmitKey: ['navy800', 'navy800'],

  // Status text, and the fill behind it.
  good: ['green800', 'green300'],
  goodFill: ['green50', 'green900'],
  warning: ['amber800', 'amber300'],
  warningFill: ['amber100', 'amber900'],
  danger: ['red700', 'red300'],
  dangerFill: ['red50', 'red900'],

  // A question's outcome, as a bar or a dot. For text, use the tones in `outcomeTones`.
  right: ['green600', 'green500'],
  half: ['amber600', 'amber300'],
  wrong: ['red600', 'red400'],
  blank: ['grey500', 'navy400'],
  parked: ['navy500', 'navy300'],

  // Time and pace.
  /** The bar of a running clock. */
  timer: ['navy500', 'navy300'],
  /** A target mark, an ideal line or a threshold, and the window around it. */
  target: ['navy800', 'navy25'],
  targetFill: ['navy50', 'navy700'],
  /** The label of the gap between two pace lines, and its shading. */
  behind: ['red700', 'red300'],
  behindFill: ['red100', 'red800'],
  ahead: ['blue800', 'blue200'],
  aheadFill: ['blue100', 'blue850'],

  // Calendar days.
  dayPractised: ['lime500', 'lime500'],
  onDayPractised: ['navy800', 'navy800'],
  dayPlanned: ['navy50', 'navy700'],
  onDayPlanned: ['navy800', 'navy200'],
  dayOfTest: ['navy800', 'navy500'],
  onDayOfTest: ['white', 'white'],
  todayOutline: ['navy800', 'navy200'],

  // Sections, for marks and fills but never for text.
  sectionVR: ['blue500', 'blue300'],
  sectionVRFill: ['blue50', 'blue900'],
  sectionDM: ['purple500', 'purple300'],
  sectionDMFill: ['purple50', 'purple900'],
  sectionQR: ['amber500', 'amber400'],
  sectionQRFill: ['amber50', 'amber900'],
  sectionSJ: ['green500', 'green500'],
  sectionSJFill: ['green50', 'green900'],

  // Figures. They appear inside questions, so none is green.
  series1: ['navy800', 'navy200'],
  series2: ['amber700', 'amber400'],
  series3: ['purple800', 'pink300'],
  series4: ['blue700', 'blue300'],
  series5: ['pink700', 'purple300'],
  series6: ['grey600', 'yellow200'],
  onSeries: ['white', 'navy900'],
  barStrong: ['navy800', 'navy200'],
  barMedium: ['navy300', 'navy500'],
  barFaint: ['grey100', 'navy900'],
} satisfies Record<string, [light: PaletteName, dark: PaletteName]>;

export type ColorRole = keyof typeof ROLES;
export type Colors = Record<ColorRole, string>;

export function createColors(scheme: ColorScheme): Colors {
  return mapValues(
    ROLES,
    ([light, dark]) => palette[scheme === 'light' ? light : dark],
  );
}
