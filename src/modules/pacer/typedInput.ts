// Parses numbers in the forms that people type. Each parser returns NaN for any other text.

/** `error` is shown beside the field. */
export type FieldResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };

/** By field name. */
export type FieldErrors = Record<string, string>;

export type FormResult<Value> =
  | { value: Value; errors?: undefined }
  | { value?: undefined; errors: FieldErrors };

export function collectErrors(
  results: Record<string, FieldResult<unknown>>,
): FieldErrors {
  return Object.fromEntries(
    Object.entries(results).flatMap(([name, { error }]) =>
      error ? [[name, error]] : [],
    ),
  );
}

/** Accepts "31", " 31.5 ", "31,5", "31½" and "31 1/2", with or without a word that matches `unit`. */
export function parseNumber(text: string, unit: RegExp): number {
  const digits = text
    .toLowerCase()
    .replace(unit, '')
    .trim()
    .replace(/\s*½$|\s+1\/2$/, '.5')
    .replace(/\s*[.,]\s*/, '.');
  // Three decimals would be a thousands separator.
  return /^(\d+\.?|\d*\.\d{1,2})$/.test(digits) ? Number(digits) : NaN;
}

/** Also accepts a clock's "27:30". */
export function parseMinutes(text: string): number {
  const clock = text.match(/^\s*(\d+)\s*:\s*([0-5]\d)\s*$/);
  return clock
    ? Number(clock[1]) + Number(clock[2]) / 60
    : parseNumber(text, /min(ute)?s?|m/);
}

/** Splits "30/44", "30 of 44" or "30 out of 44". The second part is null if there is none. */
export function splitFraction(text: string): [string, string | null] {
  const [part, ...rest] = text
    .replace(/(\d)\s+1\/2(?!\d)/, '$1½')
    .split(/\/|out\s*of|of/i);
  return [part, rest.length > 0 ? rest.join('/') : null];
}
