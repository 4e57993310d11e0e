export const RESET_WORD = 'RESET';

export function isResetConfirmed(typedText: string): boolean {
  return typedText.trim().toUpperCase() === RESET_WORD;
}
