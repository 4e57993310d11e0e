import { round } from 'es-toolkit';
import { attachUnit, formatCount, formatNumber } from '../../utils/format';

export type Formatter = (value: number) => string;

/** Removes binary floating-point error. */
export function normaliseValue(value: number): number {
  return round(value, 6);
}

export function formatValue(value: number): string {
  return formatNumber(normaliseValue(value));
}

/** A template tag that passes each interpolated number through `formatValue`. */
export function formatText(
  strings: TemplateStringsArray,
  ...values: (number | string)[]
): string {
  return values.reduce<string>(
    (text, value, index) =>
      text +
      (typeof value === 'number' ? formatValue(value) : value) +
      strings[index + 1],
    strings[0],
  );
}

/** Formats pounds as "£1,200" or "£8.50". */
export function formatMoney(pounds: number): string {
  return `£${formatNumber(round(pounds, 2))}`.replace(/\.\d$/, '$&0');
}

export function formatPercentage(percent: number): string {
  return `${formatValue(percent)}%`;
}

/** Formats minutes as "45 min", "2 h" or "2 h 5 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return attachUnit(minutes, 'min');
  }
  const hoursText = attachUnit(hours, 'h');
  return minutes === 0
    ? hoursText
    : `${hoursText} ${attachUnit(minutes, 'min')}`;
}

/** `unit` is a symbol or a regular plural, such as "km" or "litres". */
export function createUnitFormatter(unit: string): Formatter {
  return value =>
    formatCount(normaliseValue(value), unit.replace(/(\w{3})s$/, '$1'), unit);
}
