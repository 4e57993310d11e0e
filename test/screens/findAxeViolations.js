import axe from 'axe-core';

// A phone's screen reader reaches neither a wheel's faded options nor a spinner inside a button.
const CONTEXT = {
  exclude: ['[role=slider]', '[role=button] [role=progressbar]'],
};

const OPTIONS = {
  resultTypes: ['violations'],
  // A violation is described by its HTML.
  selectors: false,
  // This rule is about browsers. A native scroll view needs no tab index.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

/** Returns one description per serious violation. Runs every rule unless `ruleIds` is given. */
export async function findAxeViolations(page, ruleIds) {
  // Evaluating axe takes longer than running it, so each document loads it once.
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(
    async ([context, options]) =>
      (await window.axe.run(context, options)).violations,
    [CONTEXT, { ...OPTIONS, runOnly: ruleIds }],
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
