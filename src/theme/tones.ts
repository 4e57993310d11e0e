// Tables of role names. They hold no values, so they are the same in both themes.
import type { SectionId } from '../content/types';
import type { ColorRole } from './colors';

/** Foreground and background pairs that meet WCAG AA. */
export const tones = {
  neutral: { foreground: 'textBody', background: 'quietFill' },
  quiet: { foreground: 'action', background: 'quietFill' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  selected: { foreground: 'selected', background: 'selectedFill' },
  accent: { foreground: 'onAccent', background: 'accent' },
  brand: { foreground: 'onAccentFill', background: 'accentFill' },
  good: { foreground: 'good', background: 'goodFill' },
  warning: { foreground: 'warning', background: 'warningFill' },
  danger: { foreground: 'danger', background: 'dangerFill' },
  destructive: { foreground: 'onDestructive', background: 'destructive' },
  onHero: { foreground: 'onHero', background: 'heroControl' },
  onHeroAccent: { foreground: 'onAccent', background: 'onHeroAccent' },
  digitKey: { foreground: 'onDigitKey', background: 'digitKey' },
  submitKey: { foreground: 'onSubmitKey', background: 'submitKey' },
  behind: { foreground: 'behind', background: 'behindFill' },
  ahead: { foreground: 'ahead', background: 'aheadFill' },
  dayPractised: { foreground: 'onDayPractised', background: 'dayPractised' },
  dayPlanned: { foreground: 'onDayPlanned', background: 'dayPlanned' },
  dayOfTest: { foreground: 'onDayOfTest', background: 'dayOfTest' },
} satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof tones;

/** The badge for each outcome. The outcome's name is also the role of its bar. */
export const outcomeTones = {
  right: 'good',
  half: 'warning',
  wrong: 'danger',
  blank: 'neutral',
  parked: 'selected',
} satisfies Partial<Record<ColorRole, Tone>>;

export const sectionRoles: Record<
  SectionId,
  { mark: ColorRole; fill: ColorRole }
> = {
  VR: { mark: 'sectionVR', fill: 'sectionVRFill' },
  DM: { mark: 'sectionDM', fill: 'sectionDMFill' },
  QR: { mark: 'sectionQR', fill: 'sectionQRFill' },
  SJ: { mark: 'sectionSJ', fill: 'sectionSJFill' },
};

/** For lines, slices and sets. */
export const seriesRoles: readonly ColorRole[] = [
  'series1',
  'series2',
  'series3',
  'series4',
  'series5',
  'series6',
];

/** They differ in lightness, so that grouped bars can be told apart without colour. */
export const barRoles: readonly ColorRole[] = [
  'barStrong',
  'barMedium',
  'barFaint',
];
