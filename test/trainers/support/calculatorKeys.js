/** Splits space-separated keys. A number stands for one key per character. */
export function parseKeys(sequence) {
  return sequence
    .split(' ')
    .flatMap(token => (/^[\d.]+$/.test(token) ? [...token] : token));
}
