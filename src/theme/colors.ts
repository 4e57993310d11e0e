import type { SectionId } from '../content/types';

export const colors = {
  navy: '#1A2151',
  deepNavy: '#0D112B',
  lightNavy: '#343B6B',
  lime: '#94C23C',
  paleLime: '#DFFFA0',
  faintLime: '#F5FFE1',
  ink: '#1C1F2A',
  body: '#48484A',
  secondary: '#666666',
  white: '#FFFFFF',
  secondaryOnDark: '#C9CDE4',
  page: '#F8F9FC',
  quietFill: '#F2F2F7',
  border: '#E5E5EA',
  /** 3:1 against white, for the outlines of controls and for axes. */
  outline: '#8E8E93',
  scrim: 'rgba(0, 0, 0, 0.5)',
  good: '#166534',
  goodFill: '#E2FBE9',
  warning: '#92400E',
  warningFill: '#FEF3C7',
  danger: '#B91C1C',
  dangerFill: '#FDECEB',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground and background pairs that meet WCAG AA. */
export const tones = {
  neutral: { foreground: 'body', background: 'quietFill' },
  quiet: { foreground: 'navy', background: 'quietFill' },
  primary: { foreground: 'white', background: 'navy' },
  onDark: { foreground: 'white', background: 'lightNavy' },
  accent: { foreground: 'navy', background: 'lime' },
  brand: { foreground: 'navy', background: 'paleLime' },
  good: { foreground: 'good', background: 'goodFill' },
  warning: { foreground: 'warning', background: 'warningFill' },
  danger: { foreground: 'danger', background: 'dangerFill' },
  destructive: { foreground: 'white', background: 'danger' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const sectionColors: Record<SectionId, { mark: string; tint: string }> =
  {
    VR: { mark: '#007AFF', tint: '#E5F1FF' },
    DM: { mark: '#AF52DE', tint: '#F6ECFB' },
    QR: { mark: '#FF9500', tint: '#FFF3E2' },
    SJ: { mark: '#34C759', tint: '#E8F9ED' },
  };

/** For chart series. White text on each meets WCAG AA. */
export const seriesColors = [
  '#1A2151',
  '#B45309',
  '#4D7C0F',
  '#0369A1',
  '#86198F',
  '#57534E',
];

export const onboardingGradient = ['#0D1830', '#161B3D', '#080C16'];
