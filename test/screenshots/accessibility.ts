import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_CONTRAST = 4.5;
/** axe's reason for skipping an icon font's glyph. */
const ICON_GLYPH_REASON = 'nonBmp';

/** Runs in the page. Compares an element's text color with the backgrounds of its ancestors. */
function measureOwnContrast(element: Element) {
  const { Color, flattenColors, getContrast } = globalThis.axe.commons.color;
  const readColor = (source, property) =>
    new Color().parseString(getComputedStyle(source)[property]);

  const layers = [];
  for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
    layers.unshift(readColor(ancestor, 'backgroundColor'));
  }
  const white = new Color(255, 255, 255, 1);
  const background = layers.reduce((backdrop, layer) => flattenColors(layer, backdrop), white);
  return getContrast(background, readColor(element, 'color'));
}

/**
 * Lists serious and critical findings. axe gives no verdict on text that is under an overlay, one
 * character long, or in its background's color, so the contrast of that text is measured here.
 */
export async function findAccessibilityViolations(page: Page) {
  const { violations, incomplete } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));

  const unmeasuredNodes = incomplete
    .filter(({ id }) => id === 'color-contrast')
    .flatMap(({ nodes }) => nodes)
    .filter((node) => node.any.every((check) => check.data?.messageKey !== ICON_GLYPH_REASON));
  for (const { target, html } of unmeasuredNodes) {
    for (const element of await page.locator(String(target)).elementHandles()) {
      const contrast = await element.evaluate(measureOwnContrast);
      if (contrast < MIN_CONTRAST) findings.push(`color-contrast ${contrast.toFixed(2)}: ${html}`);
    }
  }
  return findings;
}
