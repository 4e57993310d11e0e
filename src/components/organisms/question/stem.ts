/** A rating question's stem opens with a lead-in line that is the same across its scenario. */
export function splitStem(stem: string) {
  const promptStart = stem.lastIndexOf('\n') + 1;
  return {
    leadIn: stem.slice(0, promptStart),
    prompt: stem.slice(promptStart),
  };
}
