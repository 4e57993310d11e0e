/** The cards stay unevaluated until a screen first needs one. */
export async function loadMethodCards() {
  return (await import('./cards')).METHOD_CARDS;
}
