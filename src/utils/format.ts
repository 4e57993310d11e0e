import dayjs from 'dayjs';

export function formatCount(
  count: number,
  noun: string,
  pluralNoun = `${noun}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? noun : pluralNoun}`;
}

/** Adds thousands separators to the integer part. */
export function formatNumber(value: number): string {
  return String(value).replace(/^\d+/, digits =>
    digits.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** Formats a multiple of 0.5: "12", "12½" or "½". */
export function formatMarks(marks: number): string {
  return Number.isInteger(marks)
    ? String(marks)
    : `${Math.floor(marks) || ''}½`;
}

export function formatMarkCount(marks: number): string {
  return `${formatMarks(marks)} ${marks > 0 && marks <= 1 ? 'mark' : 'marks'}`;
}

export function formatScore(score: {
  marks: number;
  marksAvailable: number;
}): string {
  return `${formatMarks(score.marks)} of ${score.marksAvailable}`;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** Formats whole seconds as m:ss. */
export function formatClock(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** A clock's spoken label. It changes once a minute, so that a screen reader does not speak every second. */
export function describeMinutesLeft(seconds: number): string {
  return `Up to ${formatCount(Math.ceil(seconds / 60), 'minute')} left`;
}

/** Joins `value` and `unit` with a no-break space, so that they stay on one line. */
export function attachUnit(value: number | string, unit: string): string {
  return `${value}\u00a0${unit}`;
}

/** Formats a duration as "45 s" or "125 s". */
export function formatSeconds(seconds: number): string {
  return attachUnit(Math.round(seconds), 's');
}

/** Formats a duration as "1 second" or "125 seconds". */
export function describeSeconds(seconds: number): string {
  const rounded = Math.round(seconds);
  return attachUnit(
    formatNumber(rounded),
    rounded === 1 ? 'second' : 'seconds',
  );
}

/** Formats a duration as "45 s", "2 min" or "2 min 5 s". */
export function formatDuration(seconds: number): string {
  const rounded = Math.round(seconds);
  if (rounded < 60) {
    return formatSeconds(rounded);
  }
  const minutes = attachUnit(Math.floor(rounded / 60), 'min');
  return rounded % 60 === 0
    ? minutes
    : `${minutes} ${formatSeconds(rounded % 60)}`;
}

export function formatDate(dateOrTimestamp: string): string {
  return dayjs(dateOrTimestamp).format('D MMMM YYYY');
}

/** Formats a date as "6 Mar". */
export function formatDayAndMonth(date: string): string {
  return dayjs(date).format('D MMM');
}

/** Formats a date as "Sat 6 Mar". */
export function formatShortDate(date: string): string {
  return dayjs(date).format('ddd D MMM');
}

export function formatDateTime(timestamp: string): string {
  return dayjs(timestamp).format('ddd D MMM, HH:mm');
}

/** Joins items as "a, b and c". */
export function formatList(items: readonly string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}
