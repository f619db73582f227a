import axe from 'axe-core';

// A switch has the system's size, and its whole row toggles it.
const CONTROL_SELECTOR =
  'button, input:not([role=switch]), select, textarea, [role=button], [role=checkbox], [role=radio], [role=tab]';

/** Serious axe-core violations and undersized controls on the page, outside the preview's panel. */
export const listAccessibilityFaults = async (page, minControlSize = 44) => {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ exclude: ['#controls'] }),
  );
  const smallControls = await page
    .locator('body > :not(#controls)')
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(control => control.outerHTML),
      minControlSize,
    );
  return [
    ...violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ...smallControls.map(html => `under ${minControlSize} points: ${html}`),
  ].map(fault => fault.slice(0, 300));
};
