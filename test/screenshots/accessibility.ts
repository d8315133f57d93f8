import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_CONTRAST = 4.5;
const OVERLAP_REASONS = ['bgOverlap', 'elmPartiallyObscured', 'elmPartiallyObscuring'];

/** Runs in the page. Compares an element's text color with its nearest painted background. */
function measureOwnContrast(element: Element) {
  const { Color, getContrast } = globalThis.axe.commons.color;
  const readColor = (source, property) =>
    new Color().parseString(getComputedStyle(source)[property]);

  let ancestor = element;
  while (ancestor.parentElement && readColor(ancestor, 'backgroundColor').alpha === 0) {
    ancestor = ancestor.parentElement;
  }
  return getContrast(readColor(ancestor, 'backgroundColor'), readColor(element, 'color'));
}

/** Lists serious and critical findings. axe skips text under an overlay, so that is measured here. */
export async function findAccessibilityViolations(page: Page) {
  const { violations, incomplete } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));

  const overlappedNodes = incomplete
    .flatMap(({ nodes }) => nodes)
    .filter((node) => node.any.some((check) => OVERLAP_REASONS.includes(check.data?.messageKey)));
  for (const { target, html } of overlappedNodes) {
    for (const element of await page.locator(String(target)).elementHandles()) {
      const contrast = await element.evaluate(measureOwnContrast);
      if (contrast < MIN_CONTRAST) findings.push(`contrast ${contrast} under an overlay: ${html}`);
    }
  }
  return findings;
}
